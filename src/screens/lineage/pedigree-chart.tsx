import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Schemas } from "@/api/types";
import { RelativePhoto } from "@/components/lineage/relative-photo";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { createStyles } from "@/hooks/use-theme";
import { getShortAncestorName } from "@/utils/lineage/relatives";
import { getSlotGeneration } from "@/utils/lineage/tree-layout";

type LineageNode = Schemas["LineageNode"];

const MIN_ROW_HEIGHT = 19;
/** By generation, from the parents. Older cells are too low for a photo or for a touch target. */
const PHOTO_SIZES = [44, 40, 32];

function Cell({ node }: { node: LineageNode }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { slot, relative, link, occurrenceCount } = node;
  const photoSize = PHOTO_SIZES[getSlotGeneration(slot) - 1];

  return (
    <View
      style={[
        styles.cell,
        occurrenceCount > 1 && styles.repeated,
        link?.state === "pending" && styles.pending,
      ]}
    >
      {photoSize !== undefined && <RelativePhoto relative={relative} size={photoSize} />}
      <Text
        variant="footnote"
        weight={photoSize ? "semibold" : "regular"}
        align="center"
        allowFontScaling={false}
        numberOfLines={1}
        style={styles.name}
      >
        {getShortAncestorName(t, relative)}
      </Text>
    </View>
  );
}

type PedigreeChartProps = { nodes: LineageNode[]; onSlotPress: (slot: number) => void };

/** Every known generation at once, as columns of names. */
export function PedigreeChart({ nodes, onSlotPress }: PedigreeChartProps) {
  const styles = useStyles();
  const nodesBySlot = new Map(nodes.map((node) => [node.slot, node]));
  const generationCount = Math.max(...nodes.map(({ slot }) => getSlotGeneration(slot)));

  const renderTarget = (slot: number, children: ReactNode) => (
    <Pressable style={styles.branch} onPress={() => onSlotPress(slot)}>
      {children}
    </Pressable>
  );

  function renderParents(slot: number) {
    const columnCount = generationCount - getSlotGeneration(slot);
    if (columnCount === 0) return null;
    return (
      <View style={{ flex: columnCount }}>
        {renderBranch(slot * 2)}
        {renderBranch(slot * 2 + 1)}
      </View>
    );
  }

  function renderBranch(slot: number): ReactNode {
    const node = nodesBySlot.get(slot);
    if (!node)
      return (
        <View style={styles.column}>
          <View style={styles.unknown} />
        </View>
      );
    const generation = getSlotGeneration(slot);
    const cell = (
      <View style={styles.column}>
        <Cell node={node} />
      </View>
    );
    const content = (
      <>
        {generation < PHOTO_SIZES.length ? renderTarget(slot, cell) : cell}
        {renderParents(slot)}
      </>
    );
    // A great-grandparent and its ancestors are one touch target.
    if (generation === PHOTO_SIZES.length) return renderTarget(slot, content);
    return <View style={styles.branch}>{content}</View>;
  }

  const minHeight = 2 ** generationCount * MIN_ROW_HEIGHT;
  return <View style={[styles.chart, { minHeight }]}>{renderParents(1)}</View>;
}

const useStyles = createStyles(({ colors }) => ({
  chart: { flexGrow: 1, flexDirection: "row" },
  branch: { flex: 1, flexDirection: "row" },
  // A flex item's padding or border would change its share, and misalign the columns.
  column: { flex: 1 },
  cell: {
    position: "absolute",
    inset: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    paddingHorizontal: 1,
    borderRadius: 6,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  repeated: { borderColor: colors.highlight, backgroundColor: colors.highlightSurface },
  pending: { borderStyle: "dashed", borderColor: colors.warning },
  unknown: {
    position: "absolute",
    inset: 1,
    borderRadius: 6,
    backgroundColor: colors.surfaceMuted,
    opacity: 0.6,
  },
  name: { fontSize: 11, lineHeight: 14 },
}));
