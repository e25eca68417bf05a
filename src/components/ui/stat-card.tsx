import type { ReactNode } from "react";
import { View } from "react-native";

import type { ColorName } from "@/constants/theme";
import { createStyles } from "@/hooks/use-theme";

import { Card } from "./card";
import { Text } from "./text";

type StatCardProps = { label: string; value: string; caption?: string; color?: ColorName };

export function StatCard({ label, value, caption, color }: StatCardProps) {
  return (
    <Card accessible style={useStyles().card}>
      <Text variant="overline" color="textSecondary">
        {label}
      </Text>
      <Text variant="numericTitle" color={color}>
        {value}
      </Text>
      {caption ? (
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
      ) : null}
    </Card>
  );
}

/** Stat cards side by side, stacked at large text sizes. */
export function StatCardRow({ children }: { children: ReactNode }) {
  return <View style={useStyles().row}>{children}</View>;
}

const useStyles = createStyles(({ isLargeText }) => ({
  card: { flexGrow: 1, flexBasis: isLargeText ? "auto" : 0, gap: 2 },
  row: { flexDirection: isLargeText ? "column" : "row", gap: 10 },
}));
