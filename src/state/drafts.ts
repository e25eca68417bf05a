import type { MMKV } from "react-native-mmkv";

import { readJson, writeJson } from "./json-storage";

export const DRAFT_KEY_PREFIX = "draft.";

export function loadDraft<TDraft>(storage: MMKV, draftKey: string): TDraft | undefined {
  return readJson<TDraft>(storage, DRAFT_KEY_PREFIX + draftKey);
}

export function saveDraft(storage: MMKV, draftKey: string, draft: unknown) {
  writeJson(storage, DRAFT_KEY_PREFIX + draftKey, draft);
}

export function deleteDraft(storage: MMKV, draftKey: string) {
  storage.remove(DRAFT_KEY_PREFIX + draftKey);
}
