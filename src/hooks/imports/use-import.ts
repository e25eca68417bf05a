import { keepPreviousData, useMutation, useQuery } from "@tanstack/react-query";
import { useState } from "react";

import { ApiError } from "@/api/api-error";
import { previewImport, saveImport, type ImportOptions } from "@/api/imports";
import { geckoKeys } from "@/api/query-keys/geckos";
import { importKeys } from "@/api/query-keys/imports";
import type { Schemas } from "@/api/types";
import { useUserSession } from "@/hooks/session/use-user-session";
import { useSocketEvent } from "@/hooks/use-socket-event";
import { playHaptic } from "@/utils/haptics";

export type ImportController = ReturnType<typeof useImport>;

/** The preview of one file, the keeper's answers about it, and saving it. */
export function useImport(importId: string, bytes: Uint8Array<ArrayBuffer>) {
  const { api, queryClient } = useUserSession();
  const [options, setOptions] = useState<ImportOptions>({});
  // These two do not change the preview, so choosing them uploads nothing.
  const [isPublic, setIsPublic] = useState(false);
  const [acceptedPreview, setAcceptedPreview] = useState<Schemas["ImportPreview"]>();
  const [savedFraction, setSavedFraction] = useState(0);

  useSocketEvent("import:progress", (progress) => {
    if (progress.importId === importId) setSavedFraction(progress.fraction);
  });

  const saving = useMutation({
    onMutate: () => setSavedFraction(0),
    mutationFn: (skipErrors: boolean) =>
      saveImport(api, bytes, {
        ...options,
        id: importId,
        visibility: isPublic ? "public" : "private",
        skipErrors: skipErrors ? "true" : "false",
      }),
    onSuccess() {
      playHaptic("success");
      void queryClient.invalidateQueries({ queryKey: geckoKeys.all });
    },
    onError(error) {
      // After a lost response the preview stays, so that Import replays the same request.
      if (error instanceof ApiError && !error.isTransient) void previewQuery.refetch();
    },
  });

  const previewQuery = useQuery({
    queryKey: importKeys.preview(importId, options),
    queryFn: ({ signal }) => previewImport(api, bytes, options, signal),
    placeholderData: keepPreviousData,
    enabled: !saving.isSuccess,
    staleTime: Infinity,
    gcTime: 0,
  });

  const preview = previewQuery.data;
  // Consent covers only the errors that the keeper saw.
  const skipsErrors = preview !== undefined && acceptedPreview?.problems === preview.problems;

  return {
    previewQuery,
    saving,
    savedFraction,
    options,
    isPublic,
    skipsErrors,
    blocker: preview?.blockers.find((blocker) => !(blocker === "errors" && skipsErrors)),
    setIsPublic,
    setSkipsErrors: (isAccepted: boolean) => setAcceptedPreview(isAccepted ? preview : undefined),
    changeOptions: (changes: ImportOptions) => setOptions({ ...options, ...changes }),
    /** Drops the answers that were about another sheet's columns. */
    selectSheet: (sheetIndex: number) => setOptions({ sheetIndex, weightDate: options.weightDate }),
    resetOptions: () => setOptions({}),
    save: () => saving.mutate(skipsErrors),
  };
}
