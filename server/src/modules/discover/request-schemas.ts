import { z } from "zod";
import { GECKO_SEXES } from "../../db/schema/geckos.ts";
import { createPageQuerySchema } from "../../http/pagination.ts";
import { booleanQuerySchema, countrySchema, createTextSchema } from "../../http/schemas.ts";
import { LIMITS } from "../../limits.ts";
import { geoCellSchema } from "../geo/geo-cell.ts";
import { splitQuery } from "./search-terms.ts";

const MAX_QUERY_WORD_COUNT = 12;
const MAX_DISTANCE_KM = 20_000;
const MAX_GRID_SIZE = 128;
const MAX_AREA_COUNT = 400;
/** The year 9999 in epoch milliseconds. */
const MAX_SORT_VALUE = 253_370_764_800_000;

/** A query-string parameter arrives as a string when it is given once. */
function createRepeatedSchema(itemSchema: z.ZodType<string, string>, maxCount: number) {
  return z.union([z.array(itemSchema).max(maxCount), itemSchema.transform((item) => [item])]);
}

const searchQuerySchema = createTextSchema(LIMITS.searchQueryMaxLength)
  .refine((query) => query === "" || query.length >= LIMITS.searchQueryMinLength, {
    message: `query is shorter than ${LIMITS.searchQueryMinLength} characters`,
    params: { code: "too_small" },
  })
  .refine((query) => splitQuery(query).length <= MAX_QUERY_WORD_COUNT, {
    message: `query has more than ${MAX_QUERY_WORD_COUNT} words`,
    params: { code: "too_big" },
  })
  .default("");

export const originQuerySchema = z.object({
  origin: geoCellSchema.optional().meta({
    description: "The cell that distances are measured from. Defaults to the caller's geoCell.",
  }),
});

const locationFiltersSchema = z.object({
  ...originQuerySchema.shape,
  country: countrySchema.optional(),
  distanceKm: z.coerce.number().positive().max(MAX_DISTANCE_KM).optional(),
});

export type LocationFilters = z.output<typeof locationFiltersSchema>;

const traitValueSchema = createTextSchema(LIMITS.traitMaxLength).min(1);

const searchFiltersSchema = z.object({
  ...locationFiltersSchema.shape,
  query: searchQuerySchema,
  morph: traitValueSchema.optional(),
  traits: createRepeatedSchema(traitValueSchema, LIMITS.traitMaxCount).optional(),
  sex: z.enum(GECKO_SEXES).optional(),
  forBreeding: booleanQuerySchema.optional(),
  verified: booleanQuerySchema.optional(),
});

export type SearchFilters = z.output<typeof searchFiltersSchema>;

const sortedSearchSchema = searchFiltersSchema.extend({
  sort: z.enum(["newest", "nearest"]).default("newest"),
});

export type SortedSearch = z.output<typeof sortedSearchSchema>;

/** `sortValue` is a distance or a creation time. Null means that only a pinned row came before. */
const searchPositionSchema = z.object({
  id: z.guid(),
  sortValue: z.number().min(0).max(MAX_SORT_VALUE).nullable(),
});

export type SearchPosition = z.output<typeof searchPositionSchema>;

export const searchPageQuerySchema = sortedSearchSchema.extend(
  createPageQuerySchema(searchPositionSchema).shape,
);

export type SearchPageQuery = z.output<typeof searchPageQuerySchema>;

export const keeperPageQuerySchema = searchPageQuerySchema.extend({
  areas: createRepeatedSchema(geoCellSchema, MAX_AREA_COUNT)
    .optional()
    .meta({ description: "Area ids from the map, whose `gridSize` must be given too." }),
  gridSize: z.coerce.number().int().min(1).max(MAX_GRID_SIZE).default(1),
});

export type KeeperPageQuery = z.output<typeof keeperPageQuerySchema>;

export const countQuerySchema = sortedSearchSchema.extend({
  segment: z.enum(["geckos", "keepers"]),
});

export const postPageQuerySchema = z.object({
  ...createPageQuerySchema(searchPositionSchema).shape,
  ...locationFiltersSchema.shape,
  query: searchQuerySchema,
});

export type PostPageQuery = z.output<typeof postPageQuerySchema>;

const latitudeSchema = z.coerce.number().min(-90).max(90);
const longitudeSchema = z.coerce.number().min(-180).max(180);

export const mapQuerySchema = searchFiltersSchema
  .extend({
    south: latitudeSchema.default(-90),
    north: latitudeSchema.default(90),
    west: longitudeSchema.default(-180).meta({
      description: "Greater than `east` for a viewport that crosses the antimeridian.",
    }),
    east: longitudeSchema.default(180),
  })
  .refine(({ south, north }) => south <= north, {
    path: ["south"],
    message: "south is greater than north",
  });

export type MapQuery = z.output<typeof mapQuerySchema>;

export const keeperLookupQuerySchema = z.object({
  query: createTextSchema(LIMITS.searchQueryMaxLength).default(""),
});
