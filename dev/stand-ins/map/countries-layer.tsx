import { geoPath, type GeoProjection } from "d3-geo";
import { StyleSheet } from "react-native";
import Svg, { Path } from "react-native-svg";
import { feature } from "topojson-client";
import coarseAtlas from "world-atlas/countries-110m.json";
import detailedAtlas from "world-atlas/countries-50m.json";

import { MAP_COLORS } from "@/constants/map-style";
import type { MapViewProps } from "@/platform/map-view-types";

type CountriesLayerProps = {
  projection: GeoProjection;
  colorScheme: MapViewProps["colorScheme"];
  /** The detailed outlines take too long to project on every frame of a gesture. */
  isDetailed: boolean;
};

export function CountriesLayer({ projection, colorScheme, isDetailed }: CountriesLayerProps) {
  const atlas = isDetailed ? detailedAtlas : coarseAtlas;
  const countries = feature(atlas, atlas.objects.countries);
  const { land, water, boundary } = MAP_COLORS[colorScheme];

  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      style={[StyleSheet.absoluteFill, { backgroundColor: water }]}
    >
      <Path
        d={geoPath(projection).digits(1)(countries) ?? ""}
        fill={land}
        stroke={boundary}
        strokeWidth={0.7}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
