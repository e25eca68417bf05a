import { useEffect } from "react";
import { View } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { ScrollScreen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { radii, spacing } from "@/constants/theme";
import { createStyles } from "@/hooks/use-theme";

import { SheetIllustration } from "./sheet-illustration";

const TRACK_WIDTH = 220;
const BAR_WIDTH = 80;
const SWEEP_DURATION_MS = 900;

/** The bar is indeterminate: the server reads or saves a file in one request. */
export function ImportProgress({ title, message }: { title: string; message: string }) {
  const styles = useStyles();
  const offset = useSharedValue(0);
  const barPosition = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  useEffect(() => {
    const timing = { duration: SWEEP_DURATION_MS, easing: Easing.inOut(Easing.quad) };
    offset.set(withRepeat(withTiming(TRACK_WIDTH - BAR_WIDTH, timing), -1, true));
  }, [offset]);

  return (
    <ScrollScreen contentContainerStyle={styles.content}>
      <SheetIllustration />
      <Text role="heading" aria-live="polite" variant="title" align="center">
        {title}
      </Text>
      <View accessible role="progressbar" aria-label={title} style={styles.track}>
        <Animated.View style={[styles.bar, barPosition]} />
      </View>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
    </ScrollScreen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  content: { paddingTop: spacing.xxxl * 2 },
  track: {
    alignSelf: "center",
    width: TRACK_WIDTH,
    marginVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  bar: { width: BAR_WIDTH, height: 8, borderRadius: radii.pill, backgroundColor: colors.accent },
}));
