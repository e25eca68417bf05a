import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Schemas } from "@/api/types";
import { GeckoUnsent } from "@/components/geckos/gecko-unsent";
import { Card, Divider } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { QueryState } from "@/components/ui/query-state";
import { ListSection } from "@/components/ui/section";
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton";
import { radii, spacing } from "@/constants/theme";
import { useLineage } from "@/hooks/lineage/use-lineage-queries";
import { useLinkActions } from "@/hooks/lineage/use-link-actions";
import { useUserSession } from "@/hooks/session/use-user-session";
import { useTheme } from "@/hooks/use-theme";
import { isInKeepersCare } from "@/utils/geckos/collection-filter";
import { getSlotGeneration, NEAR_GENERATION_COUNT } from "@/utils/lineage/tree-layout";
import { getSlotTitle, type Tree, type TreeSlot } from "@/utils/lineage/tree-slots";

import { LineageSummary } from "./lineage-summary";
import { SlotRow } from "./slot-row";
import { TreeDiagram } from "./tree-diagram";
import { useTree } from "./use-tree";

type SlotsProps = { tree: Tree; onSlotPress: (slot: TreeSlot) => void };

/** The diagram, shrunk to the card's width. */
function TreePreview({ tree, onSlotPress }: SlotsProps) {
  const [availableWidth, setAvailableWidth] = useState(tree.width);
  const scale = Math.min(1, availableWidth / tree.width);

  return (
    <View
      style={[styles.preview, { height: tree.height * scale }]}
      onLayout={({ nativeEvent }) => setAvailableWidth(nativeEvent.layout.width || tree.width)}
    >
      <View style={{ transform: [{ scale }] }}>
        <TreeDiagram tree={tree} onSlotPress={onSlotPress} />
      </View>
    </View>
  );
}

function ParentRows({ tree, onSlotPress }: SlotsProps) {
  const { t } = useTranslation();
  const { removeLink } = useLinkActions();
  const parentSlots = tree.slots.filter(({ slot }) => getSlotGeneration(slot) === 1);

  return (
    <ListSection title={t("lineage.generations.parents")}>
      {parentSlots.flatMap((slot) => {
        const link = slot.node?.link;
        const name = getSlotTitle(t, slot);
        return [
          <SlotRow key={slot.role} slot={slot} onPress={onSlotPress} />,
          link?.state === "pending" && slot.editableChild && (
            <ListRow
              key={link.id}
              isDestructive
              title={t("lineage.cancelRequestFor", { name })}
              onPress={() => void removeLink(link, name)}
            />
          ),
        ];
      })}
    </ListSection>
  );
}

type TabGecko = Pick<Schemas["Gecko"], "id" | "sex" | "status" | "ownerId">;

function PairingRows({ gecko }: { gecko: TabGecko }) {
  const { t } = useTranslation();
  const isOwn = useUserSession().userId === gecko.ownerId;
  if (gecko.sex === "unsexed") return null;
  return (
    <ListSection>
      <ListRow
        icon="pairing"
        title={t("pairing.title")}
        onPress={() => router.push({ pathname: "/pairing", params: { geckoId: gecko.id } })}
      />
      {isOwn && isInKeepersCare(gecko) && (
        <ListRow
          icon="sparkles"
          title={t("pairing.matches.title")}
          onPress={() => router.push(`/geckos/${gecko.id}/matches`)}
        />
      )}
    </ListSection>
  );
}

function LineageContent({ gecko, lineage }: { gecko: TabGecko; lineage: Schemas["Lineage"] }) {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const { tree, handleSlotPress, parentPicker } = useTree(lineage, NEAR_GENERATION_COUNT);

  return (
    <View style={styles.tab}>
      {lineage.knownSlotCount > 0 && <LineageSummary lineage={lineage} />}
      <Card isPadded={false}>
        {!isLargeText && (
          <>
            <TreePreview tree={tree} onSlotPress={handleSlotPress} />
            <Divider />
          </>
        )}
        <ListRow
          icon="lineage"
          title={t("lineage.openTree")}
          onPress={() => router.push(`/geckos/${gecko.id}/lineage`)}
        />
      </Card>
      {(isLargeText || lineage.nodes.length > 1) && (
        <ParentRows tree={tree} onSlotPress={handleSlotPress} />
      )}
      <PairingRows gecko={gecko} />
      {parentPicker}
    </View>
  );
}

export function LineageTab({ gecko }: { gecko: TabGecko }) {
  const skeleton = (
    <SkeletonGroup style={styles.tab}>
      <Skeleton height={100} radius={radii.card} />
      <Skeleton height={300} radius={radii.card} />
    </SkeletonGroup>
  );
  return (
    <QueryState query={useLineage(gecko.id)} skeleton={skeleton} notFound={<GeckoUnsent />}>
      {(lineage) => <LineageContent gecko={gecko} lineage={lineage} />}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  tab: { gap: spacing.md },
  preview: { alignItems: "center", justifyContent: "center", margin: spacing.md },
});
