import { openURL } from "expo-linking";
import { useTranslation } from "react-i18next";

import { PrivateAncestorsNotice } from "@/components/lineage/private-ancestors-notice";
import { Button, ButtonRow } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { useCopyText } from "@/hooks/use-copy-text";
import { useIsOnline } from "@/hooks/use-is-online";
import { useShareSheet } from "@/hooks/use-share-sheet";
import type { OwnGecko } from "@/state/collection/own-gecko";

import { DocumentCard } from "./document-card";

type ActiveLinkProps = { gecko: OwnGecko; url: string; isChanging: boolean; onTurnOff: () => void };

export function ActiveLink({ gecko, url, isChanging, onTurnOff }: ActiveLinkProps) {
  const { t } = useTranslation(undefined, { keyPrefix: "sharing" });
  const shareLink = useShareSheet();
  const copyText = useCopyText();
  const isOnline = useIsOnline();

  return (
    <>
      <PrivateAncestorsNotice geckoId={gecko.id} />
      <Section title={t("link.title")} footer={t("link.hint")}>
        <Card>
          <Text selectable variant="caption" color="textSecondary" numberOfLines={1}>
            {url}
          </Text>
          <Button
            icon="share"
            label={t("link.share")}
            onPress={() => shareLink({ url, title: gecko.name })}
          />
          <ButtonRow>
            <Button
              variant="secondary"
              icon="copy"
              label={t("link.copy")}
              onPress={() => copyText(url)}
            />
            <Button
              variant="secondary"
              icon="externalLink"
              label={t("link.open")}
              onPress={() => openURL(url)}
            />
          </ButtonRow>
        </Card>
      </Section>
      <Section title={t("documents.title")}>
        <DocumentCard gecko={gecko} kind="certificate" />
        <DocumentCard gecko={gecko} kind="label" />
      </Section>
      <Button
        variant="danger"
        label={t("turnOff.action")}
        isDisabled={!isOnline}
        isLoading={isChanging}
        onPress={onTurnOff}
      />
    </>
  );
}
