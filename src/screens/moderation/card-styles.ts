import { StyleSheet } from "react-native";

import { screenPadding, spacing } from "@/constants/theme";

export const cardStyles = StyleSheet.create({
  card: { gap: spacing.md, marginHorizontal: screenPadding, marginBottom: spacing.md },
  content: { gap: spacing.md },
  badges: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.sm },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  rowBody: { flex: 1 },
});
