import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Schemas } from "@/api/types";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { minTouchTarget, spacing } from "@/constants/theme";
import { useFormatters } from "@/hooks/use-formatters";

type CountProps = { count: number; label: string; onPress: () => void };

function Count({ count, label, onPress }: CountProps) {
  const { formatCount } = useFormatters();
  return (
    <Pressable style={styles.count} onPress={onPress}>
      <Text variant="caption" color="textSecondary">
        <Text variant="numeric" color="text">
          {formatCount(count)}
        </Text>
        {` ${label}`}
      </Text>
    </Pressable>
  );
}

type ProfileCountsProps = { profile: Schemas["Profile"]; onShowGeckos: () => void };

export function ProfileCounts({ profile, onShowGeckos }: ProfileCountsProps) {
  const { t } = useTranslation();
  const { id, geckoCount, followerCount, followingCount } = profile;

  return (
    <View style={styles.row}>
      <Count
        count={geckoCount}
        label={t("keepers.profile.geckoLabel", { count: geckoCount })}
        onPress={onShowGeckos}
      />
      <Count
        count={followerCount}
        label={t("keepers.profile.followerLabel", { count: followerCount })}
        onPress={() => router.push(`/keepers/${id}/followers`)}
      />
      <Count
        count={followingCount}
        label={t("keepers.profile.followingLabel")}
        onPress={() => router.push(`/keepers/${id}/following`)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.lg },
  count: { justifyContent: "center", minHeight: minTouchTarget, paddingVertical: spacing.xs },
});
