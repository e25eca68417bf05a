import { useTranslation } from "react-i18next";
import { View, type StyleProp, type ViewStyle } from "react-native";

import { radii } from "@/constants/theme";
import { createStyles } from "@/hooks/use-theme";

type UploadProgressBarProps = { fraction: number; style?: StyleProp<ViewStyle> };

/** Drawn over a photo. */
export function UploadProgressBar({ fraction, style }: UploadProgressBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const percent = Math.round(fraction * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t("photoPicker.uploading")}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    height: 6,
    overflow: "hidden",
    borderRadius: radii.pill,
    backgroundColor: colors.photoOverlay,
    pointerEvents: "none",
  },
  fill: { minWidth: 6, height: "100%", borderRadius: radii.pill, backgroundColor: colors.onPhoto },
}));
