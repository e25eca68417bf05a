import { onlineManager } from "@tanstack/react-query";
import { Image, type ImageProps } from "expo-image";
import { LinearGradient } from "expo-linear-gradient";
import { useEffect, useRef, useState, type ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { getPhotoKey, toImageSource, type PhotoSize, type PhotoSource } from "@/api/photo-source";
import { createStyles, useTheme } from "@/hooks/use-theme";

import { GeckoSilhouette } from "./gecko-silhouette";

type PhotoProps = Pick<ImageProps, "contentFit" | "priority" | "onLoad" | "onError"> & {
  /** Null shows the gecko silhouette. */
  photo: PhotoSource | null | undefined;
  size?: PhotoSize;
  /** The accessibility label. Without it, the photo is decorative. */
  label?: string;
  /** Gives the frame its dimensions and corner radius. */
  style?: StyleProp<ViewStyle>;
  /** Drawn over the photo. */
  children?: ReactNode;
};

/** expo-image does not repeat a failed request, so `imageKey` changes when the network returns. */
function useReloadOnReconnect() {
  const [imageKey, setImageKey] = useState(0);
  const hasFailedRef = useRef(false);

  useEffect(
    () =>
      onlineManager.subscribe((isOnline) => {
        if (!isOnline || !hasFailedRef.current) return;
        hasFailedRef.current = false;
        setImageKey((previousKey) => previousKey + 1);
      }),
    [],
  );

  function recordFailure() {
    hasFailedRef.current = true;
  }
  return { imageKey, recordFailure };
}

export function Photo({ photo, size = "small", label, style, children, ...props }: PhotoProps) {
  const styles = useStyles();
  const { imageKey, recordFailure } = useReloadOnReconnect();

  return (
    <View style={[styles.frame, style]}>
      {photo ? (
        <Image
          key={imageKey}
          source={toImageSource(photo, size)}
          placeholder={"thumbhash" in photo ? { thumbhash: photo.thumbhash } : undefined}
          placeholderContentFit={props.contentFit ?? "cover"}
          recyclingKey={getPhotoKey(photo)}
          cachePolicy="memory-disk"
          transition={150}
          accessible={label !== undefined}
          accessibilityLabel={label ?? ""}
          style={StyleSheet.absoluteFill}
          {...props}
          onError={(event) => {
            recordFailure();
            props.onError?.(event);
          }}
        />
      ) : (
        <GeckoSilhouette style={StyleSheet.absoluteFill} />
      )}
      {children}
    </View>
  );
}

/** Darkens the lower half of a `Photo`, behind text in the `onPhoto` colour. */
export function PhotoScrim() {
  const { photoScrim } = useTheme().colors;
  return <LinearGradient colors={["rgba(12, 16, 11, 0)", photoScrim]} style={useStyles().scrim} />;
}

/** Fades the bottom of a hero `Photo` into the page. */
export function PhotoFade() {
  const { background } = useTheme().colors;
  return (
    <LinearGradient
      colors={[`${background}00`, `${background}B3`, background]}
      locations={[0, 0.6, 1]}
      style={[useStyles().scrim, { top: "60%" }]}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: { overflow: "hidden", borderCurve: "continuous", backgroundColor: colors.surfaceMuted },
  scrim: { ...StyleSheet.absoluteFill, top: "45%", pointerEvents: "none" },
}));
