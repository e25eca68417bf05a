import { StyleSheet, View } from "react-native";

import { ProgressBar } from "@/components/ui/progress-bar";
import { ScrollScreen } from "@/components/ui/screen";
import { Spinner } from "@/components/ui/spinner";
import { Text } from "@/components/ui/text";
import { spacing } from "@/constants/theme";
import { useFormatters } from "@/hooks/use-formatters";

import { SheetIllustration } from "./sheet-illustration";

type ImportProgressProps = {
  title: string;
  message: string;
  /** Undefined while a file is read, which is a single step. */
  fraction?: number;
};

export function ImportProgress({ title, message, fraction }: ImportProgressProps) {
  const { formatPercent } = useFormatters();
  return (
    <ScrollScreen contentContainerStyle={styles.content}>
      <SheetIllustration />
      <Text role="heading" aria-live="polite" variant="title" align="center">
        {title}
      </Text>
      {fraction === undefined ? (
        <Spinner />
      ) : (
        <View style={styles.progress}>
          <ProgressBar fraction={fraction} label={title} />
          <Text aria-hidden variant="numeric" align="center">
            {formatPercent(fraction, 0)}
          </Text>
        </View>
      )}
      <Text color="textSecondary" align="center">
        {message}
      </Text>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xxxl * 2 },
  progress: { gap: spacing.sm, marginHorizontal: spacing.xxxl },
});
