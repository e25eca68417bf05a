import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import type { ColorName } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";

export function Spinner({ color = "textSecondary" }: { color?: ColorName }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return <ActivityIndicator aria-label={t("common.loading")} color={colors[color]} />;
}
