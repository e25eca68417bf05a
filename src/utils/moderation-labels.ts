import type { TFunction } from "i18next";

import type { Schemas } from "@/api/types";

import { joinLabels } from "./join-labels";

type ReportedTarget = Pick<Schemas["ModerationCase"], "targetType" | "evidence">;

export function formatHandle(handle: string | null, t: TFunction): string {
  return handle ? `@${handle}` : t("moderation.deletedAccount");
}

/** "Post by @cheapcrests" */
export function formatSubject(target: ReportedTarget, authorHandle: string | null, t: TFunction) {
  const subject = target.evidence?.isStory ? "story" : target.targetType;
  return t(`moderation.subjects.${subject}`, { author: formatHandle(authorHandle, t) });
}

/** "3 reports · oldest 2 h · 1 earlier action" */
export function formatCaseSummary(
  { reportCount, earlierActionCount, authorStatus }: Schemas["ModerationCase"],
  age: string,
  t: TFunction,
): string {
  return joinLabels([
    t("moderation.reportCount", { count: reportCount }),
    reportCount > 1 ? t("moderation.oldest", { age }) : age,
    earlierActionCount > 0 && t("moderation.earlierActionCount", { count: earlierActionCount }),
    authorStatus === "suspended" && t("moderation.authorSuspended"),
  ]);
}
