import * as SecureStore from "expo-secure-store";
import { createMMKV } from "react-native-mmkv";

import type { TokenStore } from "../platform-services";

const TOKEN_KEY = "session-token";
const UNREVOKED_TOKENS_KEY = "unrevoked-tokens";
const INSTALL_MARKER_KEY = "has-stored-token";

// Device-only, so that a backup restored on another phone carries no session.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

// iOS keeps the keychain across a reinstall, but not this storage.
const installStorage = createMMKV({ id: "install" });

export const nativeTokenStore: TokenStore = {
  async getToken() {
    if (installStorage.contains(INSTALL_MARKER_KEY)) {
      return SecureStore.getItemAsync(TOKEN_KEY, OPTIONS);
    }
    await SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS);
    return null;
  },

  async setToken(token) {
    await SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS);
    installStorage.set(INSTALL_MARKER_KEY, true);
  },

  async deleteToken() {
    // If the deletion fails, the missing marker still keeps the next start signed out.
    installStorage.remove(INSTALL_MARKER_KEY);
    await SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS);
  },

  getUnrevokedTokens: async () =>
    JSON.parse((await SecureStore.getItemAsync(UNREVOKED_TOKENS_KEY, OPTIONS)) ?? "[]"),

  setUnrevokedTokens: (tokens) =>
    SecureStore.setItemAsync(UNREVOKED_TOKENS_KEY, JSON.stringify(tokens), OPTIONS),
};
