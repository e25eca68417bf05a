import type { NativeStackHeaderProps } from "expo-router";
import { useTranslation } from "react-i18next";
import { Pressable, Text, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "@/components/ui/icon-button";
import { minTouchTarget, radii, screenPadding, spacing } from "@/constants/theme";
import { createStyles } from "@/hooks/use-theme";

const SHEET_HEIGHT_FRACTION = 0.75;

function HeaderRow({ options, back, navigation }: NativeStackHeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { headerTitle, headerLeft, headerRight, headerLargeTitleEnabled: isLarge } = options;
  const title = typeof headerTitle === "string" ? headerTitle : (options.title ?? "");
  const itemProps = { canGoBack: back !== undefined, tintColor: options.headerTintColor };
  const hasBackButton = back && !isLarge && (options.headerBackVisible ?? !headerLeft);
  const isCentered = !isLarge && options.headerTitleAlign !== "left";

  return (
    <View style={styles.row}>
      {!isLarge && (
        <View style={[styles.side, isCentered && styles.growingSide]}>
          {hasBackButton && (
            <IconButton
              icon="chevronLeft"
              variant="floating"
              label={t("common.back")}
              onPress={() => navigation.goBack()}
            />
          )}
          {headerLeft?.(itemProps)}
        </View>
      )}
      <View style={styles.titleSlot}>
        {typeof headerTitle === "function"
          ? headerTitle({ children: title })
          : title !== "" && (
              <Text
                role="heading"
                numberOfLines={1}
                style={isLarge ? styles.largeTitle : styles.title}
              >
                {title}
              </Text>
            )}
      </View>
      <View style={[styles.side, styles.growingSide, styles.rightSide]}>
        {headerRight?.(itemProps)}
      </View>
    </View>
  );
}

export function StackHeader(props: NativeStackHeaderProps) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { headerTransparent, headerStyle } = props.options;
  return (
    <View
      style={[{ paddingTop: top }, headerTransparent ? styles.clear : styles.opaque, headerStyle]}
    >
      <HeaderRow {...props} />
    </View>
  );
}

/** Fills the space above the sheet with its backdrop, so the screen's content needs no wrapper. */
export function SheetHeader(props: NativeStackHeaderProps) {
  const styles = useStyles();
  const backdropHeight = useWindowDimensions().height * (1 - SHEET_HEIGHT_FRACTION);
  return (
    <View style={styles.backdrop}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        style={{ height: backdropHeight }}
        onPress={() => props.navigation.goBack()}
      />
      <View style={[styles.opaque, styles.sheet]}>
        <View style={styles.grabber} />
        <HeaderRow {...props} />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, fontFamilies }) => ({
  opaque: { backgroundColor: colors.background },
  clear: { pointerEvents: "box-none" },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: minTouchTarget + 10,
    paddingHorizontal: screenPadding,
    paddingTop: 2,
    paddingBottom: spacing.sm,
    pointerEvents: "box-none",
  },
  side: { flexDirection: "row", alignItems: "center", gap: spacing.sm, pointerEvents: "box-none" },
  // A web-only minimum: the sides share the free space equally but never clip their buttons.
  growingSide: { flexGrow: 1, flexBasis: 0, minWidth: "auto" },
  rightSide: { justifyContent: "flex-end" },
  titleSlot: { flexShrink: 1 },
  title: { color: colors.text, fontFamily: fontFamilies.title, fontSize: 17 },
  largeTitle: { color: colors.text, fontFamily: fontFamilies.largeTitle, fontSize: 32 },
  backdrop: { backgroundColor: "rgba(0, 0, 0, 0.45)" },
  sheet: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  grabber: {
    alignSelf: "center",
    width: 38,
    height: 5,
    marginTop: spacing.sm,
    marginBottom: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
}));
