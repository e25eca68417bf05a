import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { useUserSession } from "@/hooks/session/use-user-session";
import { useConfirm } from "@/hooks/use-confirm";
import { joinLabels } from "@/utils/join-labels";
import { getAncestorName, type Relative } from "@/utils/lineage/relatives";

/** Returns a function that opens a relative's screen, or explains why it has none. */
export function useOpenRelative() {
  const { t } = useTranslation();
  const { userId } = useUserSession();
  const confirm = useConfirm();

  function getExplanation(relative: Exclude<Relative, { kind: "gecko" }>): string {
    if (relative.kind !== "external") return t(`lineage.explanations.${relative.kind}`);
    const { owner, breederName } = relative;
    const origin = t("lineage.explanations.external", { handle: owner.handle });
    return joinLabels([origin, breederName && t("lineage.bredBy", { breederName })], "\n");
  }

  return function openRelative(relative: Relative): void {
    if (relative.kind === "gecko") {
      router.push(`/geckos/${relative.id}`);
    } else if (relative.kind === "external" && relative.owner.id === userId) {
      router.push({ pathname: "/external-ancestor", params: { id: relative.id } });
    } else {
      void confirm({
        title: getAncestorName(t, relative),
        message: getExplanation(relative),
        confirmLabel: t("common.ok"),
        cancelLabel: null,
      });
    }
  };
}
