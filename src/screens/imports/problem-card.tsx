import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { LIMITS } from "@/api/limits";
import type { Schemas } from "@/api/types";
import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { spacing } from "@/constants/theme";
import { getColumnName } from "@/utils/imports/columns";

type ProblemCardProps = { problem: Schemas["ImportProblem"]; columns: Schemas["ImportColumn"][] };

export function ProblemCard({ problem, columns }: ProblemCardProps) {
  const { t } = useTranslation();
  const { rowNumber, columnIndex, code, severity, text, detail } = problem;
  const column = columns.find(({ index }) => index === columnIndex);
  const columnName = column && getColumnName(column, t);

  return (
    <Card accessible>
      <View style={styles.heading}>
        <Badge
          tone={severity === "error" ? "danger" : "neutral"}
          icon={severity === "error" ? "warning" : "info"}
          label={t(`imports.severities.${severity}`)}
        />
        <Text variant="label" weight="semibold" style={styles.position}>
          {[t("imports.row", { row: rowNumber }), columnName].filter(Boolean).join(" · ")}
        </Text>
      </View>
      <Text>{t(`imports.problems.${code}`, { ...LIMITS, text, detail: detail ?? "" })}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.sm },
  position: { flexShrink: 1 },
});
