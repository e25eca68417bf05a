import type { MMKV } from "react-native-mmkv";

import { readRecord, writeRecord } from "./versioned-storage";

export const DRAFT_KEY_PREFIX = "draft.";

export function loadDraft<TDraft>(storage: MMKV, draftKey: string): TDraft | undefined {
  return readRecord<TDraft>(storage, DRAFT_KEY_PREFIX + draftKey);
}

export function saveDraft(storage: MMKV, draftKey: string, draft: unknown) {
  writeRecord(storage, DRAFT_KEY_PREFIX + draftKey, draft);
}

export function deleteDraft(storage: MMKV, draftKey: string) {
  storage.remove(DRAFT_KEY_PREFIX + draftKey);
}
