import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Schemas } from "@/api/types";
import { Avatar } from "@/components/ui/avatar";
import { Button, ButtonRow } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { minTouchTarget, radii, spacing } from "@/constants/theme";
import { useIsReadOnly } from "@/hooks/session/use-is-read-only";
import { createStyles } from "@/hooks/use-theme";

type Answer = { label: string; send: () => Promise<boolean> };

type RequestCardProps = {
  photos: ReactNode;
  sender: Schemas["UserSummary"];
  message: string;
  geckoName: string;
  details: string;
  approval: Answer;
  refusal: Answer;
};

export function RequestCard(props: RequestCardProps) {
  const { photos, sender, message, geckoName, details, approval, refusal } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const isReadOnly = useIsReadOnly();
  const [activeLabel, setActiveLabel] = useState<string | null>(null);

  // After a successful answer the buttons stay busy until the refreshed list drops the card.
  async function sendAnswer({ label, send }: Answer) {
    setActiveLabel(label);
    if (!(await send())) setActiveLabel(null);
  }

  const getButtonProps = (answer: Answer) => ({
    label: answer.label,
    isLoading: activeLabel === answer.label,
    isDisabled: isReadOnly || (activeLabel !== null && activeLabel !== answer.label),
    onPress: () => void sendAnswer(answer),
  });

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Pressable
          aria-label={t("lineage.requests.openProfile", { handle: sender.handle })}
          onPress={() => router.push(`/keepers/${sender.id}`)}
        >
          <Avatar user={sender} size={minTouchTarget} />
        </Pressable>
        <Text weight="medium" style={styles.text}>
          {message}
        </Text>
      </View>
      <View style={styles.subject}>
        <View style={styles.photos}>{photos}</View>
        <View accessible style={styles.text}>
          <Text variant="cardTitle">{geckoName}</Text>
          <Text variant="caption" color="textSecondary">
            {details}
          </Text>
        </View>
      </View>
      <ButtonRow>
        <Button {...getButtonProps(approval)} />
        <Button variant="secondary" {...getButtonProps(refusal)} />
      </ButtonRow>
    </Card>
  );
}

const useStyles = createStyles(({ colors, isLargeText }) => {
  const stackingRow = isLargeText ? {} : ({ flexDirection: "row", alignItems: "center" } as const);
  return {
    card: { gap: spacing.md },
    header: { alignItems: "flex-start", ...stackingRow, gap: spacing.md },
    subject: {
      ...stackingRow,
      gap: spacing.md,
      padding: spacing.sm,
      borderRadius: radii.card,
      backgroundColor: colors.background,
    },
    photos: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
    text: isLargeText ? {} : { flex: 1 },
  };
});
