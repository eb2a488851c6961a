/** In a browser, everything behind Sign in is a second download. */
export const loadSignedInApp = () => import("./SignedInApp");
