import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Schemas } from "@/api/types";
import { SexIcon } from "@/components/geckos/sex-icon";
import { Icon } from "@/components/ui/icon";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { radii, spacing } from "@/constants/theme";
import { createStyles } from "@/hooks/use-theme";
import { joinLabels } from "@/utils/join-labels";
import { getShortAncestorName, isNamedRelative } from "@/utils/lineage/relatives";
import { TREE_NODE_HEIGHT, TREE_NODE_WIDTH } from "@/utils/lineage/tree-layout";
import { listSlotDetails, getSlotTitle, type TreeSlot } from "@/utils/lineage/tree-slots";

import { RelativePhoto } from "./relative-photo";

/** A node has a fixed size, so its text does not scale; the tree zooms, and has a list form. */
const FIXED_TEXT_PROPS = { allowFontScaling: false, numberOfLines: 1 };
/** Keeps the touch target at 44 points where a 320-point screen shrinks the tree. */
const NODE_HIT_SLOP = 5;

function getCaption(t: TFunction, { relative, link, occurrenceCount }: Schemas["LineageNode"]) {
  if (!link) return relative.kind === "gecko" ? relative.idCode : t("lineage.linkStates.stated");
  if (link.state === "pending") return t("common.pending");
  if (occurrenceCount > 1) return t("lineage.appears", { times: occurrenceCount });
  if (!isNamedRelative(relative)) return t("lineage.ancestorCaption");
  return t(`lineage.linkStates.${link.state}`);
}

function NodeContent({ node }: { node: Schemas["LineageNode"] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { relative } = node;
  const isNamed = isNamedRelative(relative);
  const repeatColor = node.occurrenceCount > 1 ? "highlightText" : "textSecondary";

  return (
    <>
      <RelativePhoto relative={relative} size={38} />
      <View style={styles.lines}>
        <View style={styles.nameRow}>
          <Text
            {...FIXED_TEXT_PROPS}
            variant={isNamed ? "cardTitle" : "headline"}
            style={styles.name}
          >
            {getShortAncestorName(t, relative)}
          </Text>
          {isNamed && <SexIcon sex={relative.sex} size={13} />}
        </View>
        <Text
          {...FIXED_TEXT_PROPS}
          color={node.link?.state === "pending" ? "warning" : repeatColor}
          style={styles.caption}
        >
          {getCaption(t, node)}
        </Text>
      </View>
    </>
  );
}

type TreeNodeProps = { slot: TreeSlot; onPress: ((slot: TreeSlot) => void) | undefined };

export function TreeNode({ slot, onPress }: TreeNodeProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { node, editableChild } = slot;
  const title = node ? getShortAncestorName(t, node.relative) : getSlotTitle(t, slot);
  // The label starts with the visible text, so that voice control can match it.
  const caption = node && getCaption(t, node);
  const details = listSlotDetails(t, slot).filter((detail) => detail !== caption);
  const label = joinLabels([title, caption, ...details], ", ");
  const style = [
    styles.node,
    { left: slot.x, top: slot.y },
    !node && styles.empty,
    node && node.occurrenceCount > 1 && styles.repeated,
  ];

  const content = node ? (
    <NodeContent node={node} />
  ) : (
    <>
      {editableChild && <Icon name="add" size={16} color="accent" />}
      <Text
        {...FIXED_TEXT_PROPS}
        color={editableChild ? "accent" : "textSecondary"}
        weight={editableChild ? "semibold" : "regular"}
        style={styles.emptyLabel}
      >
        {title}
      </Text>
    </>
  );

  if (!onPress) {
    return (
      <View accessible role="img" aria-label={label} style={style}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      feedback="highlight"
      hitSlop={NODE_HIT_SLOP}
      aria-label={label}
      style={style}
      onPress={() => onPress(slot)}
    >
      {content}
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  node: {
    position: "absolute",
    flexDirection: "row",
    alignItems: "center",
    gap: 7,
    width: TREE_NODE_WIDTH,
    height: TREE_NODE_HEIGHT,
    paddingLeft: 7,
    paddingRight: spacing.xs,
    borderRadius: radii.medium,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  repeated: {
    borderWidth: 2,
    paddingLeft: 6,
    borderColor: colors.highlight,
    backgroundColor: colors.highlightSurface,
  },
  empty: {
    justifyContent: "center",
    gap: spacing.xs,
    borderStyle: "dashed",
    borderColor: colors.textSecondary,
    backgroundColor: colors.background,
  },
  lines: { flex: 1 },
  nameRow: { flexDirection: "row", alignItems: "center", gap: 3 },
  name: { flexShrink: 1, fontSize: 14, lineHeight: 19 },
  caption: { fontSize: 11, lineHeight: 15 },
  emptyLabel: { fontSize: 13, lineHeight: 18 },
}));
