import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Schemas } from "@/api/types";
import { Badge } from "@/components/ui/badge";
import { Button, ButtonRow } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { useCreateDecision } from "@/hooks/moderation/use-moderation-actions";
import { useFormatters } from "@/hooks/use-formatters";
import { formatCaseSummary, formatSubject } from "@/utils/moderation-labels";

import { cardStyles } from "./card-styles";
import { EvidenceSummary } from "./evidence-summary";

type ModerationCase = Schemas["ModerationCase"];

export type CaseSheet = "review" | "hide" | "suspend";

type CaseCardProps = {
  moderationCase: ModerationCase;
  onOpenSheet: (sheet: CaseSheet, moderationCase: ModerationCase) => void;
};

function CaseBadges({ reasonCounts, isHidden }: ModerationCase) {
  const { t } = useTranslation();
  return (
    <View style={cardStyles.badges}>
      {reasonCounts.map(({ reason, count }) => (
        <Badge
          key={reason}
          tone={reason === "animalWelfare" || reason === "abuse" ? "danger" : "warning"}
          label={`${t(`safety.reasons.${reason}`)} ${count}`}
        />
      ))}
      {isHidden && (
        <Badge
          tone="neutral"
          icon="eyeOff"
          label={t("moderation.hidden")}
          style={cardStyles.trailing}
        />
      )}
    </View>
  );
}

export function CaseCard({ moderationCase, onOpenSheet }: CaseCardProps) {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const decision = useCreateDecision();
  const { targetType, targetId, author, evidence, details, createdAt } = moderationCase;
  const subject = formatSubject(moderationCase, author.handle, t);
  // The list recycles this component for other cases while a request is in flight.
  const isDismissing = decision.isPending && decision.variables.targetId === targetId;

  const getButtonProps = (type: Schemas["ModerationAction"]["type"]) => ({
    label: t(`moderation.actions.${type}`),
    "aria-label": `${t(`moderation.actions.${type}`)}: ${subject}`,
  });

  return (
    <Card style={cardStyles.card}>
      <Pressable
        feedback="subtle"
        accessibilityHint={t("moderation.reviewHint")}
        style={cardStyles.content}
        onPress={() => onOpenSheet("review", moderationCase)}
      >
        <CaseBadges {...moderationCase} />
        <EvidenceSummary subject={subject} evidence={evidence} />
        <Text variant="caption" color="textSecondary" numberOfLines={3}>
          {formatCaseSummary(moderationCase, formatRelativeTime(createdAt), t)}
          {details[0] && ` · “${details[0]}”`}
        </Text>
      </Pressable>
      <ButtonRow>
        <Button
          {...getButtonProps("dismiss")}
          variant="secondary"
          isLoading={isDismissing}
          onPress={() => decision.mutate({ type: "dismiss", targetType, targetId })}
        />
        <Button {...getButtonProps("hide")} onPress={() => onOpenSheet("hide", moderationCase)} />
        <Button
          {...getButtonProps("suspend")}
          variant="danger"
          onPress={() => onOpenSheet("suspend", moderationCase)}
        />
      </ButtonRow>
    </Card>
  );
}
