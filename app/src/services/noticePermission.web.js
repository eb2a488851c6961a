// Alerts are drawn inside the page, so a browser has nothing to allow.
export const readPermission = async () => "unavailable";
export const askPermission = readPermission;
