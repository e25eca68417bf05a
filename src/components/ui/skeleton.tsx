import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  StyleSheet,
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from "react-native";

import { radii, screenPadding, spacing } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";

type SkeletonProps = {
  width?: DimensionValue;
  /** One line of text by default, unless `aspectRatio` is set. */
  height?: DimensionValue;
  aspectRatio?: number;
  radius?: number;
  style?: StyleProp<ViewStyle>;
};

export function Skeleton({
  width,
  aspectRatio,
  height = aspectRatio ? undefined : 12,
  radius = radii.small,
  style,
}: SkeletonProps) {
  const backgroundColor = useTheme().colors.surfaceMuted;
  return (
    <View style={[{ width, height, aspectRatio, borderRadius: radius, backgroundColor }, style]} />
  );
}

type SkeletonGroupProps = { children: ReactNode; style?: StyleProp<ViewStyle> };

/** Announces its skeletons to screen readers as one loading indicator. */
export function SkeletonGroup({ children, style }: SkeletonGroupProps) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t("common.loading")} style={style}>
      {children}
    </View>
  );
}

type SkeletonRowsProps = { count?: number; avatarSize?: number; style?: StyleProp<ViewStyle> };

/** Rows of an avatar and two lines of text. */
export function SkeletonRows({ count = 7, avatarSize = 46, style }: SkeletonRowsProps) {
  return (
    <SkeletonGroup style={[styles.rows, style]}>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={avatarSize} height={avatarSize} radius={radii.pill} />
          <View style={styles.lines}>
            <Skeleton width={index % 2 === 0 ? "45%" : "35%"} />
            <Skeleton width={index % 3 === 0 ? "80%" : "65%"} height={10} />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.lg, paddingHorizontal: screenPadding, paddingVertical: spacing.sm },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  lines: { flex: 1, gap: 10 },
});
