import Constants from "expo-constants";
import { useImperativeHandle, useRef, useState } from "react";
import { Platform, StyleSheet, View } from "react-native";
import MapView, { Marker } from "react-native-maps";

import { createMapStyle } from "@/constants/map-style";
import { normalizeRegion } from "@/utils/map-region";

import type { MapMarker, MapService, MapViewProps } from "../map-view-types";

// Both limits stop the camera at a view about three cells wide.
const ZOOM_LIMIT = Platform.select({
  ios: {
    // The native view reads an omitted maximum as 0 metres, which makes the range invalid.
    cameraZoomRange: { minCenterCoordinateDistance: 100_000, maxCenterCoordinateDistance: 1e8 },
  },
  default: { maxZoomLevel: 11 },
});
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

function NativeMarker({ marker }: { marker: MapMarker }) {
  // While tracksViewChanges is on, Google Maps redraws the marker's bitmap on every frame.
  const [hasLayout, setHasLayout] = useState(false);

  return (
    <Marker
      coordinate={marker.coordinates}
      anchor={CENTER_ANCHOR}
      tracksViewChanges={!hasLayout}
      accessibilityRole="button"
      accessibilityLabel={marker.accessibilityLabel}
      onPress={marker.onPress}
    >
      <View collapsable={false} onLayout={() => setHasLayout(true)}>
        {marker.view}
      </View>
    </Marker>
  );
}

function NativeMapView({
  ref,
  initialRegion,
  colorScheme,
  markers,
  insets,
  onRegionChange,
}: MapViewProps) {
  const mapRef = useRef<MapView>(null);

  useImperativeHandle(ref, () => ({
    animateToRegion: (region, durationMs) => mapRef.current?.animateToRegion(region, durationMs),
  }));

  return (
    <MapView
      // Google Maps reads its colour scheme only when the view is created.
      key={colorScheme}
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={initialRegion}
      userInterfaceStyle={colorScheme}
      customMapStyle={createMapStyle(colorScheme)}
      mapType={Platform.OS === "ios" ? "mutedStandard" : "standard"}
      mapPadding={{ ...insets, left: 0, right: 0 }}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      showsCompass={false}
      showsPointsOfInterests={false}
      toolbarEnabled={false}
      onRegionChangeComplete={(region) => onRegionChange(normalizeRegion(region))}
      {...ZOOM_LIMIT}
    >
      {markers.map((marker) => (
        <NativeMarker key={marker.key} marker={marker} />
      ))}
    </MapView>
  );
}

export const nativeMap: MapService = {
  isAvailable: Platform.OS === "ios" || Constants.expoConfig?.extra?.hasGoogleMapsKey === true,
  View: NativeMapView,
};
