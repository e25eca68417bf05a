// TypeScript widens the `type` fields of imported JSON to string, which topojson-client rejects.
declare module "world-atlas/countries-110m.json" {
  import type { GeometryCollection, Topology } from "topojson-specification";

  const atlas: Topology<{ countries: GeometryCollection }>;
  export default atlas;
}

declare module "world-atlas/countries-50m.json" {
  export { default } from "world-atlas/countries-110m.json";
}
