// A browser has no secure store.
const vaultAt = (key) => ({
  read: async () => window.localStorage.getItem(key),
  write: async (token) => window.localStorage.setItem(key, token),
  erase: async () => window.localStorage.removeItem(key),
});

export const TOKEN_KEY = "session-token";
export const tokenVault = vaultAt(TOKEN_KEY);
export const deviceVault = vaultAt("device-token");
