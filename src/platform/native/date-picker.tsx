import { DateTimePicker } from "@expo/ui/community/datetime-picker";
import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";
import { Platform } from "react-native";

import type { DatePickerProps } from "../view-types";

export function DatePicker(props: DatePickerProps) {
  const { value, minimumDate, maximumDate, onChange, onClose } = props;
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      value={parseISO(value)}
      minimumDate={minimumDate ? parseISO(minimumDate) : undefined}
      maximumDate={maximumDate ? parseISO(maximumDate) : undefined}
      locale={props.locale}
      accentColor={props.accentColor}
      themeVariant={props.colorScheme}
      onValueChange={(_event, date) => {
        onChange(formatISO(date, { representation: "date" }));
        if (Platform.OS === "android") onClose();
      }}
      onDismiss={onClose}
    />
  );
}
