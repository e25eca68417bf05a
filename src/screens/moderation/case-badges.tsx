import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Schemas } from "@/api/types";
import { Badge } from "@/components/ui/badge";

import { cardStyles } from "./card-styles";

export function CaseBadges({ reasonCounts, isHidden }: Schemas["ModerationCase"]) {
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
      {isHidden && <Badge tone="neutral" icon="eyeOff" label={t("moderation.hidden")} />}
    </View>
  );
}
