import { StyleSheet, View } from "react-native";

import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton";
import { minTouchTarget, radii, screenPadding, spacing } from "@/constants/theme";

/** Laid out like `PostSummary`. */
export function PostDetailSkeleton() {
  return (
    <SkeletonGroup style={styles.summary}>
      <View style={styles.author}>
        <Skeleton width={38} height={38} radius={radii.pill} />
        <View style={styles.lines}>
          <Skeleton width="45%" />
          <Skeleton width="30%" height={10} />
        </View>
      </View>
      <Skeleton aspectRatio={1} radius={radii.card} />
      <Skeleton width="90%" />
      <Skeleton width="55%" />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 10, paddingHorizontal: screenPadding, paddingTop: spacing.xs },
  author: { flexDirection: "row", alignItems: "center", gap: 10, minHeight: minTouchTarget },
  lines: { flex: 1, gap: spacing.sm },
});
