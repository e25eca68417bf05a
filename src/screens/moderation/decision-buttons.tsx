import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Schemas } from "@/api/types";
import { Button } from "@/components/ui/button";
import { spacing } from "@/constants/theme";
import { createStyles } from "@/hooks/use-theme";

export type DecisionType = Schemas["ModerationAction"]["type"];

type DecisionButtonsProps = {
  /** Names the case for a screen reader. */
  subject: string;
  isDismissing?: boolean;
  onSelect: (type: DecisionType) => void;
};

export function DecisionButtons({ subject, isDismissing, onSelect }: DecisionButtonsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const getButtonProps = (type: DecisionType) => ({
    label: t(`moderation.actions.${type}`),
    "aria-label": `${t(`moderation.actions.${type}`)}: ${subject}`,
    style: styles.button,
    onPress: () => onSelect(type),
  });

  return (
    <View style={styles.row}>
      <Button {...getButtonProps("dismiss")} variant="secondary" isLoading={isDismissing} />
      <Button {...getButtonProps("hide")} />
      <Button {...getButtonProps("suspend")} variant="danger" />
    </View>
  );
}

// At width 320, `ButtonRow` would wrap Suspend onto its own line and make it the largest button.
const useStyles = createStyles(({ isLargeText }) => ({
  row: { flexDirection: isLargeText ? "column" : "row", gap: spacing.sm },
  button: isLargeText ? {} : { flex: 1, paddingHorizontal: spacing.xs },
}));
