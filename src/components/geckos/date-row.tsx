import { useState } from "react";
import { Keyboard, Platform, StyleSheet, View } from "react-native";

import { FieldError } from "@/components/ui/field-error";
import { IconButton } from "@/components/ui/icon-button";
import { ListRow } from "@/components/ui/list-row";
import { spacing } from "@/constants/theme";
import { useFormatters } from "@/hooks/use-formatters";
import { useLocale } from "@/hooks/use-locale";
import { useTheme } from "@/hooks/use-theme";
import { usePlatformServices } from "@/platform/platform-context";
import { getTodayDate } from "@/utils/calendar-date";

const MINIMUM_DATE = "1990-01-01";

type DateRowProps = {
  label: string;
  value: string | null;
  onChange: (date: string) => void;
  placeholder?: string;
  error?: string;
  clearAction?: { label: string; onPress: () => void };
};

/** A `ListSection` row that picks a calendar date up to today. */
export function DateRow({ label, value, onChange, placeholder, error, clearAction }: DateRowProps) {
  const { DatePicker } = usePlatformServices();
  const { colors, colorScheme } = useTheme();
  const { languageTag } = useLocale();
  const { formatDate } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const today = getTodayDate();
  const canClear = clearAction !== undefined && value !== null;

  function togglePicker() {
    Keyboard.dismiss();
    // The iOS calendar opens with today selected, and reports no change for a tap on that day.
    if (!isOpen && value === null && Platform.OS === "ios") onChange(today);
    setIsOpen(!isOpen);
  }

  return (
    <View>
      <View style={styles.row}>
        <View style={styles.fill}>
          <ListRow
            title={label}
            value={value && formatDate(value)}
            placeholder={placeholder}
            aria-expanded={isOpen}
            hasChevron={!canClear}
            style={canClear && styles.clearableRow}
            onPress={togglePicker}
          />
        </View>
        {canClear && (
          <IconButton
            icon="close"
            iconSize={18}
            color="textSecondary"
            label={clearAction.label}
            onPress={() => {
              setIsOpen(false);
              clearAction.onPress();
            }}
          />
        )}
      </View>
      {isOpen && (
        <View style={Platform.OS !== "android" && styles.inset}>
          <DatePicker
            label={label}
            value={value ?? today}
            minimumDate={MINIMUM_DATE}
            maximumDate={today}
            locale={languageTag}
            accentColor={colors.accent}
            colorScheme={colorScheme}
            onChange={onChange}
            onClose={() => setIsOpen(false)}
          />
        </View>
      )}
      <FieldError message={error} style={styles.inset} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  fill: { flex: 1 },
  clearableRow: { paddingRight: 0 },
  inset: { paddingHorizontal: 14, paddingBottom: spacing.md },
});
