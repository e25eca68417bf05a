import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Schemas } from "@/api/types";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { useFormatters } from "@/hooks/use-formatters";
import { formatCaseSummary, formatSubject } from "@/utils/moderation-labels";

import { cardStyles } from "./card-styles";
import { CaseBadges } from "./case-badges";
import { DecisionButtons, type DecisionType } from "./decision-buttons";
import { EvidenceSummary } from "./evidence-summary";

type ModerationCase = Schemas["ModerationCase"];

type CaseCardProps = {
  moderationCase: ModerationCase;
  isDismissing: boolean;
  onReview: (moderationCase: ModerationCase) => void;
  onDecide: (type: DecisionType, moderationCase: ModerationCase) => void;
};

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
        <View style={cardStyles.row}>
          <View style={cardStyles.rowBody}>
            <CaseBadges {...moderationCase} />
          </View>
          <Icon name="chevronRight" size={18} color="textSecondary" />
        </View>
        <EvidenceSummary subject={subject} evidence={evidence} />
        <View>
          <Text variant="caption" color="textSecondary">
            {formatCaseSummary(moderationCase, formatRelativeTime(createdAt), t)}
          </Text>
          {details.length > 0 && (
            <Text variant="caption" color="textSecondary" numberOfLines={2}>
              “{details[0]}”
            </Text>
          )}
        </View>
      </Pressable>
      <DecisionButtons
        subject={subject}
        isDismissing={isDismissing}
        onSelect={(type) => onDecide(type, moderationCase)}
      />
    </Card>
  );
}
