import { createStoryGroup } from "@/testing/story-factories";

import { getStartFrameIndex, isGroupSeen, sortUnseenFirst } from "../story-groups";

it("starts at the first unseen photo", () => {
  expect(getStartFrameIndex(createStoryGroup({ photoCount: 3, seenPhotoCount: 2 }))).toBe(2);
});

it("starts a fully seen story from the beginning", () => {
  expect(getStartFrameIndex(createStoryGroup({ photoCount: 3, seenPhotoCount: 3 }))).toBe(0);
});

it("counts a partly seen story as unseen", () => {
  expect(isGroupSeen(createStoryGroup({ photoCount: 2, seenPhotoCount: 1 }))).toBe(false);
});

it("puts unseen keepers before seen ones", () => {
  const [seen, unseen] = [createStoryGroup({ seenPhotoCount: 1 }), createStoryGroup()];

  expect(sortUnseenFirst([seen, unseen])).toEqual([unseen, seen]);
});
