import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { Schemas } from "@/api/types";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { screenPadding, spacing } from "@/constants/theme";
import type { ImportController } from "@/hooks/imports/use-import";
import { useErrorMessage } from "@/hooks/use-error-message";
import { useIsOnline } from "@/hooks/use-is-online";
import { createStyles } from "@/hooks/use-theme";

type PreviewFooterProps = { summary: Schemas["ImportSummary"]; controller: ImportController };

/** The Import button, and what stands in its way. */
export function PreviewFooter({ summary, controller }: PreviewFooterProps) {
  const { t } = useTranslation(undefined, { keyPrefix: "imports.footer" });
  const styles = useStyles();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.md);
  const { blocker, previewQuery, saving, save } = controller;
  const count = summary.createdCount + summary.updatedCount;

  function getObstacle() {
    if (!isOnline) return t("offline");
    if (blocker) return t(`blockers.${blocker}`);
    return count === 0 ? t("nothingToImport") : null;
  }
  const obstacle = getObstacle();

  return (
    <View style={[styles.footer, { paddingBottom }]}>
      {saving.error && !obstacle ? (
        <Notice tone="danger" title={t("saveFailed")} message={getErrorMessage(saving.error)} />
      ) : (
        <Text
          aria-live="polite"
          variant="footnote"
          color={obstacle ? "highlightText" : "textSecondary"}
          align="center"
        >
          {obstacle ?? t("ready")}
        </Text>
      )}
      <Button
        size="large"
        label={count > 0 ? t("importGeckos", { count }) : t("import")}
        isDisabled={obstacle !== null}
        isLoading={previewQuery.isFetching}
        onPress={save}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: screenPadding,
    paddingTop: 10,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
}));
