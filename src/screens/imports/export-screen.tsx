import { router } from "expo-router";
import { Stack } from "expo-router/stack";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { ListRow } from "@/components/ui/list-row";
import { Notice } from "@/components/ui/notice";
import { ScrollScreen } from "@/components/ui/screen";
import { ListSection } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { useOwnGeckos } from "@/hooks/geckos/use-own-geckos";
import { useExport, type ExportFormat } from "@/hooks/imports/use-export";
import { usePendingOperations } from "@/hooks/offline-queue/use-queue-items";
import { useIsOnline } from "@/hooks/use-is-online";

import { SheetIllustration } from "./sheet-illustration";

const FORMATS = [
  { value: "csv", icon: "table" },
  { value: "zip", icon: "gallery" },
] as const;

function ExportForm() {
  const { t } = useTranslation(undefined, { keyPrefix: "exports" });
  const [format, setFormat] = useState<ExportFormat>("csv");
  const download = useExport();
  const isOnline = useIsOnline();
  const unsentItems = usePendingOperations(
    "createGecko",
    "updateGecko",
    "deleteGecko",
    "createWeight",
    "updateWeight",
    "deleteWeight",
  );

  return (
    <>
      <SheetIllustration />
      <Text role="heading" variant="title" align="center">
        {t("heading")}
      </Text>
      <ListSection footer={t("notesHint")}>
        {FORMATS.map(({ value, icon }) => (
          <ListRow
            key={value}
            icon={icon}
            title={t(`formats.${value}.title`)}
            subtitle={t(`formats.${value}.hint`)}
            isSelected={format === value}
            isDisabled={download.isPending}
            onPress={() => setFormat(value)}
          />
        ))}
      </ListSection>
      {!isOnline && <Notice tone="warning" icon="offline" message={t("offline")} />}
      {isOnline && unsentItems.length > 0 && <Notice tone="warning" message={t("unsentChanges")} />}
      {isOnline && download.isError && <Notice tone="danger" message={t("failed")} />}
      <Button
        size="large"
        icon="share"
        label={t(download.isPending ? "preparing" : `formats.${format}.action`)}
        isDisabled={!isOnline}
        isLoading={download.isPending}
        onPress={() => download.mutate(format)}
      />
    </>
  );
}

export function ExportScreen() {
  const { t } = useTranslation(undefined, { keyPrefix: "exports" });
  const { geckos, isPending, error } = useOwnGeckos();
  const isEmpty = geckos.length === 0 && !isPending && !error;

  return (
    <ScrollScreen>
      <Stack.Screen options={{ title: t("title") }} />
      {isEmpty ? (
        <EmptyState
          title={t("emptyTitle")}
          message={t("emptyMessage")}
          action={{ label: t("viewGeckos"), onPress: () => router.dismissTo("/geckos") }}
        />
      ) : (
        <ExportForm />
      )}
    </ScrollScreen>
  );
}
