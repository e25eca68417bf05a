import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { getDisplayAspectRatio, getPhotoKey, type PhotoSource } from "@/api/photo-source";
import { spacing } from "@/constants/theme";

import { Badge } from "./badge";
import { Photo } from "./photo";
import { PhotoViewer } from "./photo-viewer";
import { Pressable } from "./pressable";

const DOUBLE_PRESS_INTERVAL_MS = 250;

type PhotoCarouselProps = {
  photos: readonly PhotoSource[];
  /** Defaults to that of the first photo. */
  aspectRatio?: number;
  /** Defaults to opening the photo in the `PhotoViewer`. */
  onPress?: (index: number) => void;
  onDoublePress?: () => void;
  style?: StyleProp<ViewStyle>;
  /** Repositions the "1 / 3" counter. */
  counterStyle?: StyleProp<ViewStyle>;
};

/** Delays a press to tell it from a double press, but only when `onDoublePress` is set. */
function usePressHandler(onPress: (index: number) => void, onDoublePress?: () => void) {
  const timeoutRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timeoutRef.current), []);

  return (index: number) => {
    if (!onDoublePress) return onPress(index);
    if (timeoutRef.current !== undefined) {
      clearTimeout(timeoutRef.current);
      timeoutRef.current = undefined;
      return onDoublePress();
    }
    timeoutRef.current = setTimeout(() => {
      timeoutRef.current = undefined;
      onPress(index);
    }, DOUBLE_PRESS_INTERVAL_MS);
  };
}

function CarouselPages({
  photos,
  onPress,
  onDoublePress,
  counterStyle,
  pageWidth,
}: PhotoCarouselProps & { pageWidth: number }) {
  const { t } = useTranslation();
  const [pageIndex, setPageIndex] = useState(0);
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const handlePress = usePressHandler(onPress ?? setViewerIndex, onDoublePress);
  const total = photos.length;

  return (
    <>
      <ScrollView
        horizontal
        pagingEnabled
        scrollEnabled={total > 1}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={64}
        onScroll={({ nativeEvent: { contentOffset, layoutMeasurement } }) =>
          setPageIndex(Math.round(contentOffset.x / layoutMeasurement.width))
        }
      >
        {photos.map((photo, index) => (
          <Pressable
            key={getPhotoKey(photo)}
            feedback="subtle"
            aria-label={photo.description || t("ui.photoPosition", { position: index + 1, total })}
            style={{ width: pageWidth, height: "100%" }}
            onPress={() => handlePress(index)}
          >
            {Math.abs(index - pageIndex) <= 1 && (
              <Photo photo={photo} size="medium" style={styles.fill} />
            )}
          </Pressable>
        ))}
      </ScrollView>
      {total > 1 && (
        <View aria-hidden style={[styles.counter, counterStyle]}>
          <Badge tone="overlay" label={`${pageIndex + 1} / ${total}`} />
        </View>
      )}
      {viewerIndex !== null && (
        <PhotoViewer
          photos={photos}
          initialIndex={viewerIndex}
          onClose={() => setViewerIndex(null)}
        />
      )}
    </>
  );
}

export function PhotoCarousel({ aspectRatio, style, ...props }: PhotoCarouselProps) {
  const [width, setWidth] = useState(0);
  const [firstPhoto] = props.photos;
  if (!firstPhoto) return null;

  return (
    <View
      style={[
        styles.frame,
        { aspectRatio: aspectRatio ?? getDisplayAspectRatio(firstPhoto) },
        style,
      ]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {/* The key returns a recycled list row to its first page. */}
      <CarouselPages key={getPhotoKey(firstPhoto)} {...props} pageWidth={width} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: "100%", overflow: "hidden" },
  fill: { flex: 1 },
  counter: { position: "absolute", top: spacing.md, right: spacing.md, pointerEvents: "none" },
});
