import { Image } from "expo-image";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { illustrations } from "@/constants/illustrations";
import { colorsByScheme, radii, spacing, type ColorScheme } from "@/constants/theme";
import { createStyles } from "@/hooks/use-theme";
import type { DisplayPreferences } from "@/state/display-preferences";

type Appearance = DisplayPreferences["appearance"];

const APPEARANCES = ["system", "light", "dark"] as const;
const THUMBNAIL_WIDTH = 64;

/** A miniature post in the colours of `colorScheme`. */
function Miniature({ colorScheme }: { colorScheme: ColorScheme }) {
  const styles = useStyles();
  const { background, text, border, accent } = colorsByScheme[colorScheme];
  return (
    <View style={[styles.miniature, { backgroundColor: background }]}>
      <View style={[styles.line, { width: "55%", backgroundColor: text }]} />
      <Image source={illustrations.redHarlequin} accessibilityLabel="" style={styles.photo} />
      <View style={[styles.line, { backgroundColor: border }]} />
      <View style={[styles.line, { height: 10, backgroundColor: accent }]} />
    </View>
  );
}

type ThemeOptionProps = { appearance: Appearance; isSelected: boolean; onPress: () => void };

function ThemeOption({ appearance, isSelected, onPress }: ThemeOptionProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Pressable role="radio" aria-checked={isSelected} style={styles.option} onPress={onPress}>
      <View aria-hidden style={[styles.thumbnail, isSelected && styles.selectedThumbnail]}>
        <Miniature colorScheme={appearance === "dark" ? "dark" : "light"} />
        {appearance === "system" && (
          <View style={styles.rightHalf}>
            <Miniature colorScheme="dark" />
          </View>
        )}
      </View>
      <Text variant="label" style={styles.label}>
        {t(`settings.appearance.${appearance}`)}
      </Text>
      <Icon
        name={isSelected ? "checkCircle" : "circle"}
        size={22}
        color={isSelected ? "accent" : "textSecondary"}
      />
    </Pressable>
  );
}

type ThemePickerProps = { value: Appearance; onChange: (appearance: Appearance) => void };

export function ThemePicker({ value, onChange }: ThemePickerProps) {
  return (
    <Card style={useStyles().options}>
      {APPEARANCES.map((appearance) => (
        <ThemeOption
          key={appearance}
          appearance={appearance}
          isSelected={appearance === value}
          onPress={() => onChange(appearance)}
        />
      ))}
    </Card>
  );
}

const useStyles = createStyles(({ colors, isLargeText }) => ({
  options: { flexDirection: isLargeText ? "column" : "row", gap: isLargeText ? spacing.md : 0 },
  option: isLargeText
    ? { flexDirection: "row", alignItems: "center", gap: spacing.md }
    : { flex: 1, alignItems: "center", gap: spacing.sm },
  label: isLargeText ? { flex: 1 } : { flexGrow: 1, textAlign: "center" },
  thumbnail: {
    overflow: "hidden",
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: radii.medium,
  },
  selectedThumbnail: { borderColor: colors.accent },
  rightHalf: {
    position: "absolute",
    right: 0,
    width: THUMBNAIL_WIDTH / 2,
    alignItems: "flex-end",
    overflow: "hidden",
  },
  miniature: { width: THUMBNAIL_WIDTH, gap: 6, paddingHorizontal: spacing.sm, paddingVertical: 10 },
  photo: { height: 48, borderRadius: 6 },
  line: { height: 5, borderRadius: radii.pill },
}));
