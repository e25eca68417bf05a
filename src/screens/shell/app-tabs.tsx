import { useTranslation } from "react-i18next";

import { useUnreadMessageCount } from "@/hooks/messages/use-unread-message-count";
import { useTheme } from "@/hooks/use-theme";
import { usePlatformServices } from "@/platform/platform-context";
import type { TabDefinition } from "@/platform/view-types";

function formatBadge(count: number): string | undefined {
  if (count === 0) return undefined;
  return count > 99 ? "99+" : String(count);
}

export function AppTabs() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { TabNavigator } = usePlatformServices().navigation;
  const unreadMessageCount = useUnreadMessageCount();

  const tabs: TabDefinition[] = [
    {
      name: "(feed)",
      label: t("shell.tabs.feed"),
      icon: { ios: "house", iosSelected: "house.fill", android: "home" },
    },
    {
      name: "geckos",
      label: t("shell.tabs.geckos"),
      icon: { ios: "square.grid.2x2", iosSelected: "square.grid.2x2.fill", android: "grid_view" },
    },
    {
      name: "discover",
      label: t("shell.tabs.discover"),
      icon: { ios: "globe", iosSelected: "globe", android: "language" },
    },
    {
      name: "messages",
      label: t("shell.tabs.messages"),
      icon: { ios: "message", iosSelected: "message.fill", android: "chat_bubble" },
      badge: formatBadge(unreadMessageCount),
    },
    {
      name: "me",
      label: t("shell.tabs.me"),
      icon: {
        ios: "person.crop.circle",
        iosSelected: "person.crop.circle.fill",
        android: "account_circle",
      },
    },
  ];

  return <TabNavigator tabs={tabs} colors={colors} />;
}
