import { addHours } from "date-fns/addHours";
import { subMinutes } from "date-fns/subMinutes";
import { eq } from "drizzle-orm";
import type { Context } from "../../src/context.ts";
import { posts } from "../../src/db/schema/posts.ts";
import { storyViews } from "../../src/db/schema/stories.ts";
import { createPost, STORY_LIFETIME_HOURS } from "../../src/modules/posts/create-post.ts";
import type { Illustration } from "./illustrations.ts";
import type { SampleContext } from "./sample-context.ts";

const STORY_INTERVAL_MINUTES = 55;

const STORIES: { handle: string; text: string; photos: Illustration[] }[] = [
  {
    handle: "seoulcrest",
    text: "Eleven new spots since October.",
    photos: ["yellow-dalmatian-branch", "yellow-dalmatian-leaf", "yellow-dalmatian-portrait"],
  },
  {
    handle: "fernhouse",
    text: "Lights out, and everyone is up.",
    photos: ["lilly-white-branch", "red-harlequin-branch"],
  },
  {
    handle: "nordgeck",
    text: "Fresh shed. Not a trace of yellow.",
    photos: ["axanthic-leaf", "axanthic-branch"],
  },
  { handle: "mossy", text: "The pothos has been claimed.", photos: ["olive-flame-leaf"] },
  { handle: "tom_k", text: "Fired up after the evening misting.", photos: ["orange-tiger-branch"] },
  {
    handle: "mod_ines",
    text: "Sunday reminder: check those toes after every shed.",
    photos: ["cappuccino-leaf"],
  },
  { handle: "matsuge", text: "今夜もよく発色しています。", photos: ["red-harlequin-leaf"] },
  {
    handle: "bramble_cresties",
    text: "Holdback. Obviously.",
    photos: ["dark-extreme-harlequin-leaf"],
  },
];

/** Fixed ids, so that a later start finds these stories and no others. */
function getStoryId(index: number): string {
  return `5707e500-0000-4000-8000-${String(index).padStart(12, "0")}`;
}

export async function seedStories(sample: SampleContext): Promise<void> {
  for (const [index, { handle, text, photos }] of STORIES.entries()) {
    const { context, ...author } = sample.actAs(handle);
    const photoKeys = await Promise.all(
      photos.map((photo) => sample.getPhotoKey(author.user.id, photo)),
    );
    await createPost(context, author, { id: getStoryId(index), kind: "story", text, photoKeys });
  }
}

/** Makes the sample stories recent and unseen, however old the database is. */
export async function refreshStories({ database, clock }: Context): Promise<void> {
  for (const index of STORIES.keys()) {
    const createdAt = subMinutes(clock.now(), (index + 2) * STORY_INTERVAL_MINUTES);
    const expiresAt = addHours(createdAt, STORY_LIFETIME_HOURS);
    await database
      .update(posts)
      .set({ createdAt, expiresAt })
      .where(eq(posts.id, getStoryId(index)));
    await database.delete(storyViews).where(eq(storyViews.postId, getStoryId(index)));
  }
}
