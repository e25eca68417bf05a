import type { ComponentType, ReactElement, Ref } from "react";

import type { Coordinates } from "@/utils/geo-cell";
import type { MapRegion } from "@/utils/map-region";

export type MapMarker = {
  /** Must change whenever `view` looks different: the native map draws each marker once. */
  key: string;
  coordinates: Coordinates;
  accessibilityLabel: string;
  view: ReactElement;
  onPress: () => void;
};

export type MapViewHandle = {
  animateToRegion: (region: MapRegion, durationMs: number) => void;
};

export type MapViewProps = {
  ref?: Ref<MapViewHandle>;
  /** Read on mount, which happens again when `colorScheme` changes. */
  initialRegion: MapRegion;
  colorScheme: "light" | "dark";
  markers: MapMarker[];
  /** Heights covered by other views; the provider's attribution stays between them. */
  insets: { top: number; bottom: number };
  /** Called when the camera stops, with a positive `longitudeDelta`. */
  onRegionChange: (region: MapRegion) => void;
};

export type MapService = {
  /** False on Android when the build has no Google Maps key; mounting `View` would then crash. */
  isAvailable: boolean;
  View: ComponentType<MapViewProps>;
};
