import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Schemas } from "@/api/types";
import { Avatar } from "@/components/ui/avatar";
import { Badge } from "@/components/ui/badge";
import { Button, ButtonRow } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { minTouchTarget, spacing } from "@/constants/theme";
import { useIsReadOnly } from "@/hooks/session/use-is-read-only";

type Answer = { label: string; send: () => Promise<boolean> };

type RequestCardProps = {
  kindLabel: string;
  photos: ReactNode;
  sender: Schemas["UserSummary"];
  message: string;
  details: string;
  approval: Answer;
  refusal: Answer;
};

export function RequestCard(props: RequestCardProps) {
  const { kindLabel, photos, sender, message, details, approval, refusal } = props;
  const { t } = useTranslation();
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
        <View style={styles.photos}>{photos}</View>
        <Badge label={kindLabel} />
      </View>
      <View style={styles.body}>
        <Pressable
          aria-label={t("lineage.requests.openProfile", { handle: sender.handle })}
          style={styles.sender}
          onPress={() => router.push(`/keepers/${sender.id}`)}
        >
          <Avatar user={sender} size={36} />
        </Pressable>
        <View style={styles.lines}>
          <Text weight="medium">{message}</Text>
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

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm,
  },
  photos: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  body: { flexDirection: "row", gap: spacing.xs },
  sender: { width: minTouchTarget, height: minTouchTarget, justifyContent: "center" },
  lines: { flex: 1, gap: 2 },
});
