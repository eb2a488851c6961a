// A phone runs one copy of the app.
export const oneTabAtATime = (_name, work) => work();
export const onStoredByOtherTab = () => {};
