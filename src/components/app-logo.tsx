import { Image } from "expo-image";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { latinFontFamilies } from "@/constants/typography";

import { Text } from "./ui/text";

/** The app's icon above its name, which keeps its typeface in every language. */
export function AppLogo() {
  const { t } = useTranslation();
  return (
    <>
      <Image
        aria-hidden
        accessibilityLabel=""
        source={require("@/assets/icon.png")}
        style={styles.icon}
      />
      <Text role="heading" variant="largeTitle" align="center" style={styles.name}>
        {t("auth.appName")}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  icon: { width: 64, height: 64, borderRadius: 15 },
  name: { fontFamily: latinFontFamilies.largeTitle },
});
