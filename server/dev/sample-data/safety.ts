import { randomUUID } from "node:crypto";
import type { Duration } from "date-fns";
import { and, eq } from "drizzle-orm";
import { geckos } from "../../src/db/schema/geckos.ts";
import type { ReportReason } from "../../src/db/schema/moderation.ts";
import { createComment } from "../../src/modules/comments/service.ts";
import { followUser } from "../../src/modules/follows/service.ts";
import { createAction } from "../../src/modules/moderation/actions.ts";
import type { NewModerationAction } from "../../src/modules/moderation/schemas.ts";
import { createPost } from "../../src/modules/posts/create-post.ts";
import { blockUser } from "../../src/modules/safety/blocks.ts";
import { createReport } from "../../src/modules/safety/reports.ts";
import type { Target } from "../../src/modules/safety/schemas.ts";
import { isPublicGecko } from "../../src/modules/visibility/visibility.ts";
import { seedActivity } from "./activity.ts";
import type { Illustration } from "./illustrations.ts";
import type { SampleContext } from "./sample-context.ts";

type SampleReport = [handle: string, age: Duration, reason: ReportReason, detail?: string];

async function addPost(
  sample: SampleContext,
  post: { handle: string; age: Duration; text: string; illustration: Illustration },
): Promise<Target> {
  const { context, ...author } = sample.actAs(post.handle, post.age);
  const photoKeys = [await sample.getPhotoKey(author.user.id, post.illustration)];
  const { id } = await createPost(context, author, {
    id: randomUUID(),
    text: post.text,
    photoKeys,
  });
  return { targetType: "post", targetId: id };
}

async function addReports(sample: SampleContext, target: Target, reports: SampleReport[]) {
  for (const [handle, age, reason, detail] of reports) {
    const { context, viewer } = sample.actAs(handle, age);
    await createReport(context, viewer, { id: randomUUID(), ...target, reason, detail });
  }
}

function addDecision(
  sample: SampleContext,
  age: Duration,
  decision: Omit<NewModerationAction, "id">,
) {
  const { context, user } = sample.actAs("mod_ines", age);
  return createAction(context, user.id, { id: randomUUID(), ...decision });
}

async function seedWelfareReports(sample: SampleContext): Promise<void> {
  const shippingPost = await addPost(sample, {
    handle: "cheapcrests",
    age: { days: 3 },
    text: "Hatchlings shipped by regular post, any weather. No heat pack needed.",
    illustration: "olive-flame-leaf",
  });
  await addReports(sample, shippingPost, [["dana_r", { days: 2 }, "animalWelfare"]]);
  await addDecision(
    sample,
    { days: 1 },
    {
      ...shippingPost,
      type: "suspend",
      reason: "animalWelfare",
      note: "Live animals need an insulated box and a live-animal courier.",
    },
  );

  const housingPost = await addPost(sample, {
    handle: "cheapcrests",
    age: { days: 2 },
    text: "Ten adults in one tub, no problems so far",
    illustration: "red-dalmatian-branch",
  });
  await addReports(sample, housingPost, [
    ["lotte_v", { hours: 7 }, "animalWelfare", "Several have lost their tails."],
    ["kasia_w", { hours: 4 }, "animalWelfare"],
    ["marco_viv", { hours: 1 }, "spam"],
  ]);
}

async function seedFraudReports(sample: SampleContext): Promise<void> {
  const ownerId = sample.getKeeper("rare_morphs").id;
  const [gecko] = await sample.context.database
    .select({ id: geckos.id })
    .from(geckos)
    .where(and(eq(geckos.ownerId, ownerId), isPublicGecko()))
    .limit(1);
  if (!gecko) throw new Error('The sample keeper "rare_morphs" has no public gecko');
  await addReports(sample, { targetType: "gecko", targetId: gecko.id }, [
    ["crestas_bcn", { hours: 5 }, "fraud", "This is my photo."],
  ]);
}

async function seedSpamReports(sample: SampleContext): Promise<void> {
  const post = await addPost(sample, {
    handle: "ciglia",
    age: { days: 6 },
    text: "Dropped her tail in the move, and could not care less. Welcome to the frogbutt club.",
    illustration: "lavender-pinstripe-portrait",
  });
  await addReports(sample, post, [["thandi_m", { days: 5 }, "animalWelfare", "Is she hurt?"]]);
  await addDecision(sample, { days: 4 }, { ...post, type: "dismiss" });

  const { context, viewer } = sample.actAs("rare_morphs", { hours: 3 });
  const comment = await createComment(context, viewer, post.targetId, {
    id: randomUUID(),
    text: "Replace her with a perfect one! Best prices in Europe, message me today.",
  });
  await addReports(sample, { targetType: "comment", targetId: comment.id }, [
    ["ciglia", { hours: 2 }, "spam", "They post this under every photo."],
    ["jana_terra", { minutes: 40 }, "spam"],
  ]);
}

export async function seedActivityAndReports(sample: SampleContext): Promise<void> {
  await seedWelfareReports(sample);
  await seedFraudReports(sample);
  await seedSpamReports(sample);

  const blocker = sample.actAs("tom_k", { days: 12 });
  await blockUser(blocker.context, blocker.viewer, sample.getKeeper("rare_morphs").id);
  const follower = sample.actAs("quiet_keeper", { minutes: 25 });
  await followUser(follower.context, follower.viewer, sample.getKeeper("fernhouse").id);
  await seedActivity(sample);
}
