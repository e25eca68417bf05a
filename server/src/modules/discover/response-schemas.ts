import { z } from "zod";
import { geckoSummarySchema } from "../geckos/schemas.ts";
import { keeperSchema } from "../users/schemas.ts";

const distanceSchema = z.int().nullable().meta({ description: "Rounded to 10 km." });

export const discoveredGeckoSchema = z
  .object({ ...geckoSummarySchema.shape, distanceKm: distanceSchema })
  .meta({ id: "DiscoveredGecko" });

export type DiscoveredGecko = z.output<typeof discoveredGeckoSchema>;

export const discoveredKeeperSchema = z
  .object({
    ...keeperSchema.shape,
    distanceKm: distanceSchema,
    geckoCount: z.int(),
    topMorphs: z.array(z.string()).meta({ description: "The two most common public morphs." }),
  })
  .meta({ id: "DiscoveredKeeper" });

export type DiscoveredKeeper = z.output<typeof discoveredKeeperSchema>;

export const resultCountSchema = z
  .object({
    count: z.int(),
    isCapped: z.boolean().meta({ description: "True when there are more than `count` results." }),
  })
  .meta({ id: "ResultCount" });

export type ResultCount = z.output<typeof resultCountSchema>;

const mapAreaSchema = z
  .object({ id: z.string(), latitude: z.number(), longitude: z.number(), keeperCount: z.int() })
  .meta({
    id: "MapArea",
    description: "A square of gridSize × gridSize cells, at the mean of its keepers' cell centres.",
  });

export const keeperMapSchema = z
  .object({ gridSize: z.int(), areas: z.array(mapAreaSchema) })
  .meta({ id: "KeeperMap" });

export type KeeperMap = z.output<typeof keeperMapSchema>;

export const browseSectionsSchema = z
  .object({
    nearbyKeepers: z.array(discoveredKeeperSchema),
    breedingGeckos: z.array(discoveredGeckoSchema),
    countries: z.array(z.object({ country: z.string(), keeperCount: z.int() })),
    hashtags: z.array(z.string()),
  })
  .meta({ id: "BrowseSections" });

export type BrowseSections = z.output<typeof browseSectionsSchema>;
