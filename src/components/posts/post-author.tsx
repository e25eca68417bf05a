import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import type { Schemas } from "@/api/types";
import { Avatar } from "@/components/ui/avatar";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { minTouchTarget, spacing } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";

type PostAuthorProps = {
  author: Schemas["UserSummary"];
  /** What follows the handle, such as "Nearby" and the time. Empty values are left out. */
  details: (string | false | null | undefined)[];
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

export function PostAuthor({ author, details, trailing, style }: PostAuthorProps) {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const subtitleParts = [`@${author.handle}`, ...details].filter(Boolean);

  return (
    <View style={[styles.row, style]}>
      <Pressable
        aria-label={[author.displayName, ...subtitleParts].join(", ")}
        accessibilityHint={t("keepers.openProfile")}
        style={[styles.identity, isLargeText && styles.wideIdentity]}
        onPress={() => router.push(`/keepers/${author.id}`)}
      >
        <Avatar user={author} size={38} />
        <View style={styles.lines}>
          <Text variant="headline" numberOfLines={isLargeText ? 2 : 1}>
            {author.displayName}
          </Text>
          <Text variant="caption" color="textSecondary">
            {subtitleParts.join(" · ")}
          </Text>
        </View>
      </Pressable>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.xs },
  identity: {
    flexGrow: 1,
    flexBasis: 120,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    minHeight: minTouchTarget,
  },
  wideIdentity: { flexBasis: 200 },
  lines: { flex: 1 },
});
