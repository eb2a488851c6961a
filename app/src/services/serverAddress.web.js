// The server serves the browser build itself.
export const SERVER_ADDRESS = window.location.origin;
export const SERVER_ADDRESS_PROBLEM = null;
