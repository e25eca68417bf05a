import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Animated, { FadeInUp } from "react-native-reanimated";

import { Button } from "@/components/ui/button";
import { shadows, spacing } from "@/constants/theme";

type NewPostsPillProps = {
  count: number;
  isCountIncomplete: boolean;
  isLoading: boolean;
  /** The height of whatever covers the top of the screen. */
  topInset: number;
  onPress: () => void;
};

export function NewPostsPill({
  count,
  isCountIncomplete,
  topInset,
  ...buttonProps
}: NewPostsPillProps) {
  const { t } = useTranslation();
  return (
    <Animated.View
      entering={FadeInUp.duration(180)}
      aria-live="polite"
      style={[styles.container, { top: topInset + spacing.sm }]}
    >
      <Button
        {...buttonProps}
        size="small"
        icon="arrowUp"
        label={
          isCountIncomplete ? t("feed.manyNewPosts", { count }) : t("feed.newPosts", { count })
        }
        style={styles.pill}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: "absolute",
    left: 0,
    right: 0,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  pill: { boxShadow: shadows.floating },
});
