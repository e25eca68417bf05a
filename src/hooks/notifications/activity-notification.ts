import type { TFunction } from "i18next";

import type { ServerEvents } from "@/api/socket";
import type { LocalNotification } from "@/platform/platform-services";
import type { NotificationKind } from "@/state/notification-preferences";

type ActivityEvent = ServerEvents["activity:new"];

/** Likes and moderation decisions raise no notification. */
const NOTIFICATION_KINDS_BY_ACTIVITY = {
  comment: "comments",
  reply: "comments",
  mention: "comments",
  follow: "follows",
  linkRequest: "requests",
  linkVerified: "requests",
  linkRejected: "requests",
  linkWithdrawn: "requests",
  transferRequest: "requests",
  transferAccepted: "requests",
  transferDeclined: "requests",
} satisfies Partial<Record<ActivityEvent["kind"], NotificationKind>>;

function isNotifiedKind(kind: string): kind is keyof typeof NOTIFICATION_KINDS_BY_ACTIVITY {
  return kind in NOTIFICATION_KINDS_BY_ACTIVITY;
}

function getActivityPath({ kind, actorId, postId, commentId }: ActivityEvent): string {
  if (postId) return commentId ? `/posts/${postId}?commentId=${commentId}` : `/posts/${postId}`;
  return kind === "follow" ? `/keepers/${actorId}` : "/activity";
}

export function createActivityNotification(
  t: TFunction,
  event: ActivityEvent,
): { kind: NotificationKind; notification: LocalNotification } | null {
  if (!isNotifiedKind(event.kind)) return null;
  return {
    kind: NOTIFICATION_KINDS_BY_ACTIVITY[event.kind],
    notification: {
      id: event.id,
      title: event.actorHandle ? `@${event.actorHandle}` : t("auth.appName"),
      body: t(`notifications.activity.${event.kind}`),
      path: getActivityPath(event),
    },
  };
}
