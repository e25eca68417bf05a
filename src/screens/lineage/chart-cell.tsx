import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Schemas } from "@/api/types";
import { RelativePhoto } from "@/components/lineage/relative-photo";
import { Text, type TextProps } from "@/components/ui/text";
import { createStyles } from "@/hooks/use-theme";
import { getShortAncestorName } from "@/utils/lineage/relatives";
import { getSlotGeneration, getSlotRole } from "@/utils/lineage/tree-layout";

/** By generation, from the parents. Older cells have room for a name only. */
const PHOTO_SIZES = [44, 40, 32];

/** A cell has a fixed size, so its text does not scale; the list view is for large text. */
function CellText(props: TextProps) {
  const styles = useStyles();
  return (
    <Text
      align="center"
      allowFontScaling={false}
      numberOfLines={1}
      {...props}
      style={styles.text}
    />
  );
}

export function AncestorCell({ node }: { node: Schemas["LineageNode"] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { slot, relative, link, occurrenceCount } = node;
  const photoSize = PHOTO_SIZES[getSlotGeneration(slot) - 1];
  const isPending = link?.state === "pending";
  const isRepeated = occurrenceCount > 1;
  const name = getShortAncestorName(t, relative);

  return (
    <View style={styles.column}>
      <View
        style={[
          styles.cell,
          styles.known,
          isRepeated && styles.repeated,
          isPending && styles.pending,
        ]}
      >
        {photoSize === undefined ? (
          <CellText>{name}</CellText>
        ) : (
          <>
            <RelativePhoto relative={relative} size={photoSize} />
            <CellText weight="semibold">{name}</CellText>
            {isPending && <CellText color="warning">{t("common.pending")}</CellText>}
            {isRepeated && !isPending && (
              <CellText color="highlightText">{`${occurrenceCount}×`}</CellText>
            )}
          </>
        )}
      </View>
    </View>
  );
}

type EmptyCellProps = {
  slot: number;
  /** False above a private ancestor, whose parents may be known but are not shown. */
  isUnknown: boolean;
};

/** Spans an empty slot and all the slots behind it. */
export function EmptyCell({ slot, isUnknown }: EmptyCellProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasLabel = isUnknown && getSlotGeneration(slot) <= PHOTO_SIZES.length;
  return (
    <View style={styles.column}>
      <View style={[styles.cell, styles.empty]}>
        {hasLabel && (
          <CellText color="textSecondary">
            {t(`lineage.unknownParent.${getSlotRole(slot)}`)}
          </CellText>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // A margin or border on the flex item itself would change its share, and misalign the columns.
  column: { flex: 1 },
  cell: {
    position: "absolute",
    inset: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    paddingHorizontal: 1,
    borderRadius: 6,
  },
  known: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  repeated: { borderColor: colors.highlight, backgroundColor: colors.highlightSurface },
  pending: { borderStyle: "dashed", borderColor: colors.warning },
  empty: { backgroundColor: colors.surfaceMuted },
  text: { fontSize: 11, lineHeight: 14 },
}));
