import type { MMKV } from "react-native-mmkv";

/** Returns the value that `writeJson` stored under `key`; a corrupt entry counts as missing. */
export function readJson<Value>(storage: MMKV, key: string): Value | undefined {
  const json = storage.getString(key);
  if (json === undefined) return undefined;
  try {
    return JSON.parse(json);
  } catch {
    storage.remove(key);
    return undefined;
  }
}

export function writeJson(storage: MMKV, key: string, value: unknown): void {
  storage.set(key, JSON.stringify(value));
}
