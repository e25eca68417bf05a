import { useTranslation } from "react-i18next";

import type { Schemas } from "@/api/types";
import { Button, ButtonRow } from "@/components/ui/button";

export type DecisionType = Schemas["ModerationAction"]["type"];

type DecisionButtonsProps = {
  /** Names the case for a screen reader. */
  subject: string;
  isDismissing?: boolean;
  onSelect: (type: DecisionType) => void;
};

export function DecisionButtons({ subject, isDismissing, onSelect }: DecisionButtonsProps) {
  const { t } = useTranslation();
  const getButtonProps = (type: DecisionType) => ({
    label: t(`moderation.actions.${type}`),
    "aria-label": `${t(`moderation.actions.${type}`)}: ${subject}`,
    onPress: () => onSelect(type),
  });

  return (
    <ButtonRow>
      <Button {...getButtonProps("dismiss")} variant="secondary" isLoading={isDismissing} />
      <Button {...getButtonProps("hide")} />
      <Button {...getButtonProps("suspend")} variant="danger" />
    </ButtonRow>
  );
}
