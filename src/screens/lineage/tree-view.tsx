import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Svg, { Circle, Defs, Pattern, Rect } from "react-native-svg";

import type { Schemas } from "@/api/types";
import { LineageSummary } from "@/components/lineage/lineage-summary";
import { TreeDiagram } from "@/components/lineage/tree-diagram";
import { Button } from "@/components/ui/button";
import { screenPadding, spacing } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";
import {
  getSlotGeneration,
  NEAR_GENERATION_COUNT,
  TREE_NODE_HEIGHT,
  type Area,
} from "@/utils/lineage/tree-layout";
import {
  countDistantAncestors,
  getBranchArea,
  type Tree,
  type TreeSlot,
} from "@/utils/lineage/tree-slots";
import type { Size } from "@/utils/lineage/viewport";

import { ZoomableCanvas, type ZoomableCanvasHandle } from "./zoomable-canvas";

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

/** Sits opposite the gecko, in the gap between its sire's and its dam's branches. */
function MoreAncestorsButton({ tree, onPress }: { tree: Tree; onPress: () => void }) {
  const { t } = useTranslation();
  const count = countDistantAncestors(tree);
  if (count === 0) return null;
  return (
    <View style={[styles.more, { top: tree.slots[0]?.y, width: tree.nearArea.width }]}>
      <Button
        size="small"
        variant="tonal"
        labelVariant="headerLabel"
        trailingIcon="arrowRight"
        label={t("lineage.moreAncestors", { count })}
        onPress={onPress}
      />
    </View>
  );
}

type TreeViewProps = {
  lineage: Schemas["Lineage"];
  tree: Tree;
  initialArea: Area;
  onSlotPress: (slot: TreeSlot) => void;
};

export function TreeView({ lineage, tree, initialArea, onSlotPress }: TreeViewProps) {
  const { bottom } = useSafeAreaInsets();
  const { isLargeText } = useTheme();
  const [frame, setFrame] = useState<Size>();
  const canvasRef = useRef<ZoomableCanvasHandle>(null);

  function showNextGeneration() {
    const area = getBranchArea(tree, (slot) => getSlotGeneration(slot) === NEAR_GENERATION_COUNT);
    canvasRef.current?.showArea(area);
  }

  return (
    <View style={styles.fill}>
      <DotGrid />
      <View
        testID="tree-canvas"
        style={styles.canvas}
        onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
      >
        {frame && frame.width > 0 && (
          <ZoomableCanvas
            key={frame.width}
            ref={canvasRef}
            content={{ width: tree.width, height: tree.height }}
            frame={frame}
            initialArea={initialArea}
          >
            {(isPanning) => (
              <>
                <TreeDiagram
                  tree={tree}
                  onSlotPress={(slot) => {
                    if (!isPanning()) onSlotPress(slot);
                  }}
                />
                <MoreAncestorsButton
                  tree={tree}
                  onPress={() => {
                    if (!isPanning()) showNextGeneration();
                  }}
                />
              </>
            )}
          </ZoomableCanvas>
        )}
      </View>
      {/* At large text sizes the summary would cover half of the tree; the list shows it. */}
      {!isLargeText && (
        <LineageSummary
          hasLegend
          lineage={lineage}
          style={[styles.summary, { marginBottom: bottom + spacing.sm }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  canvas: { flex: 1, overflow: "hidden" },
  summary: { marginHorizontal: screenPadding },
  more: {
    position: "absolute",
    alignItems: "flex-end",
    justifyContent: "center",
    height: TREE_NODE_HEIGHT,
    pointerEvents: "box-none",
  },
});
