import { useTranslation } from "react-i18next";
import { View, type StyleProp, type ViewStyle } from "react-native";

import { screenPadding, spacing } from "@/constants/theme";
import { usePendingItemCount } from "@/hooks/offline-queue/use-queue-items";
import { useIsOnline } from "@/hooks/use-is-online";
import { createStyles } from "@/hooks/use-theme";

import { Icon } from "./icon";
import { Text } from "./text";

/** Renders nothing while the app is online. */
export function OfflineBar({ style }: { style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const count = usePendingItemCount();
  if (useIsOnline()) return null;

  return (
    <View accessible role="status" aria-live="polite" style={[styles.bar, style]}>
      <Icon name="offline" size={16} color="warning" />
      <Text variant="footnote" weight="semibold" color="warning" style={styles.message}>
        {count > 0 ? t("queue.offlineBar", { count }) : t("ui.offlineTitle")}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: screenPadding,
    paddingVertical: 9,
    backgroundColor: colors.warningSurface,
  },
  message: { flexShrink: 1 },
}));
