import type { ErrorBoundaryProps } from "expo-router";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { DesignSystemProvider } from "@/components/ui/design-system-provider";
import { EmptyState } from "@/components/ui/empty-state";
import { ScrollScreen } from "@/components/ui/screen";
import { createStyles } from "@/hooks/use-theme";
import { usePlatformServices } from "@/platform/platform-context";

function CrashMessage({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ScrollScreen style={styles.screen} contentContainerStyle={styles.content}>
      <EmptyState
        icon="warning"
        title={t("shell.crash.title")}
        message={t("shell.crash.message")}
        action={{ label: t("common.retry"), icon: "retry", onPress: onRetry }}
      />
    </ScrollScreen>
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
  screen: { backgroundColor: colors.background },
  content: { flexGrow: 1 },
}));
