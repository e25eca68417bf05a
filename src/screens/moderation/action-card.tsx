import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Schemas } from "@/api/types";
import { Badge } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { useUndoDecision } from "@/hooks/moderation/use-moderation-actions";
import { useFormatters } from "@/hooks/use-formatters";
import { formatHandle, formatSubject } from "@/utils/moderation-labels";

import { cardStyles } from "./card-styles";
import { EvidenceSummary } from "./evidence-summary";

const outcomeTones = { dismiss: "accent", hide: "warning", suspend: "danger" } as const;

export function ActionCard({ action }: { action: Schemas["ModerationAction"] }) {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const undo = useUndoDecision();
  const { id, type, reason, note, undoneAt } = action;
  const subject = formatSubject(action, action.authorHandle, t);

  const historyLines = [
    t("moderation.decidedBy", {
      moderator: formatHandle(action.moderatorHandle, t),
      age: formatRelativeTime(action.createdAt),
    }),
    undoneAt &&
      t("moderation.undoneBy", {
        moderator: formatHandle(action.undoneByHandle, t),
        age: formatRelativeTime(undoneAt),
      }),
  ];

  return (
    <Card style={cardStyles.card}>
      <View style={cardStyles.badges}>
        <Badge
          tone={undoneAt ? "neutral" : outcomeTones[type]}
          label={t(`moderation.outcomes.${type}`)}
        />
        {reason && <Badge tone="neutral" label={t(`safety.reasons.${reason}`)} />}
        {undoneAt && <Badge tone="neutral" icon="undo" label={t("moderation.undone")} />}
      </View>
      <EvidenceSummary subject={subject} evidence={action.evidence} />
      {note ? <Text variant="caption">{t("activity.note", { note })}</Text> : null}
      <View style={cardStyles.row}>
        <Text variant="caption" color="textSecondary" style={cardStyles.rowBody}>
          {historyLines.filter(Boolean).join("\n")}
        </Text>
        {!undoneAt && (
          <Button
            size="small"
            variant="secondary"
            icon="undo"
            label={t("common.undo")}
            aria-label={t("moderation.undoAction", { subject })}
            isLoading={undo.isPending && undo.variables === id}
            onPress={() => undo.mutate(id)}
          />
        )}
      </View>
    </Card>
  );
}
