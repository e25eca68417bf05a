import type { MapStyleElement } from "react-native-maps";

export const MAP_COLORS = {
  light: { land: "#F1E9D7", water: "#CFDAD8", boundary: "#C2BDAB", label: "#5A6150" },
  dark: { land: "#252D22", water: "#27353B", boundary: "#48523F", label: "#B2B7A2" },
};

/** Styles Google Maps on Android. Apple Maps ignores it and follows `userInterfaceStyle`. */
export function createMapStyle(colorScheme: keyof typeof MAP_COLORS): MapStyleElement[] {
  const { land, water, boundary, label } = MAP_COLORS[colorScheme];
  return [
    { elementType: "geometry", stylers: [{ color: land }] },
    { elementType: "labels.text.fill", stylers: [{ color: label }] },
    { elementType: "labels.text.stroke", stylers: [{ color: land }] },
    { featureType: "administrative", elementType: "geometry", stylers: [{ color: boundary }] },
    { featureType: "water", elementType: "geometry", stylers: [{ color: water }] },
    { featureType: "poi", stylers: [{ visibility: "off" }] },
    { featureType: "road", stylers: [{ visibility: "off" }] },
    { featureType: "transit", stylers: [{ visibility: "off" }] },
  ];
}
