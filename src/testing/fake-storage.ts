import type { MMKV } from "react-native-mmkv";

/** Every in-memory MMKV instance that the test file has opened. */
export const storagesById = new Map<string, MMKV>();
