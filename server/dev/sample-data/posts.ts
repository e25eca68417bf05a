import { randomUUID } from "node:crypto";
import { z } from "zod";
import { commentLikes, comments } from "../../src/db/schema/comments.ts";
import { geckos, type GeckoRow } from "../../src/db/schema/geckos.ts";
import { postHashtags, postLikes, posts, savedPosts } from "../../src/db/schema/posts.ts";
import { isPublicGecko } from "../../src/modules/visibility/visibility.ts";
import { extractHandles, extractHashtags } from "../../src/text/entities.ts";
import { normalizeSearchText } from "../../src/text/search-text.ts";
import { ILLUSTRATED_MORPHS, ILLUSTRATION_VIEWS } from "./illustrations.ts";
import postData from "./posts.json" with { type: "json" };
import type { SampleContext } from "./sample-context.ts";

const samplePostSchema = z.object({
  handle: z.string(),
  ageMinutes: z.number(),
  photos: z.array(z.templateLiteral([z.enum(ILLUSTRATED_MORPHS), "-", z.enum(ILLUSTRATION_VIEWS)])),
  /** `{gecko}` tags the author's gecko in the first photo and stands for its name. */
  text: z.string(),
  description: z.string().default(""),
  isEdited: z.boolean().default(false),
  /** Each thread is a comment and its replies, written as "handle: text". */
  threads: z.array(z.array(z.string())).default([]),
});

type SamplePost = z.output<typeof samplePostSchema>;

const SAVING_HANDLES = ["fernhouse", "tom_k"];
const SAVED_HASHTAGS = ["health", "bioactive", "genetics"];

function getMentions(sample: SampleContext, text: string) {
  return extractHandles(text).map((handle) => ({ handle, userId: sample.getKeeper(handle).id }));
}

async function buildPost(sample: SampleContext, publicGeckos: GeckoRow[], source: SamplePost) {
  const author = sample.getKeeper(source.handle);
  const photoKeys = await Promise.all(
    source.photos.map((photo) => sample.getPhotoKey(author.id, photo)),
  );
  const gecko = source.text.includes("{gecko}")
    ? publicGeckos.find((candidate) => candidate.photoKeys.some((key) => key === photoKeys[0]))
    : undefined;
  const text = source.text.replaceAll("{gecko}", gecko?.name ?? "This one");

  return {
    id: randomUUID(),
    authorId: author.id,
    kind: "post" as const,
    text,
    searchText: normalizeSearchText(text),
    mentions: getMentions(sample, text),
    photoKeys,
    photoDescriptions: [source.description],
    geckoIds: gecko ? [gecko.id] : [],
    geoCell: author.discoverable ? author.geoCell : null,
    editedAt: source.isEdited ? sample.getPastDate({ minutes: source.ageMinutes - 5 }) : null,
    createdAt: sample.getPastDate({ minutes: source.ageMinutes }),
  };
}

/** Spreads the comments evenly over the post's first hours. */
function buildComments(sample: SampleContext, postId: string, { threads, ageMinutes }: SamplePost) {
  const intervalMinutes = Math.floor(Math.min(ageMinutes, 600) / (threads.flat().length + 1));
  let position = 0;

  return threads.flatMap((lines) => {
    const threadId = randomUUID();
    return lines.map((line, index) => {
      const [handle = "", text = ""] = line.split(/: (.*)/s);
      position += 1;
      return {
        id: index === 0 ? threadId : randomUUID(),
        postId,
        parentId: index === 0 ? null : threadId,
        authorId: sample.getKeeper(handle).id,
        text,
        mentions: getMentions(sample, text),
        createdAt: sample.getPastDate({ minutes: ageMinutes - position * intervalMinutes }),
      };
    });
  });
}

/** Each other keeper likes the record with a chance of up to `maxPercent`, at some time since. */
function buildLikes(
  sample: SampleContext,
  record: { authorId: string; createdAt: Date },
  maxPercent: number,
) {
  const percent = sample.getRandomInteger(Math.floor(maxPercent / 5), maxPercent);
  const ageSeconds = Math.floor(
    (sample.getPastDate({}).getTime() - record.createdAt.getTime()) / 1000,
  );
  return sample.keepers
    .filter(({ id, status }) => id !== record.authorId && status === "active")
    .filter(() => sample.getRandomInteger(1, 100) <= percent)
    .map(({ id }) => ({
      userId: id,
      createdAt: sample.getPastDate({
        seconds: sample.getRandomInteger(Math.floor(ageSeconds / 2), ageSeconds),
      }),
    }));
}

export async function seedPosts(sample: SampleContext): Promise<void> {
  const { database } = sample.context;
  const publicGeckos = await database
    .select()
    .from(geckos)
    .where(isPublicGecko())
    .orderBy(geckos.idCode);
  const entries = await Promise.all(
    z
      .array(samplePostSchema)
      .parse(postData)
      .map(async (source) => ({ source, post: await buildPost(sample, publicGeckos, source) })),
  );
  const postRows = entries.map(({ post }) => post);
  const commentRows = entries.flatMap(({ source, post }) => buildComments(sample, post.id, source));
  const hashtagRows = postRows.flatMap(({ id: postId, text, createdAt }) =>
    extractHashtags(text).map((tag) => ({ postId, tag, createdAt })),
  );
  const savedRows = hashtagRows
    .filter(({ tag }) => SAVED_HASHTAGS.includes(tag))
    .flatMap(({ postId, createdAt }) =>
      SAVING_HANDLES.map((handle) => ({ postId, userId: sample.getKeeper(handle).id, createdAt })),
    );

  await database.insert(posts).values(postRows);
  await database.insert(comments).values(commentRows);
  await database.insert(postHashtags).values(hashtagRows);
  await database.insert(savedPosts).values(savedRows);
  await database
    .insert(postLikes)
    .values(
      postRows.flatMap((post) =>
        buildLikes(sample, post, 85).map((like) => ({ ...like, postId: post.id })),
      ),
    );
  await database
    .insert(commentLikes)
    .values(
      commentRows.flatMap((comment) =>
        buildLikes(sample, comment, 16).map((like) => ({ ...like, commentId: comment.id })),
      ),
    );
}
