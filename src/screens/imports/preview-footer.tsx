import { useTranslation } from "react-i18next";

import type { Schemas } from "@/api/types";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { ScreenFooter } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import type { ImportController } from "@/hooks/imports/use-import";
import { useErrorMessage } from "@/hooks/use-error-message";
import { useIsOnline } from "@/hooks/use-is-online";

type PreviewFooterProps = { summary: Schemas["ImportSummary"]; controller: ImportController };

/** The Import button, and what stands in its way. */
export function PreviewFooter({ summary, controller }: PreviewFooterProps) {
  const { t } = useTranslation(undefined, { keyPrefix: "imports.footer" });
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const { blocker, previewQuery, saving, save } = controller;
  const count = summary.createdCount + summary.updatedCount;

  function getObstacle() {
    if (!isOnline) return t("offline");
    if (blocker) return t(`blockers.${blocker}`);
    return count === 0 ? t("nothingToImport") : null;
  }
  const obstacle = getObstacle();

  return (
    <ScreenFooter>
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
    </ScreenFooter>
  );
}
