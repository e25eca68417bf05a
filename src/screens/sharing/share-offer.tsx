import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/button";
import { ListRow } from "@/components/ui/list-row";
import { Notice } from "@/components/ui/notice";
import { ReadOnlyNotice } from "@/components/ui/read-only-notice";
import { ListSection } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { spacing } from "@/constants/theme";
import { useIsReadOnly } from "@/hooks/session/use-is-read-only";
import { useIsOnline } from "@/hooks/use-is-online";
import type { OwnGecko } from "@/state/collection/own-gecko";

import { DocumentThumbnail } from "./document-thumbnail";

type ShareOfferProps = { gecko: OwnGecko; isChanging: boolean; onTurnOn: () => void };

/** What a share link shows, before the keeper turns it on. */
export function ShareOffer({ gecko, isChanging, onTurnOn }: ShareOfferProps) {
  const { t } = useTranslation(undefined, { keyPrefix: "sharing.offer" });
  const isOnline = useIsOnline();
  const isReadOnly = useIsReadOnly();
  const isPrivate = gecko.visibility === "private";

  return (
    <>
      <View style={styles.thumbnails}>
        <DocumentThumbnail kind="certificate" photo={gecko.coverPhoto} />
        <DocumentThumbnail kind="label" photo={gecko.coverPhoto} />
      </View>
      <View style={styles.texts}>
        <Text role="heading" variant="title" align="center">
          {t("title")}
        </Text>
        <Text color="textSecondary" align="center">
          {t("message")}
        </Text>
      </View>
      <ListSection>
        <ListRow icon="eye" title={t("shownTitle")} subtitle={t("shown")} />
        <ListRow icon="eyeOff" title={t("hiddenTitle")} subtitle={t("hidden")} />
      </ListSection>
      <ReadOnlyNotice />
      {isPrivate && <Notice icon="lock" message={t("privateNotice", { name: gecko.name })} />}
      <Button
        size="large"
        icon="link"
        label={t(isPrivate ? "makePublicAndTurnOn" : "turnOn")}
        isDisabled={!isOnline || isReadOnly}
        isLoading={isChanging}
        onPress={onTurnOn}
      />
    </>
  );
}

const styles = StyleSheet.create({
  thumbnails: {
    flexDirection: "row",
    alignItems: "flex-end",
    justifyContent: "center",
    gap: spacing.md,
  },
  texts: { gap: spacing.xs },
});
