import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text, type TextProps } from "@/components/ui/text";
import { spacing } from "@/constants/theme";

type DetailLineProps = Pick<TextProps, "variant" | "weight"> & { parts: ReactNode[] };

/** Joins parts with dots and wraps between them, so that an ID code never breaks at a hyphen. */
export function DetailLine({ parts, ...props }: DetailLineProps) {
  const shownParts = parts.filter(Boolean);
  return (
    <View style={styles.line}>
      {shownParts.map((part, index) => (
        <Text key={index} {...props} color="textSecondary" style={styles.part}>
          {part}
          {index < shownParts.length - 1 && "\u00a0·"}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: spacing.xs },
  part: { flexShrink: 1 },
});
