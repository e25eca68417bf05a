import { Pressable, View } from "react-native";

import type { MapService, MapViewProps } from "@/platform/map-view-types";

/** Shows every marker as a button. Its camera never moves. */
function FakeMapView({ markers }: MapViewProps) {
  return (
    <View testID="map">
      {markers.map(({ key, accessibilityLabel, onPress }) => (
        <Pressable key={key} role="button" aria-label={accessibilityLabel} onPress={onPress} />
      ))}
    </View>
  );
}

export const fakeMap: MapService = { isAvailable: true, View: FakeMapView };
