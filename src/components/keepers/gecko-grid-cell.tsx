import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Schemas } from "@/api/types";
import { GECKO_CARD_ASPECT_RATIO, GeckoCard } from "@/components/geckos/gecko-card";
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton";
import { radii, screenPadding } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";

const GUTTER = 10;

export function useGeckoColumnCount(): number {
  return useTheme().isLargeText ? 1 : 2;
}

type GeckoGridCellProps = {
  gecko: Schemas["GeckoSummary"];
  index: number;
  /** Takes the place of the gap below the card. */
  footer?: ReactNode;
};

/** Carries the screen's side padding itself, so that the list's header can reach the edges. */
export function GeckoGridCell({ gecko, index, footer }: GeckoGridCellProps) {
  const columnCount = useGeckoColumnCount();
  const column = index % columnCount;
  return (
    <View
      style={{
        marginLeft: column === 0 ? screenPadding : GUTTER / 2,
        marginRight: column === columnCount - 1 ? screenPadding : GUTTER / 2,
        marginBottom: footer ? 0 : GUTTER,
      }}
    >
      <GeckoCard gecko={gecko} aspectRatio={columnCount === 1 ? 1 : undefined} />
      {footer}
    </View>
  );
}

export function GeckoGridSkeleton() {
  return (
    <SkeletonGroup style={styles.grid}>
      {[0, 1, 2, 3].map((index) => (
        <View key={index} style={styles.cell}>
          <Skeleton aspectRatio={GECKO_CARD_ASPECT_RATIO} radius={radii.card} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", paddingHorizontal: screenPadding - GUTTER / 2 },
  cell: { width: "50%", paddingHorizontal: GUTTER / 2, paddingBottom: GUTTER },
});
