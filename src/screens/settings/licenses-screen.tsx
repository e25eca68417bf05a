import { FlashList } from "@shopify/flash-list";
import { Stack } from "expo-router/stack";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import licenses from "@/assets/licenses/licenses.json";
import { BottomSheet } from "@/components/ui/bottom-sheet";
import { Button } from "@/components/ui/button";
import { CardRow } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { screenPadding, spacing } from "@/constants/theme";
import { useScrollBottomPadding } from "@/hooks/use-scroll-bottom-padding";

type Project = (typeof licenses.projects)[number];

export function LicensesScreen() {
  const { t } = useTranslation();
  const paddingBottom = useScrollBottomPadding();
  // The project outlives `isSheetOpen`, so its text stays during the sheet's exit animation.
  const [project, setProject] = useState<Project>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);

  return (
    <>
      <FlashList
        contentInsetAdjustmentBehavior="automatic"
        contentContainerStyle={{ paddingBottom }}
        data={licenses.projects}
        keyExtractor={({ name }) => name}
        ListHeaderComponent={
          <Text variant="caption" color="textSecondary" style={styles.hint}>
            {t("settings.licenses.hint")}
          </Text>
        }
        renderItem={({ item, index }) => (
          <CardRow isFirst={index === 0} isLast={index === licenses.projects.length - 1}>
            <ListRow
              title={item.name}
              subtitle={item.license}
              onPress={() => {
                setProject(item);
                setIsSheetOpen(true);
              }}
            />
          </CardRow>
        )}
      />
      <BottomSheet
        title={project?.name}
        isOpen={isSheetOpen}
        onClose={closeSheet}
        footer={<Button variant="secondary" label={t("common.close")} onPress={closeSheet} />}
      >
        <Text selectable variant="caption">
          {project?.paragraphIndexes.map((index) => licenses.paragraphs[index]).join("\n\n")}
        </Text>
      </BottomSheet>
      <Stack.Screen options={{ title: t("settings.licenses.title") }} />
    </>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: screenPadding + spacing.xs, paddingVertical: spacing.sm },
});
