import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { LIMITS } from "@/api/limits";
import { Button } from "@/components/ui/button";
import { ListRow } from "@/components/ui/list-row";
import { Notice } from "@/components/ui/notice";
import { ReadOnlyNotice } from "@/components/ui/read-only-notice";
import { ScrollScreen } from "@/components/ui/screen";
import { ListSection } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { spacing } from "@/constants/theme";
import { useIsReadOnly } from "@/hooks/session/use-is-read-only";
import { useIsOnline } from "@/hooks/use-is-online";

import { SheetIllustration } from "./sheet-illustration";

type ImportIntroProps = { onPickFile: () => void; hasPickFailed: boolean };

export function ImportIntro({ onPickFile, hasPickFailed }: ImportIntroProps) {
  const { t } = useTranslation(undefined, { keyPrefix: "imports.intro" });
  const isOnline = useIsOnline();
  const isReadOnly = useIsReadOnly();

  return (
    <ScrollScreen>
      <SheetIllustration />
      <View style={styles.group}>
        <Text role="heading" variant="title" align="center">
          {t("title")}
        </Text>
        <Text color="textSecondary" align="center">
          {t("message")}
        </Text>
      </View>
      <ReadOnlyNotice />
      {!isOnline && <Notice tone="warning" icon="offline" message={t("offline")} />}
      {hasPickFailed && <Notice tone="danger" message={t("pickFailed")} />}
      <View style={styles.group}>
        <Button
          size="large"
          icon="document"
          label={t("chooseFile")}
          isDisabled={!isOnline || isReadOnly}
          onPress={onPickFile}
        />
        <Text variant="caption" color="textSecondary" align="center">
          {t("limits", { maxRowCount: LIMITS.importMaxRowCount })}
        </Text>
      </View>
      <ListSection>
        <ListRow icon="table" title={t("columnsTitle")} subtitle={t("columnsHint")} />
        <ListRow icon="lineage" title={t("parentsTitle")} subtitle={t("parentsHint")} />
        <ListRow icon="retry" title={t("againTitle")} subtitle={t("againHint")} />
      </ListSection>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ group: { gap: spacing.sm } });
