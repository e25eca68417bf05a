import { useEffect, useEffectEvent, useImperativeHandle, useState } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from "react-native-gesture-handler";

import type { MapService, MapViewProps } from "@/platform/map-view-types";

import {
  createProjection,
  getCameraRegion,
  panCamera,
  zoomCamera,
  type Camera,
} from "./map/camera";
import { CountriesLayer } from "./map/countries-layer";

const IDLE_DELAY_MS = 150;
const WHEEL_PIXELS_PER_ZOOM_LEVEL = 250;
const MAX_DETAILED_LONGITUDE_DELTA = 90;

function PreviewMapView({
  ref,
  initialRegion,
  colorScheme,
  markers,
  insets,
  onRegionChange,
}: MapViewProps) {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [camera, setCamera] = useState<Camera>(initialRegion);
  const [idleCamera, setIdleCamera] = useState(camera);
  const viewport = { ...size, centerY: (size.height + insets.top - insets.bottom) / 2 };

  useImperativeHandle(ref, () => ({ animateToRegion: (region) => setCamera(region) }));

  const reportIdle = useEffectEvent(() => {
    setIdleCamera(camera);
    if (size.width > 0) onRegionChange(getCameraRegion(camera, viewport));
  });
  useEffect(() => {
    const timeout = setTimeout(reportIdle, IDLE_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [camera, size]);

  const pan = usePanGesture({
    runOnJS: true,
    onUpdate: ({ changeX, changeY }) =>
      setCamera((current) => panCamera(current, viewport, changeX, changeY)),
  });
  const pinch = usePinchGesture({
    runOnJS: true,
    onUpdate: ({ scaleChange }) => setCamera((current) => zoomCamera(current, scaleChange)),
  });
  const gesture = useSimultaneousGestures(pan, pinch);
  const projection = createProjection(camera, viewport);

  return (
    <div
      data-testid="map"
      style={{ position: "absolute", inset: 0, overflow: "clip" }}
      onWheel={({ deltaY }) =>
        setCamera((current) => zoomCamera(current, 2 ** (-deltaY / WHEEL_PIXELS_PER_ZOOM_LEVEL)))
      }
    >
      <GestureDetector gesture={gesture}>
        <View
          style={StyleSheet.absoluteFill}
          onLayout={({ nativeEvent: { layout } }) =>
            setSize({ width: layout.width, height: layout.height })
          }
        >
          {size.width > 0 && (
            <CountriesLayer
              projection={projection}
              colorScheme={colorScheme}
              isDetailed={
                camera === idleCamera && camera.longitudeDelta < MAX_DETAILED_LONGITUDE_DELTA
              }
            />
          )}
          {markers.map(({ key, coordinates, accessibilityLabel, view, onPress }) => {
            const [left, top] = projection([coordinates.longitude, coordinates.latitude]) ?? [0, 0];
            const isVisible = left >= 0 && left < size.width && top >= 0 && top < size.height;
            if (!isVisible) return null;
            return (
              <View key={key} style={[styles.anchor, { left, top }]}>
                <Pressable role="button" aria-label={accessibilityLabel} onPress={onPress}>
                  {view}
                </Pressable>
              </View>
            );
          })}
        </View>
      </GestureDetector>
    </div>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: "absolute",
    width: 0,
    height: 0,
    alignItems: "center",
    justifyContent: "center",
  },
});

export const previewMap: MapService = { isAvailable: true, View: PreviewMapView };
