import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SectionTitle } from "@/components/ui/section";
import { SkeletonRows } from "@/components/ui/skeleton";
import { screenPadding, spacing } from "@/constants/theme";
import { useSuggestedKeepers } from "@/hooks/keepers/use-suggested-keepers";

import { DiscoveredKeeperRow } from "./discovered-keeper-row";

/** Supplements an empty state, so it renders nothing when there is nobody to suggest. */
export function SuggestedKeepers() {
  const { t } = useTranslation();
  const { data, isLoading } = useSuggestedKeepers();
  const keepers = data?.items ?? [];
  if (!isLoading && keepers.length === 0) return null;

  return (
    <View style={styles.section}>
      <SectionTitle style={styles.title}>{t("keepers.suggestionsTitle")}</SectionTitle>
      {isLoading && <SkeletonRows count={3} />}
      {keepers.map((keeper) => (
        <DiscoveredKeeperRow key={keeper.id} keeper={keeper} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { alignSelf: "stretch" },
  title: { paddingHorizontal: screenPadding, paddingBottom: spacing.xs },
});
