import { subDays } from "date-fns/subDays";
import { eq } from "drizzle-orm";
import { z } from "zod";
import type { Context } from "../../src/context.ts";
import { follows, USER_ROLES, USER_STATUSES, users } from "../../src/db/schema/users.ts";
import { insertUser } from "../test-users.ts";
import { ILLUSTRATED_MORPHS, ILLUSTRATION_VIEWS } from "./illustrations.ts";
import keeperData from "./keepers.json" with { type: "json" };
import { createSampleContext, type SampleContext } from "./sample-context.ts";

const keeperSchema = z.object({
  handle: z.string(),
  displayName: z.string(),
  country: z.string(),
  bio: z.string(),
  geoCell: z.string().optional(),
  avatar: z
    .templateLiteral([z.enum(ILLUSTRATED_MORPHS), "-", z.enum(ILLUSTRATION_VIEWS)])
    .optional(),
  role: z.enum(USER_ROLES).optional(),
  status: z.enum(USER_STATUSES).optional(),
  discoverable: z.boolean().optional(),
});

/** These keepers follow each other, so that the test logins have full feeds. */
const MUTUAL_FOLLOWERS = ["fernhouse", "tom_k", "mod_ines", "seoulcrest", "nordgeck", "mossy"];
const RANDOM_FOLLOW_PERCENT = 35;

async function insertFollows(sample: SampleContext): Promise<void> {
  const rows = sample.keepers.flatMap((follower) =>
    sample.keepers
      .filter((followee) => followee !== follower && followee.status === "active")
      .filter(
        (followee) =>
          [follower, followee].every(({ handle }) => MUTUAL_FOLLOWERS.includes(handle)) ||
          sample.getRandomInteger(1, 100) <= RANDOM_FOLLOW_PERCENT,
      )
      .map((followee) => ({
        followerId: follower.id,
        followeeId: followee.id,
        createdAt: sample.getPastDate({ hours: sample.getRandomInteger(48, 4000) }),
      })),
  );
  await sample.context.database.insert(follows).values(rows);
}

export async function seedKeepers(context: Context): Promise<SampleContext> {
  const { database, clock } = context;
  const keepers = z.array(keeperSchema).parse(keeperData);
  const insertedKeepers = await Promise.all(
    keepers.map(async ({ avatar, ...fields }, index) => ({
      avatar,
      user: await insertUser(database, fields, subDays(clock.now(), 900 - index * 18)),
    })),
  );
  const sample = createSampleContext(
    context,
    insertedKeepers.map(({ user }) => user),
  );
  await Promise.all(
    insertedKeepers.map(async ({ avatar, user }) => {
      if (!avatar) return;
      user.avatarKey = await sample.getPhotoKey(user.id, avatar);
      await database.update(users).set({ avatarKey: user.avatarKey }).where(eq(users.id, user.id));
    }),
  );
  await insertFollows(sample);
  return sample;
}
