import { Stack } from "expo-router/stack";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Notice } from "@/components/ui/notice";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { screenPadding, spacing } from "@/constants/theme";
import { useModerationQueue } from "@/hooks/moderation/use-moderation-lists";
import { useIsOnline } from "@/hooks/use-is-online";

import { OpenCaseList, ResolvedList } from "./moderation-lists";

export function ModerationScreen() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [tab, setTab] = useState<"open" | "resolved">("open");
  const count = useModerationQueue().firstPage?.openCount;
  const openLabel = count ? t("moderation.openWithCount", { count }) : t("moderation.open");

  return (
    <View style={styles.screen}>
      <Stack.Screen options={{ title: t("moderation.title") }} />
      {!isOnline && (
        <Notice
          tone="warning"
          icon="offline"
          message={t("moderation.offline")}
          style={styles.notice}
        />
      )}
      <SegmentedControl
        label={t("moderation.title")}
        options={[
          { value: "open", label: openLabel },
          { value: "resolved", label: t("moderation.resolved") },
        ]}
        value={tab}
        onChange={setTab}
        style={styles.tabs}
      />
      {tab === "open" ? <OpenCaseList /> : <ResolvedList />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  notice: { marginHorizontal: screenPadding, marginBottom: spacing.sm },
  tabs: { marginHorizontal: screenPadding, marginTop: spacing.xs, marginBottom: spacing.md },
});
