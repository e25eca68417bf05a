import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { Button, type ButtonProps } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { screenPadding, spacing } from "@/constants/theme";

type BrowseSectionProps = {
  title: string;
  action?: Pick<ButtonProps, "label" | "aria-label" | "onPress">;
  children?: ReactNode;
};

export function BrowseSection({ title, action, children }: BrowseSectionProps) {
  return (
    <View style={styles.section}>
      <View style={[styles.titleRow, !children && styles.loneTitleRow]}>
        <Text role="heading" variant="cardTitle" style={styles.title}>
          {title}
        </Text>
        {action && <Button {...action} variant="plain" size="small" />}
      </View>
      {children}
    </View>
  );
}

export function CardScroller({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.cards}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.md },
  titleRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
    minHeight: 36,
    paddingHorizontal: screenPadding,
  },
  loneTitleRow: { marginBottom: -spacing.md },
  title: { flexShrink: 1 },
  cards: { gap: 10, paddingHorizontal: screenPadding, paddingTop: 2 },
});
