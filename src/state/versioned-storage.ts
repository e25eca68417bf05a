import type { MMKV } from "react-native-mmkv";

import { readJson, writeJson } from "./json-storage";

/**
 * The format of queue items and drafts, which exist only on the device and outlive app updates.
 * A release that changes one of their shapes raises it, and converts older records in `readRecord`.
 */
const FORMAT_VERSION = 1;

type StoredRecord<Value> = { formatVersion: number; value: Value };

/** A record in another format counts as missing, and stays on the device with its photos. */
export function readRecord<Value>(storage: MMKV, key: string): Value | undefined {
  const record = readJson<StoredRecord<Value>>(storage, key);
  return record?.formatVersion === FORMAT_VERSION ? record.value : undefined;
}

export function writeRecord(storage: MMKV, key: string, value: unknown): void {
  writeJson(storage, key, { formatVersion: FORMAT_VERSION, value });
}
