import { Stack } from "expo-router/stack";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import type { Schemas } from "@/api/types";
import { LineageSummary } from "@/components/lineage/lineage-summary";
import { useTree } from "@/components/lineage/use-tree";
import { HeaderButton, HeaderButtons } from "@/components/ui/header-buttons";
import { OfflineBar } from "@/components/ui/offline-bar";
import { QueryState } from "@/components/ui/query-state";
import { ScrollScreen } from "@/components/ui/screen";
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton";
import { radii, screenPadding } from "@/constants/theme";
import { useLineage } from "@/hooks/lineage/use-lineage-queries";
import { useIsScreenReaderEnabled } from "@/hooks/use-is-screen-reader-enabled";
import { useTheme } from "@/hooks/use-theme";
import { getAncestorName } from "@/utils/lineage/relatives";
import {
  layOutTree,
  NEAR_GENERATION_COUNT,
  TREE_GENERATION_COUNT,
  TREE_NODE_HEIGHT,
  TREE_NODE_WIDTH,
  type Area,
} from "@/utils/lineage/tree-layout";
import { countDistantAncestors, getBranchArea } from "@/utils/lineage/tree-slots";

import { GenerationList } from "./generation-list";
import { PedigreeChart } from "./pedigree-chart";
import { TreeView } from "./tree-view";

const SKELETON_LAYOUT = layOutTree(new Set([1, 2, 3]), NEAR_GENERATION_COUNT);
const VIEW_ICONS = { tree: "lineage", chart: "table", list: "list" } as const;

type ViewName = keyof typeof VIEW_ICONS;
type ViewButtonsProps = { view: ViewName; hasChart: boolean; onChange: (view: ViewName) => void };

/** The current view's button leads back to the tree. */
function ViewButtons({ view, hasChart, onChange }: ViewButtonsProps) {
  const { t } = useTranslation();
  const names: ViewName[] = hasChart ? ["chart", "list"] : ["list"];
  return (
    <HeaderButtons>
      {names.map((name) => {
        const target = name === view ? "tree" : name;
        return (
          <HeaderButton
            key={name}
            icon={VIEW_ICONS[target]}
            label={t(`lineage.views.${target}`)}
            onPress={() => onChange(target)}
          />
        );
      })}
    </HeaderButtons>
  );
}

function Lineage({ lineage }: { lineage: Schemas["Lineage"] }) {
  const { isLargeText } = useTheme();
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const [choice, setChoice] = useState<{ view: ViewName; area?: Area }>();
  const view = choice?.view ?? (isLargeText || isScreenReaderEnabled ? "list" : "tree");
  const { tree, handleSlotPress, parentPicker } = useTree(lineage, TREE_GENERATION_COUNT);

  function showBranch(branchSlot: number) {
    setChoice({ view: "tree", area: getBranchArea(tree, (slot) => slot === branchSlot) });
  }

  return (
    <>
      <Stack.Screen
        options={{
          // A swipe anywhere but the screen's edge pans the tree.
          fullScreenGestureEnabled: false,
          headerRight: () => (
            <ViewButtons
              view={view}
              hasChart={view === "chart" || countDistantAncestors(tree) > 0}
              onChange={(nextView) => setChoice({ view: nextView })}
            />
          ),
        }}
      />
      <OfflineBar />
      {view === "tree" && (
        <TreeView
          lineage={lineage}
          tree={tree}
          initialArea={choice?.area ?? tree.nearArea}
          onSlotPress={handleSlotPress}
        />
      )}
      {view === "chart" && (
        <ScrollScreen contentContainerStyle={styles.chart}>
          <PedigreeChart nodes={lineage.nodes} onSlotPress={showBranch} />
          <LineageSummary lineage={lineage} />
        </ScrollScreen>
      )}
      {view === "list" && (
        <ScrollScreen>
          <LineageSummary lineage={lineage} />
          <GenerationList tree={tree} onSlotPress={handleSlotPress} />
        </ScrollScreen>
      )}
      {parentPicker}
    </>
  );
}

function TreeSkeleton() {
  const { positions, width, height } = SKELETON_LAYOUT;
  const scale = Math.min(1, (useWindowDimensions().width - 2 * screenPadding) / width);
  return (
    <SkeletonGroup style={styles.skeleton}>
      <View style={{ width, height, transform: [{ scale }] }}>
        {positions.map(({ slot, x, y }) => (
          <Skeleton
            key={slot}
            width={TREE_NODE_WIDTH}
            height={TREE_NODE_HEIGHT}
            radius={radii.medium}
            style={{ position: "absolute", left: x, top: y }}
          />
        ))}
      </View>
    </SkeletonGroup>
  );
}

export function LineageScreen({ geckoId }: { geckoId: string }) {
  const { t } = useTranslation();
  const query = useLineage(geckoId);
  const root = query.data?.nodes[0];
  const title = root
    ? t("lineage.title", { name: getAncestorName(t, root.relative) })
    : t("geckos.detail.tabs.lineage");

  return (
    <>
      <Stack.Screen options={{ title }} />
      <QueryState query={query} skeleton={<TreeSkeleton />}>
        {(lineage) => <Lineage lineage={lineage} />}
      </QueryState>
    </>
  );
}

const styles = StyleSheet.create({
  chart: { flexGrow: 1 },
  skeleton: { flex: 1, alignItems: "center", justifyContent: "center", overflow: "hidden" },
});
