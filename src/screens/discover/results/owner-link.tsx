import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Schemas } from "@/api/types";
import { Avatar } from "@/components/ui/avatar";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { minTouchTarget, spacing } from "@/constants/theme";
import { useDiscoverLabels } from "@/hooks/discover/use-discover-labels";

/** Names and locates the keeper of a gecko in the results, and opens their profile. */
export function OwnerLink({ gecko }: { gecko: Schemas["DiscoveredGecko"] }) {
  const { t } = useTranslation();
  const { owner } = gecko;
  const location = useDiscoverLabels().getGeckoLocationLabel(gecko);
  return (
    <Pressable
      accessibilityHint={t("keepers.openProfile")}
      style={styles.link}
      onPress={() => router.push(`/keepers/${owner.id}`)}
    >
      <Avatar user={owner} size={26} />
      <View style={styles.lines}>
        <Text variant="footnote" weight="medium" numberOfLines={1}>
          {owner.displayName}
        </Text>
        {location && (
          <Text variant="footnote" color="textSecondary" numberOfLines={1}>
            {location}
          </Text>
        )}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    minHeight: minTouchTarget,
    marginBottom: spacing.sm,
    paddingVertical: spacing.xs,
  },
  lines: { flex: 1 },
});
