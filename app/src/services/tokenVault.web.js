const KEY = "session-token";

// A browser has no secure store.
export const tokenVault = {
  read: async () => window.localStorage.getItem(KEY),
  write: async (token) => window.localStorage.setItem(KEY, token),
  erase: async () => window.localStorage.removeItem(KEY),
};
