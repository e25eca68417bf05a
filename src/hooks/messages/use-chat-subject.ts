import { skipToken, useQuery } from "@tanstack/react-query";
import { router } from "expo-router";

import { unwrapResponse } from "@/api/client";
import { geckoKeys } from "@/api/query-keys/geckos";
import type { Schemas } from "@/api/types";
import { useUserSession } from "@/hooks/session/use-user-session";

/** The chat route's parameters: `subjectId` is a gecko's id for both `gecko` and `pairing`. */
export type SubjectParams = { subjectType?: string; subjectId?: string };

/** The gecko that the next message quotes. */
export function useChatSubject({ subjectType, subjectId = "" }: SubjectParams) {
  const { api } = useUserSession();
  const { data: gecko } = useQuery({
    queryKey: geckoKeys.detail(subjectId),
    queryFn: subjectId
      ? ({ signal }) =>
          unwrapResponse(api.GET("/geckos/{id}", { params: { path: { id: subjectId } }, signal }))
      : skipToken,
  });

  const subject: Schemas["MessageSubject"] | undefined = gecko && {
    type: subjectType === "pairing" ? "pairing" : "gecko",
    preview: { id: gecko.id, title: gecko.name, photo: gecko.coverPhoto },
  };
  function clearSubject() {
    if (subjectId) router.setParams({ subjectType: undefined, subjectId: undefined });
  }
  return { subject, clearSubject };
}
