import { StyleSheet, View } from "react-native";

import { Text, type TextProps } from "@/components/ui/text";
import { spacing } from "@/constants/theme";

type DetailPart = Pick<TextProps, "variant" | "weight"> & { text: string | undefined };

/** Joins parts with dots and wraps between them, so that an ID code never breaks at a hyphen. */
export function DetailLine({ parts }: { parts: DetailPart[] }) {
  const shownParts = parts.filter(({ text }) => text);
  return (
    <View style={styles.line}>
      {shownParts.map(({ text, ...props }, index) => (
        <Text key={index} {...props} color="textSecondary" style={styles.part}>
          {index < shownParts.length - 1 ? `${text}\u00a0·` : text}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: spacing.xs },
  part: { flexShrink: 1 },
});
