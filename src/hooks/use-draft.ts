import { useState } from "react";

import { useUserSession } from "@/hooks/session/use-user-session";
import { deleteDraft, loadDraft, saveDraft } from "@/state/drafts";

/**
 * State that survives a restart, stored for the signed-in user under `draftKey`.
 * `draftKey` must not change while the component is mounted.
 */
export function useDraft<TDraft>(draftKey: string, emptyDraft: TDraft) {
  const { storage } = useUserSession();
  const [draft, setDraftState] = useState(() => loadDraft<TDraft>(storage, draftKey) ?? emptyDraft);

  function setDraft(nextDraft: TDraft) {
    saveDraft(storage, draftKey, nextDraft);
    setDraftState(nextDraft);
  }

  function clearDraft() {
    deleteDraft(storage, draftKey);
    setDraftState(emptyDraft);
  }

  return { draft, setDraft, clearDraft };
}
