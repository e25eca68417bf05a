import * as Location from "expo-location";

import type { LocationService } from "../platform-services";
import { toPermissionState } from "./permission-state";

const POSITION_TIMEOUT_MS = 10_000;
const MAX_POSITION_AGE_MS = 30 * 60 * 1000;

async function getPosition(): Promise<Location.LocationObject> {
  const recentPosition = await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS });
  return recentPosition ?? Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Low });
}

export const nativeLocation: LocationService = {
  getPermission: async () => toPermissionState(await Location.getForegroundPermissionsAsync()),

  // On Android a request always includes precise location, which this app never holds, so it would
  // start the system's permission activity and move the app to the background on every call.
  async requestPermission() {
    if ((await Location.getForegroundPermissionsAsync()).granted) return "granted";
    return toPermissionState(await Location.requestForegroundPermissionsAsync());
  },

  // expo-location's position calls have no timeout, and reject when location services are off.
  getCoordinates: () =>
    new Promise((resolve) => {
      const timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
      getPosition()
        .then(({ coords }) => resolve({ latitude: coords.latitude, longitude: coords.longitude }))
        .catch(() => resolve(null))
        .finally(() => clearTimeout(timer));
    }),
};
