import { useTranslation } from "react-i18next";
import { View, type StyleProp, type ViewStyle } from "react-native";

import { minTouchTarget, radii, shadows, spacing } from "@/constants/theme";
import { createStyles } from "@/hooks/use-theme";

import { Icon } from "./icon";
import { IconButton } from "./icon-button";
import { TextInput, type TextInputProps } from "./text-input";

type SearchFieldProps = Omit<TextInputProps, "style"> & {
  value: string;
  onChangeText: (text: string) => void;
  /** A raised surface, for use over a map or photo. */
  isFloating?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** The `placeholder` is also the accessibility label. */
export function SearchField({ placeholder, isFloating, style, ...props }: SearchFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = placeholder ?? t("common.search");

  return (
    <View style={[styles.field, isFloating && styles.floating, style]}>
      <Icon name="search" size={20} color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        {...props}
        style={[styles.input, props.value === "" && styles.emptyInput]}
      />
      {props.value !== "" && (
        <IconButton
          icon="close"
          iconSize={18}
          color="textSecondary"
          label={t("ui.clearSearch")}
          onPress={() => props.onChangeText("")}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingLeft: 14,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
  floating: { backgroundColor: colors.surface, boxShadow: shadows.floating },
  input: { flex: 1, minHeight: minTouchTarget, paddingVertical: spacing.sm },
  emptyInput: { marginRight: spacing.md },
}));
