import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Schemas } from "@/api/types";
import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { useFormatters } from "@/hooks/use-formatters";
import { joinLabels } from "@/utils/join-labels";
import { formatCaseSummary, formatSubject } from "@/utils/moderation-labels";

import { cardStyles } from "./card-styles";
import { DecisionButtons, type DecisionType } from "./decision-buttons";
import { EvidenceSummary } from "./evidence-summary";

type ModerationCase = Schemas["ModerationCase"];

type CaseCardProps = {
  moderationCase: ModerationCase;
  isDismissing: boolean;
  onReview: (moderationCase: ModerationCase) => void;
  onDecide: (type: DecisionType, moderationCase: ModerationCase) => void;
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

export function CaseCard({ moderationCase, isDismissing, onReview, onDecide }: CaseCardProps) {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const { author, evidence, details, createdAt } = moderationCase;
  const subject = formatSubject(moderationCase, author.handle, t);

  return (
    <Card style={cardStyles.card}>
      <Pressable
        feedback="subtle"
        accessibilityHint={t("moderation.reviewHint")}
        style={cardStyles.content}
        onPress={() => onReview(moderationCase)}
      >
        <CaseBadges {...moderationCase} />
        <EvidenceSummary subject={subject} evidence={evidence} />
        <Text variant="caption" color="textSecondary" numberOfLines={3}>
          {joinLabels([
            formatCaseSummary(moderationCase, formatRelativeTime(createdAt), t),
            details[0] && `“${details[0]}”`,
          ])}
        </Text>
      </Pressable>
      <DecisionButtons
        subject={subject}
        isDismissing={isDismissing}
        onSelect={(type) => onDecide(type, moderationCase)}
      />
    </Card>
  );
}
