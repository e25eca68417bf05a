import { Image } from "expo-image";
import { StyleSheet } from "react-native";

export function AppIcon() {
  return (
    <Image
      aria-hidden
      accessibilityLabel=""
      source={require("@/assets/icon.png")}
      style={styles.icon}
    />
  );
}

const styles = StyleSheet.create({ icon: { width: 64, height: 64, borderRadius: 15 } });
