import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Schemas } from "@/api/types";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { minTouchTarget, spacing } from "@/constants/theme";
import { useFollowToggle } from "@/hooks/keepers/use-follow-toggle";
import { useFormatters } from "@/hooks/use-formatters";

type CountProps = {
  name: "geckos" | "followers" | "following";
  count: number;
  onPress: () => void;
};

function Count({ name, count, onPress }: CountProps) {
  const { t } = useTranslation();
  const total = useFormatters().formatCount(count);
  // The number comes first in English and last in Korean.
  const [prefix, suffix] = t(`keepers.profile.counts.${name}`, { count, total }).split(total);
  return (
    <Pressable style={styles.count} onPress={onPress}>
      <Text variant="caption" color="textSecondary">
        {prefix}
        <Text variant="numeric" color="text">
          {total}
        </Text>
        {suffix}
      </Text>
    </Pressable>
  );
}

type ProfileCountsProps = { profile: Schemas["Profile"]; onShowGeckos: () => void };

export function ProfileCounts({ profile, onShowGeckos }: ProfileCountsProps) {
  const { id, geckoCount, followerCount, followingCount } = profile;
  const { isFollowing } = useFollowToggle(profile);
  const unsentFollowerCount = Number(isFollowing) - Number(profile.isFollowing);

  return (
    <View style={styles.row}>
      <Count count={geckoCount} name="geckos" onPress={onShowGeckos} />
      <Count
        count={followerCount + unsentFollowerCount}
        name="followers"
        onPress={() => router.push(`/keepers/${id}/followers`)}
      />
      <Count
        count={followingCount}
        name="following"
        onPress={() => router.push(`/keepers/${id}/following`)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.lg, marginBottom: spacing.xs },
  count: { justifyContent: "center", minHeight: minTouchTarget, paddingVertical: spacing.xs },
});
