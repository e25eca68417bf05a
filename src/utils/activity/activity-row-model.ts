import type { Href } from "expo-router";
import type { TFunction } from "i18next";

import type { Schemas } from "@/api/types";

type ActivityItem = Schemas["ActivityItem"];

export type SentencePart = { text: string; isName: boolean };

export type ActivityRowModel = {
  sentence: SentencePart[];
  /** The lines under the sentence: the rule, the moderator's note or the content itself. */
  details: string[];
  href: Href | null;
};

const NAME_VARIABLES = ["actor", "gecko", "parent"];

function getSentenceKey({ kind, otherActorCount, commentId, decision }: ActivityItem) {
  switch (kind) {
    case "postLike":
    case "commentLike":
      return otherActorCount > 0 ? (`${kind}Group` as const) : kind;
    case "mention":
      return commentId ? "commentMention" : "postMention";
    case "contentHidden":
    case "contentRestored":
      return `${kind}.${decision?.isStory ? "story" : (decision?.targetType ?? "post")}` as const;
    default:
      return kind;
  }
}

/** Fills the template here, not in i18next, so that names can be bold and user text stays text. */
function buildSentence(item: ActivityItem, t: TFunction): SentencePart[] {
  const values = {
    actor: item.actor?.handle ?? "",
    gecko: item.gecko?.name ?? t("activity.unknownGecko"),
    parent: item.parentGecko?.name ?? t("activity.unknownParent"),
    text: item.text?.replace(/\s+/g, " ") ?? "",
    count: item.otherActorCount,
  };
  const valuesByName = new Map(Object.entries(values));
  const template = t(`activity.sentences.${getSentenceKey(item)}`, {
    ...values,
    skipInterpolation: true,
  });

  // Splitting on a capture group puts the variable names at the odd indexes.
  return template
    .split(/\{\{(\w+)\}\}/)
    .map((part, index) =>
      index % 2 === 0
        ? { text: part, isName: false }
        : { text: String(valuesByName.get(part)), isName: NAME_VARIABLES.includes(part) },
    );
}

function listDetails({ kind, decision, text }: ActivityItem, t: TFunction): string[] {
  if (!decision) return [];
  const isSanction = kind === "contentHidden" || kind === "accountSuspended";
  const lines = [
    kind !== "accountRestored" && text && `“${text}”`,
    isSanction &&
      decision.reason &&
      t("activity.reason", { reason: t(`safety.reasons.${decision.reason}`) }),
    isSanction && decision.note && t("activity.note", { note: decision.note }),
  ];
  return lines.filter((line): line is string => Boolean(line));
}

/** The screen that shows a reported record. A message has none outside its conversation. */
export function getTargetHref(
  { targetType, targetId }: { targetType: Schemas["ReportTargetType"]; targetId: string },
  postId: string | null | undefined,
): Href | null {
  switch (targetType) {
    case "post":
      return `/posts/${targetId}`;
    case "comment":
      return postId ? `/posts/${postId}?commentId=${targetId}` : null;
    case "user":
      return `/keepers/${targetId}`;
    case "gecko":
      return `/geckos/${targetId}`;
    case "message":
      return null;
  }
}

function getHref(item: ActivityItem): Href | null {
  const { actor, decision, postId, commentId, gecko, parentGecko } = item;
  if (decision) return decision.isStory ? null : getTargetHref(decision, postId);
  if (postId) return commentId ? `/posts/${postId}?commentId=${commentId}` : `/posts/${postId}`;
  if (gecko) {
    return item.kind.startsWith("link") ? `/geckos/${gecko.id}?tab=lineage` : `/geckos/${gecko.id}`;
  }
  if (parentGecko) return `/geckos/${parentGecko.id}?tab=offspring`;
  return actor && `/keepers/${actor.id}`;
}

export function buildActivityRowModel(item: ActivityItem, t: TFunction): ActivityRowModel {
  return { sentence: buildSentence(item, t), details: listDetails(item, t), href: getHref(item) };
}
