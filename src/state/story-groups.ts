import type { Schemas } from "@/api/types";

export type StoryGroup = Schemas["StoryGroup"];
type Story = Schemas["Story"];

/** One photo of a story, shown for five seconds. */
export type StoryFrame = { story: Story; photo: Story["photos"][number]; photoIndex: number };

export function listFrames(group: StoryGroup): StoryFrame[] {
  return group.stories.flatMap((story) =>
    story.photos.map((photo, photoIndex) => ({ story, photo, photoIndex })),
  );
}

export function isFrameSeen({ story, photoIndex }: StoryFrame): boolean {
  return photoIndex < story.seenPhotoCount;
}

export function isGroupSeen(group: StoryGroup): boolean {
  return listFrames(group).every(isFrameSeen);
}

/** The first unseen frame, or the first frame when all are seen. */
export function getStartFrameIndex(group: StoryGroup): number {
  return Math.max(
    0,
    listFrames(group).findIndex((frame) => !isFrameSeen(frame)),
  );
}

export function sortUnseenFirst(groups: StoryGroup[]): StoryGroup[] {
  return [...groups.filter((group) => !isGroupSeen(group)), ...groups.filter(isGroupSeen)];
}

/** Also removes each group that has no story left. */
export function removeStories(groups: StoryGroup[], shouldRemove: (story: Story) => boolean) {
  return groups
    .map((group) => ({ ...group, stories: group.stories.filter((story) => !shouldRemove(story)) }))
    .filter((group) => group.stories.length > 0);
}

export function removeExpiredStories(groups: StoryGroup[], nowMs: number): StoryGroup[] {
  return removeStories(groups, (story) => Date.parse(story.expiresAt) <= nowMs);
}

export function markFrameSeen(groups: StoryGroup[], frame: StoryFrame): StoryGroup[] {
  return groups.map((group) => ({
    ...group,
    stories: group.stories.map((story) =>
      story.id === frame.story.id
        ? { ...story, seenPhotoCount: Math.max(story.seenPhotoCount, frame.photoIndex + 1) }
        : story,
    ),
  }));
}

/** Appends a story to its author's group, once. A new group goes first. */
export function addStory(
  groups: StoryGroup[],
  author: StoryGroup["author"],
  story: Story,
): StoryGroup[] {
  const authorGroup = groups.find((group) => group.author.id === author.id);
  if (!authorGroup) return [{ author, stories: [story] }, ...groups];
  if (authorGroup.stories.some(({ id }) => id === story.id)) return groups;
  return groups.map((group) =>
    group === authorGroup ? { ...group, stories: [...group.stories, story] } : group,
  );
}
