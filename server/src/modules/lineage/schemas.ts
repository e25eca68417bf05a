import { z } from "zod";
import { GECKO_SEXES } from "../../db/schema/geckos.ts";
import { PARENT_LINK_STATES } from "../../db/schema/lineage.ts";
import { photoSchema } from "../media/schemas.ts";
import { INBREEDING_RATINGS } from "./inbreeding.ts";
import { PARENT_ROLES } from "./pedigree.ts";

export const parentRoleSchema = z.enum(PARENT_ROLES);

const keeperReferenceSchema = z.object({ id: z.uuid(), handle: z.string() });

export const relativeSchema = z
  .discriminatedUnion("kind", [
    z.object({
      kind: z.literal("gecko"),
      id: z.uuid(),
      name: z.string(),
      idCode: z.string(),
      sex: z.enum(GECKO_SEXES),
      hatchDate: z.string().nullable(),
      hatchApprox: z.boolean(),
      morph: z.string(),
      traits: z.array(z.string()),
      coverPhoto: z.union([photoSchema, z.null()]),
      owner: keeperReferenceSchema,
    }),
    z.object({
      kind: z.literal("external"),
      id: z.uuid(),
      name: z.string(),
      sex: z.enum(GECKO_SEXES),
      breederName: z.string().nullable(),
      owner: keeperReferenceSchema,
    }),
    z.object({ kind: z.literal("removed") }),
    z.object({ kind: z.literal("private") }),
  ])
  .meta({ id: "Relative", description: "A member of a pedigree, as the caller may see it." });

export type Relative = z.output<typeof relativeSchema>;

export const parentLinkSchema = z
  .object({
    id: z.uuid(),
    role: parentRoleSchema,
    state: z.enum(PARENT_LINK_STATES),
    isRecordedByOwner: z.boolean(),
    confirmedByHandle: z.string().nullable(),
  })
  .meta({ id: "ParentLink" });

export type ParentLink = z.output<typeof parentLinkSchema>;

export const inbreedingRatingSchema = z.enum(INBREEDING_RATINGS).meta({ id: "InbreedingRating" });

export const inbreedingSchema = z.object({
  coefficient: z.number().meta({ description: "Wright's F over five generations, from 0 to 1." }),
  rating: inbreedingRatingSchema,
  knownSlotCount: z.int().meta({ description: "Filled slots out of 62." }),
  isIncomplete: z.boolean(),
});

const lineageNodeSchema = z
  .object({
    slot: z.int().meta({ description: "1 is the gecko; the sire of n is 2n and the dam 2n + 1." }),
    relative: relativeSchema,
    link: z.union([parentLinkSchema, z.null()]).meta({ description: "The link from its child." }),
    occurrenceCount: z.int(),
    isExpandable: z
      .boolean()
      .meta({ description: "False when the caller may not see its parents." }),
  })
  .meta({ id: "LineageNode" });

export type LineageNode = z.output<typeof lineageNodeSchema>;

export const lineageSchema = z
  .object({
    nodes: z.array(lineageNodeSchema).meta({ description: "The filled slots, in slot order." }),
    ...inbreedingSchema.shape,
    hasPendingLinks: z.boolean(),
    hasVerifiedBloodline: z.boolean(),
  })
  .meta({ id: "Lineage" });

export type Lineage = z.output<typeof lineageSchema>;
