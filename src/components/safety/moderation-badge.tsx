import { useTranslation } from "react-i18next";
import type { StyleProp, ViewStyle } from "react-native";

import { Badge } from "@/components/ui/badge";

type ModerationBadgeProps = {
  /** The post, comment, gecko, message or current user. */
  state: { hidden: boolean; underReview: boolean };
  style?: StyleProp<ViewStyle>;
};

/** Tells an author or a moderator that other keepers cannot see the record. */
export function ModerationBadge({ state, style }: ModerationBadgeProps) {
  const { t } = useTranslation();
  if (state.underReview) {
    return <Badge tone="warning" icon="eyeOff" label={t("safety.underReview")} style={style} />;
  }
  if (!state.hidden) return null;
  return <Badge tone="danger" icon="eyeOff" label={t("safety.hidden")} style={style} />;
}
