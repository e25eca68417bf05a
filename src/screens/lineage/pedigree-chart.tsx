import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Schemas } from "@/api/types";
import { Pressable } from "@/components/ui/pressable";
import { getSlotGeneration } from "@/utils/lineage/tree-layout";

import { AncestorCell, EmptyCell } from "./chart-cell";

type LineageNode = Schemas["LineageNode"];

const MIN_ROW_HEIGHT = 19;
/** Older cells are lower than a touch target, so each branch from here on is one target. */
const LAST_TARGET_GENERATION = 3;

type PedigreeChartProps = { nodes: LineageNode[]; onSlotPress: (slot: number) => void };

/** Every known generation at once, as columns of names. */
export function PedigreeChart({ nodes, onSlotPress }: PedigreeChartProps) {
  const nodesBySlot = new Map(nodes.map((node) => [node.slot, node]));
  const generationCount = Math.max(...nodes.map(({ slot }) => getSlotGeneration(slot)));

  const renderTarget = (slot: number, children: ReactNode) => (
    <Pressable style={styles.branch} onPress={() => onSlotPress(slot)}>
      {children}
    </Pressable>
  );

  function renderParents(child: LineageNode) {
    const columnCount = generationCount - getSlotGeneration(child.slot);
    if (columnCount === 0) return null;
    return (
      <View style={{ flex: columnCount }}>
        {renderBranch(child.slot * 2, child)}
        {renderBranch(child.slot * 2 + 1, child)}
      </View>
    );
  }

  function renderBranch(slot: number, child: LineageNode): ReactNode {
    const node = nodesBySlot.get(slot);
    if (!node) return <EmptyCell slot={slot} isUnknown={child.isExpandable} />;
    const generation = getSlotGeneration(slot);
    const cell = <AncestorCell node={node} />;
    const content = (
      <>
        {generation < LAST_TARGET_GENERATION ? renderTarget(slot, cell) : cell}
        {renderParents(node)}
      </>
    );
    if (generation === LAST_TARGET_GENERATION) return renderTarget(slot, content);
    return <View style={styles.branch}>{content}</View>;
  }

  const [root] = nodes;
  const minHeight = 2 ** generationCount * MIN_ROW_HEIGHT;
  return <View style={[styles.chart, { minHeight }]}>{root && renderParents(root)}</View>;
}

const styles = StyleSheet.create({
  chart: { flexGrow: 1, flexDirection: "row" },
  branch: { flex: 1, flexDirection: "row" },
});
