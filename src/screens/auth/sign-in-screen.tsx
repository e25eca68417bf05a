import { Image } from "expo-image";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { Trans, useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppLogo } from "@/components/app-logo";
import { LightStatusBar } from "@/components/light-status-bar";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { illustrations } from "@/constants/illustrations";
import { spacing } from "@/constants/theme";
import { useSignIn } from "@/hooks/auth/use-sign-in";
import { useSessionState } from "@/hooks/session/use-session-state";
import { useOpenLegalPage } from "@/hooks/use-open-legal-page";
import { useTheme } from "@/hooks/use-theme";

import { ProviderButton } from "./provider-button";

function LegalLink({ page, children }: { page: "terms" | "rules"; children?: ReactNode }) {
  const openLegalPage = useOpenLegalPage();
  return (
    <Text role="link" style={styles.link} onPress={() => openLegalPage(page)}>
      {children}
    </Text>
  );
}

function SessionEndNotice() {
  const { t } = useTranslation();
  const endReason = useSessionState((state) => state.endReason);
  if (endReason === null || endReason === "signedOut") return null;
  return <Notice tone="accent" message={t(`auth.${endReason}`)} />;
}

export function SignInScreen() {
  const { t } = useTranslation();
  const { background } = useTheme().colors;
  const paddingBottom = useSafeAreaInsets().bottom + spacing.xl;
  const { signIn, pendingProvider, errorMessage } = useSignIn();

  return (
    <ScrollView bounces={false} contentContainerStyle={[styles.screen, { paddingBottom }]}>
      <LightStatusBar />
      <View aria-hidden style={styles.hero}>
        <Image
          source={illustrations.signIn}
          contentPosition="right"
          accessibilityLabel=""
          style={styles.heroImage}
        />
        <LinearGradient colors={[`${background}00`, background]} style={styles.heroFade} />
      </View>

      <View style={styles.brand}>
        <AppLogo />
        <Text color="textSecondary" align="center">
          {t("auth.tagline")}
        </Text>
      </View>

      <View style={styles.actions}>
        {errorMessage ? <Notice tone="danger" message={errorMessage} /> : <SessionEndNotice />}
        <ProviderButton provider="apple" pendingProvider={pendingProvider} onPress={signIn} />
        <ProviderButton provider="google" pendingProvider={pendingProvider} onPress={signIn} />
        <Text variant="caption" color="textSecondary" align="center" style={styles.legal}>
          <Trans
            t={t}
            i18nKey="auth.legal"
            components={{ terms: <LegalLink page="terms" />, rules: <LegalLink page="rules" /> }}
          />
        </Text>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { flexGrow: 1 },
  hero: { flexGrow: 1, minHeight: 240 },
  heroImage: StyleSheet.absoluteFill,
  heroFade: { ...StyleSheet.absoluteFill, top: "62%" },
  brand: { alignItems: "center", gap: spacing.sm, marginTop: -52, paddingHorizontal: spacing.xl },
  actions: { gap: 10, marginTop: 28, paddingHorizontal: spacing.xl },
  legal: { alignSelf: "center", maxWidth: 272, marginTop: spacing.sm },
  link: { textDecorationLine: "underline" },
});
