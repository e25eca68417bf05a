import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { Schemas } from "@/api/types";
import { Avatar } from "@/components/ui/avatar";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { minTouchTarget, spacing } from "@/constants/theme";

/** Names the keeper of a gecko in the results, and opens their profile. */
export function OwnerLink({ owner }: { owner: Schemas["UserSummary"] }) {
  const { t } = useTranslation();
  return (
    <Pressable
      aria-label={t("discover.keptBy", { name: owner.displayName })}
      style={styles.link}
      onPress={() => router.push(`/keepers/${owner.id}`)}
    >
      <Avatar user={owner} size={22} />
      <Text variant="caption" weight="medium" numberOfLines={1} style={styles.name}>
        {owner.displayName}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    minHeight: minTouchTarget,
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.sm,
  },
  name: { flex: 1 },
});
