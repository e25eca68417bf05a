import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { FieldError } from "@/components/ui/field-error";
import { Text } from "@/components/ui/text";
import { spacing } from "@/constants/theme";
import { useGeckoDocument, type DocumentKind } from "@/hooks/sharing/use-gecko-document";
import { useErrorMessage } from "@/hooks/use-error-message";
import { useIsOnline } from "@/hooks/use-is-online";
import { createStyles } from "@/hooks/use-theme";
import type { OwnGecko } from "@/state/collection/own-gecko";

import { DocumentThumbnail } from "./document-thumbnail";

export function DocumentCard({ gecko, kind }: { gecko: OwnGecko; kind: DocumentKind }) {
  const { t } = useTranslation(undefined, { keyPrefix: "sharing.documents" });
  const styles = useStyles();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const { mutate, isPending, variables: lastAction, error } = useGeckoDocument(gecko, kind);
  const title = t(`${kind}.title`);

  return (
    <Card>
      <View style={styles.row}>
        <DocumentThumbnail kind={kind} photo={gecko.coverPhoto} />
        <View style={styles.body}>
          <Text role="heading" variant="cardTitle">
            {title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t(`${kind}.hint`)}
          </Text>
          <View style={styles.actions}>
            {(["print", "share"] as const).map((action) => (
              <Button
                key={action}
                size="small"
                variant="tonal"
                icon={action}
                style={styles.action}
                label={t(action)}
                aria-label={t(`${action}Label`, { title })}
                isDisabled={!isOnline || (isPending && lastAction !== action)}
                isLoading={isPending && lastAction === action}
                onPress={() => mutate(action)}
              />
            ))}
          </View>
        </View>
      </View>
      <FieldError message={error && getErrorMessage(error)} />
    </Card>
  );
}

const useStyles = createStyles(({ isLargeText }) => ({
  row: isLargeText ? { gap: spacing.md } : { flexDirection: "row", alignItems: "center", gap: 14 },
  body: { flex: isLargeText ? undefined : 1, gap: 2 },
  action: { paddingHorizontal: 10 },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm, marginTop: spacing.sm },
}));
