import type { ReactNode } from "react";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { spacing } from "@/constants/theme";
import { createStyles } from "@/hooks/use-theme";

type QuestionCardProps = {
  title: string;
  message: string;
  isAnswered: boolean;
  children: ReactNode;
};

/** Something that the keeper must decide. It stands out until it is answered. */
export function QuestionCard({ title, message, isAnswered, children }: QuestionCardProps) {
  const styles = useStyles();
  return (
    <Card style={!isAnswered && styles.unanswered}>
      <View style={styles.heading}>
        <Icon
          name={isAnswered ? "checkCircle" : "help"}
          size={20}
          color={isAnswered ? "accent" : "highlightText"}
        />
        <View style={styles.texts}>
          <Text role="heading" variant="headline">
            {title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {message}
          </Text>
        </View>
      </View>
      {children}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  unanswered: { borderColor: colors.highlight, backgroundColor: colors.highlightSurface },
  heading: { flexDirection: "row", gap: spacing.md, marginBottom: 2 },
  texts: { flex: 1, gap: 2 },
}));
