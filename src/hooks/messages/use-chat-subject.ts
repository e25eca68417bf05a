import { router } from "expo-router";

import type { Schemas } from "@/api/types";
import { useGecko } from "@/hooks/geckos/use-gecko";

/** The chat route's parameters: `subjectId` is a gecko's id for both `gecko` and `pairing`. */
export type SubjectParams = { subjectType?: string; subjectId?: string };

/** The gecko that the next message quotes. */
export function useChatSubject({ subjectType, subjectId }: SubjectParams) {
  const { data: gecko } = useGecko(subjectId);

  // A photo that is still on the device cannot be quoted.
  const photo = gecko?.coverPhoto && "key" in gecko.coverPhoto ? gecko.coverPhoto : null;
  const subject: Schemas["MessageSubject"] | undefined = gecko && {
    type: subjectType === "pairing" ? "pairing" : "gecko",
    preview: { id: gecko.id, title: gecko.name, photo },
  };
  function clearSubject() {
    if (subjectId) router.setParams({ subjectType: undefined, subjectId: undefined });
  }
  return { subject, clearSubject };
}
