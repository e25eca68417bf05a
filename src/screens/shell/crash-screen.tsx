import type { ErrorBoundaryProps } from "expo-router";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { DesignSystemProvider } from "@/components/ui/design-system-provider";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { spacing } from "@/constants/theme";
import { createStyles } from "@/hooks/use-theme";
import { usePlatformServices } from "@/platform/platform-context";

function CrashMessage({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <Icon name="warning" size={44} color="highlight" />
      <Text role="heading" variant="title" align="center">
        {t("shell.crash.title")}
      </Text>
      <Text color="textSecondary" align="center">
        {t("shell.crash.message")}
      </Text>
      <Button label={t("shell.crash.retry")} size="large" style={styles.button} onPress={onRetry} />
    </View>
  );
}

/** Replaces the root layout, so it has none of that layout's providers. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  const { reportError } = usePlatformServices();

  useEffect(() => {
    hideSplashScreen();
    reportError(error);
  }, [error, reportError]);

  return (
    <DesignSystemProvider>
      <CrashMessage onRetry={retry} />
    </DesignSystemProvider>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.md,
    padding: spacing.xxl,
    backgroundColor: colors.background,
  },
  button: { alignSelf: "stretch", marginTop: spacing.md },
}));
