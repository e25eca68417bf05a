import { FlashList } from "@shopify/flash-list";
import { Stack, useIsFocused } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { GeckoNotFound } from "@/components/geckos/gecko-not-found";
import { GeckoUnsent } from "@/components/geckos/gecko-unsent";
import { LightStatusBar } from "@/components/light-status-bar";
import { LineageTab } from "@/components/lineage/lineage-tab";
import { OffspringCell } from "@/components/lineage/offspring-cell";
import { OffspringTab } from "@/components/lineage/offspring-tab";
import { QueryState } from "@/components/ui/query-state";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton";
import { radii, screenPadding, spacing } from "@/constants/theme";
import { useGecko, type DisplayedGecko } from "@/hooks/geckos/use-gecko";
import { useOffspringRows } from "@/hooks/lineage/use-offspring-rows";
import { useIsReadOnly } from "@/hooks/session/use-is-read-only";
import { useUserSession } from "@/hooks/session/use-user-session";
import { useTheme } from "@/hooks/use-theme";
import { getGrowthPoints } from "@/utils/weights/growth";

import { GeckoHeaderButtons } from "./gecko-header-buttons";
import { GeckoHero, useHeroHeight } from "./gecko-hero";
import { GeckoNotices } from "./gecko-notices";
import { GrowthSummary } from "./growth-summary";
import { InfoTab } from "./info-tab";
import { WeightRow } from "./weight-row";

const TABS = ["info", "growth", "lineage", "offspring"] as const;
const HEADER_HEIGHT = 54;

type Tab = (typeof TABS)[number];
type TabContentProps = { tab: Tab; gecko: DisplayedGecko; isOwn: boolean; canEdit: boolean };

function TabContent({ tab, gecko, isOwn, canEdit }: TabContentProps) {
  if (tab === "info") return <InfoTab gecko={gecko} isOwn={isOwn} canEdit={canEdit} />;
  if (tab === "growth") return <GrowthSummary gecko={gecko} isOwn={isOwn} canEdit={canEdit} />;
  if (gecko.isUnsent) return <GeckoUnsent />;
  return tab === "lineage" ? <LineageTab gecko={gecko} /> : <OffspringTab gecko={gecko} />;
}

function GeckoDetail({ gecko, initialTab }: { gecko: DisplayedGecko; initialTab?: string }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isOwn = gecko.ownerId === useUserSession().userId;
  const canEdit = !useIsReadOnly() && isOwn;
  const [tab, setTab] = useState<Tab>(TABS.find((name) => name === initialTab) ?? "info");
  const [isHeroCovered, setIsHeroCovered] = useState(false);
  const hasPhoto = gecko.photos.length > 0;
  const isPhotoUnderStatusBar = useIsFocused() && hasPhoto && !isHeroCovered;
  const heroHeight = useHeroHeight(hasPhoto);
  const heroScrollDistance = heroHeight - insets.top - HEADER_HEIGHT - spacing.xxl;
  const weightRows = tab === "growth" ? getGrowthPoints(gecko.weights).reverse() : [];
  const isOffspringShown = tab === "offspring" && !gecko.isUnsent;
  const offspringRows = useOffspringRows(gecko.id, { isEnabled: isOffspringShown, canEdit });

  return (
    <>
      {/* One list scrolls the whole screen, so that weights and offspring stay virtualized. */}
      <FlashList
        data={[...weightRows, ...offspringRows]}
        keyExtractor={(row) => row.id}
        getItemType={(row) => ("type" in row ? row.type : "weight")}
        renderItem={({ item, index }) =>
          "type" in item ? (
            <OffspringCell row={item} canEdit={canEdit} />
          ) : (
            <WeightRow
              entry={item}
              canEdit={canEdit}
              isFirst={index === 0}
              isLast={index === weightRows.length - 1}
            />
          )
        }
        contentInsetAdjustmentBehavior="never"
        contentContainerStyle={{ paddingBottom: insets.bottom + spacing.xl }}
        maintainVisibleContentPosition={{ disabled: true }}
        onScroll={({ nativeEvent }) =>
          setIsHeroCovered(nativeEvent.contentOffset.y > heroScrollDistance)
        }
        ListHeaderComponent={
          <>
            <GeckoHero gecko={gecko} canEdit={canEdit} />
            <View style={styles.body}>
              <GeckoNotices gecko={gecko} isOwn={isOwn} />
              <SegmentedControl
                label={t("geckos.detail.tabs.label")}
                options={TABS.map((value) => ({ value, label: t(`geckos.detail.tabs.${value}`) }))}
                value={tab}
                onChange={setTab}
              />
              <TabContent tab={tab} gecko={gecko} isOwn={isOwn} canEdit={canEdit} />
            </View>
          </>
        }
      />
      {isPhotoUnderStatusBar && <LightStatusBar />}
      <Stack.Screen
        options={{
          title: isHeroCovered ? gecko.name : "",
          headerTransparent: true,
          headerStyle: { backgroundColor: isHeroCovered ? colors.background : "transparent" },
          headerRight: () => <GeckoHeaderButtons gecko={gecko} isOwn={isOwn} canEdit={canEdit} />,
        }}
      />
    </>
  );
}

function DetailSkeleton() {
  const heroHeight = useHeroHeight(true);
  return (
    <SkeletonGroup>
      <Skeleton height={heroHeight - spacing.xxxl} radius={0} />
      <View style={styles.body}>
        <Skeleton width="45%" height={30} />
        <Skeleton width="70%" />
        <Skeleton height={40} radius={radii.card} />
        <Skeleton height={84} radius={radii.card} />
        <Skeleton height={150} radius={radii.card} />
      </View>
    </SkeletonGroup>
  );
}

export function GeckoDetailScreen({
  geckoId,
  initialTab,
}: {
  geckoId: string;
  initialTab?: string;
}) {
  const query = useGecko(geckoId);
  return (
    <>
      <Stack.Screen options={{ headerTransparent: true }} />
      <QueryState query={query} skeleton={<DetailSkeleton />} notFound={<GeckoNotFound />}>
        {(gecko) => <GeckoDetail gecko={gecko} initialTab={initialTab} />}
      </QueryState>
    </>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.md, paddingHorizontal: screenPadding, paddingVertical: spacing.md },
});
