import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import type { Schemas } from "@/api/types";
import type { ColorName } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";
import { isSlotPressable, type Tree, type TreeSlot } from "@/utils/lineage/tree-slots";

import { TreeNode } from "./tree-node";

type EdgeKind = Schemas["ParentLink"]["state"] | "unknown";

const EDGE_STYLES: Record<EdgeKind, { color: ColorName; dashes?: string; width: number }> = {
  verified: { color: "accent", width: 2 },
  pending: { color: "warning", dashes: "5 5", width: 2 },
  stated: { color: "textSecondary", width: 1 },
  rejected: { color: "border", width: 2 },
  unknown: { color: "border", width: 2 },
};

type TreeEdgeProps = { kind: EdgeKind; path: string; testID?: string };

export function TreeEdge({ kind, path, testID }: TreeEdgeProps) {
  const { colors } = useTheme();
  const { color, dashes, width } = EDGE_STYLES[kind];
  return (
    <Path
      testID={testID}
      d={path}
      fill="none"
      stroke={colors[color]}
      strokeWidth={width}
      strokeDasharray={dashes}
    />
  );
}

/** Android draws an Svg into a bitmap, and one that spans a full tree would take 50 MB. */
function SlotEdge({ slot: { slot, node, edge } }: { slot: TreeSlot }) {
  if (!edge) return null;
  const { x, y, width, height, path } = edge;
  return (
    <View aria-hidden style={[styles.edge, { left: x, top: y }]}>
      <Svg width={width} height={height} viewBox={`${x} ${y} ${width} ${height}`}>
        <TreeEdge testID={`tree-edge-${slot}`} kind={node?.link?.state ?? "unknown"} path={path} />
      </Svg>
    </View>
  );
}

type TreeDiagramProps = { tree: Tree; onSlotPress: (slot: TreeSlot) => void };

export function TreeDiagram({ tree: { slots, width, height }, onSlotPress }: TreeDiagramProps) {
  return (
    <View style={{ width, height }}>
      {slots.map((slot) => (
        <SlotEdge key={slot.slot} slot={slot} />
      ))}
      {slots.map((slot) => (
        <TreeNode
          key={slot.slot}
          slot={slot}
          onPress={isSlotPressable(slot) ? onSlotPress : undefined}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  edge: { position: "absolute", pointerEvents: "none" },
});
