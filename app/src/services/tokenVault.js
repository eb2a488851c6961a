import * as SecureStore from "expo-secure-store";

const vaultAt = (key) => ({
  read: () => SecureStore.getItemAsync(key),
  write: (token) => SecureStore.setItemAsync(key, token),
  erase: () => SecureStore.deleteItemAsync(key),
});

export const TOKEN_KEY = "session-token";
export const tokenVault = vaultAt(TOKEN_KEY);
/** Shows the server that this device has signed in before, so it is kept after signing out. */
export const deviceVault = vaultAt("device-token");
