import { useTheme } from "@/hooks/use-theme";
import type { DatePickerProps } from "@/platform/view-types";

export function DatePicker(props: DatePickerProps) {
  const { colors } = useTheme();
  return (
    <input
      type="date"
      aria-label={props.label}
      defaultValue={props.value}
      min={props.minimumDate}
      max={props.maximumDate}
      onChange={({ target }) => {
        if (target.value && target.validity.valid) props.onChange(target.value);
      }}
      style={{
        height: 44,
        padding: "0 12px",
        border: 0,
        borderRadius: 14,
        font: "15px system-ui",
        color: colors.text,
        background: colors.surfaceMuted,
        colorScheme: props.colorScheme,
      }}
    />
  );
}
