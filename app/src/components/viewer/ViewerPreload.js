/** A phone has the viewer's pages in the app. */
export const ViewerPreload = () => null;
