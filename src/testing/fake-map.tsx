import { View } from "react-native";

import type { MapService } from "@/platform/map-view-types";

export const fakeMap: MapService = { isAvailable: true, View: () => <View testID="map" /> };
