import { useEffect } from "react";

import { useActivityLiveUpdates } from "@/hooks/activity/use-activity-live-updates";
import { useFeedLiveUpdates } from "@/hooks/feed/use-feed-live-updates";
import { useGeckosLiveUpdates } from "@/hooks/geckos/use-geckos-live-updates";
import { useLineageLiveUpdates } from "@/hooks/lineage/use-lineage-live-updates";
import { useMessagesLiveUpdates } from "@/hooks/messages/use-messages-live-updates";
import { useModerationLiveUpdates } from "@/hooks/moderation/use-moderation-live-updates";
import { useUserSession } from "@/hooks/session/use-user-session";
import { useStoriesLiveUpdates } from "@/hooks/stories/use-stories-live-updates";
import { maintainSocketConnection } from "@/state/session/socket-connection";

/** Connects the socket and applies its events to the cache, whichever screen is open. */
export function LiveUpdates() {
  const session = useUserSession();

  useFeedLiveUpdates();
  useStoriesLiveUpdates();
  useActivityLiveUpdates();
  useModerationLiveUpdates();
  useGeckosLiveUpdates();
  useLineageLiveUpdates();
  useMessagesLiveUpdates();

  useEffect(() => maintainSocketConnection(session), [session]);

  return null;
}
