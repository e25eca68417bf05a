import { z } from "zod";
import { USER_ROLES, USER_STATUSES } from "../../db/schema/users.ts";
import { countrySchema, createTextSchema, idSchema, timestampSchema } from "../../http/schemas.ts";
import { LIMITS } from "../../limits.ts";
import { geoCellSchema } from "../geo/geo-cell.ts";
import { photoSchema } from "../media/schemas.ts";

const HANDLE_PATTERN = `[A-Za-z0-9_]{${LIMITS.handleMinLength},${LIMITS.handleMaxLength}}`;

export const handleSchema = z.string().regex(new RegExp(`^${HANDLE_PATTERN}$`));

/** A user's id, or "@" and their exact handle. */
export const userReferenceSchema = z.union([
  idSchema,
  z.string().regex(new RegExp(`^@${HANDLE_PATTERN}$`)),
]);

export const userSummarySchema = z
  .object({
    id: z.uuid(),
    handle: z.string(),
    displayName: z.string(),
    avatar: z.union([photoSchema, z.null()]),
    avatarUrl: z.string().nullable(),
    country: z.string().nullable(),
  })
  .meta({ id: "UserSummary" });

export type UserSummary = z.output<typeof userSummarySchema>;

/** A row in a list of keepers. */
export const keeperSchema = z
  .object({ ...userSummarySchema.shape, isFollowing: z.boolean(), followsViewer: z.boolean() })
  .meta({ id: "Keeper" });

export type Keeper = z.output<typeof keeperSchema>;

export const profileSchema = z
  .object({
    ...keeperSchema.shape,
    bio: z.string(),
    coverPhoto: z.union([photoSchema, z.null()]),
    geckoCount: z.int(),
    postCount: z.int(),
    followerCount: z.int(),
    followingCount: z.int(),
    createdAt: timestampSchema,
  })
  .meta({ id: "Profile" });

export type Profile = z.output<typeof profileSchema>;

export const currentUserSchema = z
  .object({
    ...userSummarySchema.shape,
    bio: z.string(),
    geoCell: z.string().nullable(),
    discoverable: z.boolean(),
    role: z.enum(USER_ROLES),
    status: z.enum(USER_STATUSES),
    hidden: z.boolean(),
    underReview: z.boolean(),
    hasCompletedSetup: z
      .boolean()
      .meta({ description: "While false, `handle` is a suggestion and nobody sees the user." }),
    createdAt: timestampSchema,
  })
  .meta({ id: "CurrentUser" });

export type CurrentUser = z.output<typeof currentUserSchema>;

export const displayNameSchema = createTextSchema(LIMITS.displayNameMaxLength).min(1);

export const profileChangesSchema = z
  .object({
    handle: handleSchema,
    displayName: displayNameSchema,
    avatarKey: idSchema.nullable(),
    bio: createTextSchema(LIMITS.bioMaxLength),
    country: countrySchema.nullable(),
    geoCell: geoCellSchema.nullable(),
    discoverable: z.boolean(),
  })
  .partial()
  .meta({ id: "ProfileChanges" });

export type ProfileChanges = z.output<typeof profileChangesSchema>;

export const profileSetupSchema = z
  .object({
    ...profileChangesSchema.shape,
    handle: handleSchema,
    displayName: displayNameSchema,
    hasAcceptedTerms: z.literal(true),
  })
  .meta({ id: "ProfileSetup" });

export const handleAvailabilitySchema = z
  .object({ isAvailable: z.boolean(), suggestion: z.string().nullable() })
  .meta({ id: "HandleAvailability" });
