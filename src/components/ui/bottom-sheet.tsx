import GorhomBottomSheet, {
  BottomSheetScrollView,
  useBottomSheetScrollableCreator,
  type BottomSheetBackgroundProps,
} from "@gorhom/bottom-sheet";
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView, useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { minTouchTarget, radii, screenPadding, spacing } from "@/constants/theme";
import { createStyles } from "@/hooks/use-theme";

import { IconButton } from "./icon-button";
import { OverlayModal } from "./overlay-modal";
import { PagedList, type PagedListProps } from "./paged-list";
import { Text } from "./text";

const FULL_HEIGHT_SNAP_POINTS = ["100%"];

export type BottomSheetProps = {
  isOpen: boolean;
  /** The backdrop, a swipe down or Android Back closed the sheet: set `isOpen` to false. */
  onClose: () => void;
  /** The sheet has left the screen, so another modal can be presented. */
  onDismiss?: () => void;
  /** A swipe moves the sheet away before `onClose`, so turn it off while `onClose` can refuse. */
  canSwipeToClose?: boolean;
  title?: string;
  /** A button opposite the title. A `list` sheet has Cancel there by default. */
  headerAction?: ReactNode;
  /**
   * `content` fits the sheet to its children, pads them and scrolls them when they overflow.
   * `list` fills the screen and leaves padding and scrolling to a `BottomSheetList` child.
   */
  layout?: "content" | "list";
  /** The primary action of a `content` sheet. It stays in view while the children scroll. */
  footer?: ReactNode;
  children: ReactNode;
};

export function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

export function SheetHandle() {
  return <View style={useStyles().handle} />;
}

function SheetHeader({ title, headerAction }: Pick<BottomSheetProps, "title" | "headerAction">) {
  const styles = useStyles();
  if (!title) return null;
  return (
    <View style={styles.header}>
      <Text role="heading" variant="title" style={styles.title}>
        {title}
      </Text>
      {headerAction}
    </View>
  );
}

function ListBody({ title, headerAction, onClose, children }: BottomSheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const cancelButton = (
    <IconButton icon="close" label={t("common.cancel")} onPress={() => onClose()} />
  );
  return (
    <View style={styles.fill}>
      <View style={styles.listHeader}>
        <SheetHeader title={title} headerAction={headerAction ?? cancelButton} />
      </View>
      {children}
    </View>
  );
}

function ContentBody({ title, headerAction, footer, children }: BottomSheetProps) {
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;
  // The sheet takes its height from the scroll content, which therefore reserves the footer's.
  const [footerHeight, setFooterHeight] = useState(0);
  // While typing, the footer takes its own room, or the caret could scroll to beneath it.
  const isFooterOverlaid = !useKeyboardState((state) => state.isVisible);

  return (
    <View style={styles.fill}>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          style={[
            styles.content,
            { paddingBottom: footer ? footerHeight + spacing.sm : paddingBottom },
          ]}
        >
          <SheetHeader title={title} headerAction={headerAction} />
          {children}
        </View>
      </BottomSheetScrollView>
      {footer ? (
        <View
          style={[styles.footer, isFooterOverlaid && styles.overlaidFooter, { paddingBottom }]}
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
        >
          {footer}
        </View>
      ) : null}
    </View>
  );
}

function Sheet(props: BottomSheetProps) {
  const { isOpen, onClose, onDismiss, canSwipeToClose = true, layout } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const topInset = useSafeAreaInsets().top;
  const sheetRef = useRef<GorhomBottomSheet>(null);

  // The modal keeps its children mounted until its exit animation has ended.
  const handleUnmount = useEffectEvent(() => onDismiss?.());
  useEffect(() => () => handleUnmount(), []);

  useEffect(() => {
    if (isOpen) sheetRef.current?.expand();
    else sheetRef.current?.close();
  }, [isOpen]);

  return (
    <>
      <Pressable
        role="button"
        aria-label={t("common.close")}
        style={styles.backdrop}
        onPress={() => onClose()}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.passThrough}>
        <View style={styles.passThrough}>
          <GorhomBottomSheet
            ref={sheetRef}
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            enablePanDownToClose={canSwipeToClose}
            enableDynamicSizing={layout !== "list"}
            snapPoints={layout === "list" ? FULL_HEIGHT_SNAP_POINTS : undefined}
            topInset={topInset}
            backgroundComponent={SheetBackground}
            handleComponent={SheetHandle}
            onClose={isOpen ? onClose : undefined}
          >
            {layout === "list" ? <ListBody {...props} /> : <ContentBody {...props} />}
          </GorhomBottomSheet>
        </View>
      </KeyboardAvoidingView>
    </>
  );
}

export function BottomSheet(props: BottomSheetProps) {
  const { t } = useTranslation();
  return (
    <OverlayModal
      isVisible={props.isOpen}
      label={props.title ?? t("ui.menu")}
      onClose={props.onClose}
    >
      <Sheet {...props} />
    </OverlayModal>
  );
}

const LOADED_QUERY = { isPending: false, error: null, retry: () => undefined };

type BottomSheetListProps<Item> = Omit<PagedListProps<Item>, "query"> &
  Partial<Pick<PagedListProps<Item>, "query">>;

/** A `PagedList` inside a sheet with `layout="list"`. Local data needs no `query`. */
export function BottomSheetList<Item>({
  query = LOADED_QUERY,
  ...props
}: BottomSheetListProps<Item>) {
  const ScrollComponent = useBottomSheetScrollableCreator();
  return (
    <PagedList
      query={query}
      endText={null}
      onRefresh={null}
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
      renderScrollComponent={ScrollComponent}
    />
  );
}

const useStyles = createStyles(({ colors, colorScheme }) => ({
  fill: { flex: 1 },
  passThrough: { flex: 1, pointerEvents: "box-none" },
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: "rgba(0, 0, 0, 0.5)" },
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
    boxShadow: colorScheme === "dark" ? `0 -1px 0 ${colors.border}` : undefined,
  },
  handle: {
    alignSelf: "center",
    width: 38,
    height: 5,
    marginVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: minTouchTarget,
    marginBottom: -spacing.sm,
  },
  title: { flex: 1 },
  content: { gap: spacing.lg, paddingHorizontal: screenPadding, paddingTop: spacing.xs },
  listHeader: { paddingHorizontal: screenPadding, paddingBottom: spacing.md },
  overlaidFooter: { position: "absolute", left: 0, right: 0, bottom: 0 },
  footer: {
    paddingHorizontal: screenPadding,
    paddingTop: spacing.sm,
    backgroundColor: colors.background,
  },
}));
