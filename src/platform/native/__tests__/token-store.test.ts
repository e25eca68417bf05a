import * as SecureStore from "expo-secure-store";

import { nativeTokenStore } from "../token-store";

jest.mock("expo-secure-store");

const keychain = new Map();

beforeEach(() => {
  keychain.clear();
  SecureStore.getItemAsync.mockImplementation(async (key) => keychain.get(key) ?? null);
  SecureStore.setItemAsync.mockImplementation(async (key, value) => keychain.set(key, value));
  SecureStore.deleteItemAsync.mockImplementation(async (key) => keychain.delete(key));
});

it("returns a token that this installation stored", async () => {
  await nativeTokenStore.setToken("token");

  expect(await nativeTokenStore.getToken()).toBe("token");
});

it("discards a token that the keychain kept across a reinstall", async () => {
  keychain.set("session-token", "old-token");

  expect(await nativeTokenStore.getToken()).toBeNull();
  expect(keychain.size).toBe(0);
});

it("stays signed out after the keychain failed to delete the token", async () => {
  await nativeTokenStore.setToken("token");
  SecureStore.deleteItemAsync.mockRejectedValueOnce(new Error("errSecInteractionNotAllowed"));

  await expect(nativeTokenStore.deleteToken()).rejects.toThrow();

  expect(await nativeTokenStore.getToken()).toBeNull();
});

it("keeps unrevoked tokens after the session token is deleted", async () => {
  await nativeTokenStore.setUnrevokedTokens(["first", "second"]);

  await nativeTokenStore.deleteToken();

  expect(await nativeTokenStore.getUnrevokedTokens()).toEqual(["first", "second"]);
});
