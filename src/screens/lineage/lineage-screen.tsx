import { Stack } from "expo-router/stack";
import { useRef, useState, type Ref } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Svg, { Circle, Defs, Pattern, Rect } from "react-native-svg";

import type { Schemas } from "@/api/types";
import { LineageSummary } from "@/components/lineage/lineage-summary";
import { SlotRow } from "@/components/lineage/slot-row";
import { TreeDiagram } from "@/components/lineage/tree-diagram";
import { useTree } from "@/components/lineage/use-tree";
import { HeaderButton, HeaderButtons } from "@/components/ui/header-buttons";
import { OfflineBar } from "@/components/ui/offline-bar";
import { QueryState } from "@/components/ui/query-state";
import { ScrollScreen } from "@/components/ui/screen";
import { ListSection } from "@/components/ui/section";
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton";
import { radii, screenPadding, spacing } from "@/constants/theme";
import { useLineage } from "@/hooks/lineage/use-lineage-queries";
import { useIsScreenReaderEnabled } from "@/hooks/use-is-screen-reader-enabled";
import { useTheme } from "@/hooks/use-theme";
import { getAncestorName } from "@/utils/lineage/relatives";
import {
  getSlotGeneration,
  layOutTree,
  NEAR_GENERATION_COUNT,
  TREE_GENERATION_COUNT,
  TREE_NODE_HEIGHT,
  TREE_NODE_WIDTH,
} from "@/utils/lineage/tree-layout";
import type { Tree, TreeSlot } from "@/utils/lineage/tree-slots";
import type { Size } from "@/utils/lineage/viewport";

import { ZoomableCanvas, type ZoomableCanvasHandle } from "./zoomable-canvas";

const GENERATION_KEYS = [
  "parents",
  "grandparents",
  "greatGrandparents",
  "fourth",
  "fifth",
] as const;
const SKELETON_LAYOUT = layOutTree(new Set([1, 2, 3]), NEAR_GENERATION_COUNT);

type ViewProps = { lineage: Schemas["Lineage"]; tree: Tree; onSlotPress: (slot: TreeSlot) => void };

type TreeViewProps = ViewProps & { canvasRef: Ref<ZoomableCanvasHandle> };

function DotGrid() {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern id="dots" width={18} height={18} patternUnits="userSpaceOnUse">
            <Circle cx={9} cy={9} r={1} fill={colors.border} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#dots)" />
      </Svg>
    </View>
  );
}

function TreeView({ lineage, tree, onSlotPress, canvasRef }: TreeViewProps) {
  const { bottom } = useSafeAreaInsets();
  const [frame, setFrame] = useState<Size>();

  return (
    <View style={styles.fill}>
      <DotGrid />
      <View style={styles.canvas} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
        {frame && frame.width > 0 && (
          <ZoomableCanvas
            key={frame.width}
            ref={canvasRef}
            content={{ width: tree.width, height: tree.height }}
            frame={frame}
            initialArea={tree.nearArea}
          >
            {(isPanning) => (
              <TreeDiagram
                tree={tree}
                onSlotPress={(slot) => {
                  if (!isPanning()) onSlotPress(slot);
                }}
              />
            )}
          </ZoomableCanvas>
        )}
      </View>
      <LineageSummary
        hasLegend
        lineage={lineage}
        style={[styles.summary, { marginBottom: bottom + spacing.sm }]}
      />
    </View>
  );
}

function ListView({ lineage, tree, onSlotPress }: ViewProps) {
  const { t } = useTranslation();
  return (
    <ScrollScreen>
      <LineageSummary lineage={lineage} />
      {GENERATION_KEYS.map((key, index) => {
        const slots = tree.slots.filter(({ slot }) => getSlotGeneration(slot) === index + 1);
        return (
          slots.length > 0 && (
            <ListSection key={key} title={t(`lineage.generations.${key}`)}>
              {slots.map((slot) => (
                <SlotRow key={slot.slot} slot={slot} onPress={onSlotPress} />
              ))}
            </ListSection>
          )
        );
      })}
    </ScrollScreen>
  );
}

function Lineage({ lineage }: { lineage: Schemas["Lineage"] }) {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const [isListChosen, setIsListChosen] = useState<boolean>();
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const isList = isListChosen ?? (isLargeText || isScreenReaderEnabled);
  const { tree, handleSlotPress, parentPicker } = useTree(lineage, TREE_GENERATION_COUNT);
  const [root] = lineage.nodes;
  const canvasRef = useRef<ZoomableCanvasHandle>(null);
  const viewProps = { lineage, tree, onSlotPress: handleSlotPress };

  return (
    <>
      <Stack.Screen
        options={{
          title: root && t("lineage.title", { name: getAncestorName(t, root.relative) }),
          // A swipe anywhere but the screen's edge pans the tree.
          fullScreenGestureEnabled: false,
          headerRight: () => (
            <HeaderButtons>
              {!isList && (
                <HeaderButton
                  icon="expand"
                  label={t("lineage.fitToScreen")}
                  onPress={() => canvasRef.current?.toggleFit()}
                />
              )}
              <HeaderButton
                icon={isList ? "lineage" : "list"}
                label={t(isList ? "lineage.showTree" : "lineage.showList")}
                onPress={() => setIsListChosen(!isList)}
              />
            </HeaderButtons>
          ),
        }}
      />
      <OfflineBar />
      {isList ? <ListView {...viewProps} /> : <TreeView {...viewProps} canvasRef={canvasRef} />}
      {parentPicker}
    </>
  );
}

function TreeSkeleton() {
  const { positions, width, height } = SKELETON_LAYOUT;
  return (
    <SkeletonGroup style={styles.skeleton}>
      <View style={{ width, height }}>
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
  return (
    <QueryState query={useLineage(geckoId)} skeleton={<TreeSkeleton />}>
      {(lineage) => <Lineage lineage={lineage} />}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  canvas: { flex: 1, overflow: "hidden" },
  summary: { marginHorizontal: screenPadding },
  skeleton: { flex: 1, alignItems: "center", justifyContent: "center", overflow: "hidden" },
});
