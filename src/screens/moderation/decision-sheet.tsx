import { useTranslation } from "react-i18next";

import type { Schemas } from "@/api/types";
import { ReasonFields } from "@/components/safety/reason-fields";
import { BottomSheet } from "@/components/ui/bottom-sheet";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { useCreateDecision } from "@/hooks/moderation/use-moderation-actions";
import { useReasonForm, type ReasonFormResult } from "@/hooks/safety/use-reason-form";

type DecisionSheetProps = {
  type: "hide" | "suspend";
  moderationCase: Schemas["ModerationCase"];
  isOpen: boolean;
  onClose: () => void;
};

export function DecisionSheet({ type, moderationCase, isOpen, onClose }: DecisionSheetProps) {
  const { t } = useTranslation();
  const { targetType, targetId, author, reasonCounts } = moderationCase;
  const form = useReasonForm(reasonCounts[0]?.reason);
  const decision = useCreateDecision();

  function sendDecision({ reason, text }: ReasonFormResult) {
    decision.mutate({ type, targetType, targetId, reason, note: text }, { onSuccess: onClose });
  }

  return (
    <BottomSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t(`moderation.decision.${type}Title`, { handle: author.handle })}
      footer={
        <Button
          size="large"
          variant={type === "suspend" ? "danger" : "primary"}
          label={t(`moderation.actions.${type}`)}
          isLoading={decision.isPending}
          onPress={() => form.submitReason(sendDecision)}
        />
      }
    >
      <Text color="textSecondary">
        {t(`moderation.decision.${type}Message`, { handle: author.handle })}
      </Text>
      <ReasonFields
        form={form}
        reasonLabel={t("moderation.decision.reasonLabel")}
        textLabel={t("moderation.decision.noteLabel")}
      />
    </BottomSheet>
  );
}
