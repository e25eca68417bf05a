import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Schemas } from "@/api/types";
import { Avatar } from "@/components/ui/avatar";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { screenPadding, spacing } from "@/constants/theme";
import { useFormatters } from "@/hooks/use-formatters";
import { createStyles, useTheme } from "@/hooks/use-theme";
import { joinLabels } from "@/utils/join-labels";

import { FollowButton } from "./follow-button";

export type KeeperRowProps = {
  keeper: Schemas["UserSummary"] | Schemas["Keeper"];
  /** Defaults to the handle and the country. */
  subtitle?: string;
  /** A third line. */
  detail?: string;
  /** Defaults to the Follow button when `keeper` has a follow state; null removes it. */
  trailing?: ReactNode;
  /** Defaults to opening the profile. */
  onPress?: () => void;
};

export function KeeperRow({ keeper, subtitle, detail, trailing, onPress }: KeeperRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatCountry } = useFormatters();
  const { isLargeText } = useTheme();
  const subtitleText =
    subtitle ?? joinLabels([`@${keeper.handle}`, keeper.country && formatCountry(keeper.country)]);
  const followButton = "isFollowing" in keeper ? <FollowButton keeper={keeper} /> : null;
  const trailingContent = trailing === undefined ? followButton : trailing;
  const captions = [subtitleText, detail].filter(Boolean).map((caption) => (
    <Text key={caption} variant="caption" color="textSecondary">
      {caption}
    </Text>
  ));

  return (
    <View style={styles.row}>
      <Pressable
        accessibilityHint={onPress ? undefined : t("keepers.openProfile")}
        style={styles.identity}
        onPress={onPress ?? (() => router.push(`/keepers/${keeper.id}`))}
      >
        <View style={styles.avatarLine}>
          <Avatar user={keeper} size={46} />
          <View style={styles.lines}>
            <Text variant="headline" numberOfLines={2}>
              {keeper.displayName}
            </Text>
            {!isLargeText && captions}
          </View>
        </View>
        {isLargeText && captions}
      </Pressable>
      {trailingContent}
    </View>
  );
}

const useStyles = createStyles(({ isLargeText }) => ({
  row: {
    flexDirection: isLargeText ? "column" : "row",
    alignItems: isLargeText ? "stretch" : "center",
    gap: spacing.sm,
    paddingHorizontal: screenPadding,
    paddingVertical: isLargeText ? spacing.md : spacing.sm,
  },
  identity: { flexGrow: 1, flexShrink: 1 },
  avatarLine: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  lines: { flex: 1 },
}));
