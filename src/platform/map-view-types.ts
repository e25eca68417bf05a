export type MapService = {
  /** False on Android without a Google Maps key, where mounting a map crashes. */
  isAvailable: boolean;
};
