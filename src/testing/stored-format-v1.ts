// Records as release 1.0 stores them. Devices keep these across updates, so they must not be edited:
// when a type below stops compiling, raise FORMAT_VERSION and convert the old shape in readRecord.
import type { CommentDraft } from "@/hooks/comments/use-comment-form";
import type { Operation, OperationType } from "@/state/offline-queue/operation";
import type { PostContent } from "@/state/offline-queue/operations/posts";

const createLocalPhoto = (id: string) => ({
  id,
  fileName: `user/${id}.jpg`,
  width: 2048,
  height: 1536,
});
const replyTarget = { commentId: "reply", threadId: "thread", handle: "nordgeck" };
const entry = { id: "entry", geckoId: "gecko", date: "2026-01-31", grams: 12.5, note: null };

export const V1_POST_DRAFT: PostContent = {
  kind: "post",
  text: "Half written",
  photos: [{ local: createLocalPhoto("draft-photo"), description: "On a leaf" }],
  geckoIds: ["gecko"],
};

export const V1_COMMENT_DRAFT: CommentDraft = { text: "@nordgeck thanks", replyTarget };

export const V1_PAYLOADS: { [Type in OperationType]: Operation<Type>["payload"] } = {
  createPost: {
    id: "post",
    kind: "post",
    text: "Fresh shed",
    photos: [{ local: createLocalPhoto("post-photo"), description: "On cork" }],
    geckoIds: ["gecko"],
  },
  createComment: { id: "comment", postId: "post", text: "Lovely", replyTarget },
  updatePost: { postId: "post", changes: { text: "Clean shed", photoDescriptions: ["On cork"] } },
  updateComment: { commentId: "comment", postId: "post", text: "Lovely" },
  setPostLike: { postId: "post", authorHandle: "nordgeck", isLiked: true },
  setPostSave: { postId: "post", authorHandle: "nordgeck", isSaved: true },
  setCommentLike: {
    comment: { id: "reply", postId: "post", parentId: "thread" },
    authorHandle: "nordgeck",
    isLiked: true,
  },
  createGecko: {
    geckoId: "gecko",
    isIdCodeGenerated: true,
    fields: {
      name: "Ember",
      idCode: "CG-1",
      sex: "female",
      hatchDate: "2024-03-01",
      hatchApprox: false,
      morph: "harlequin",
      traits: ["pinstripe"],
      photos: [{ local: createLocalPhoto("gecko-photo") }],
      sireId: null,
      damId: null,
      status: "active",
      visibility: "private",
      notes: "",
    },
  },
  updateGecko: { geckoId: "gecko", name: "Ember", changes: { notes: "Shy" } },
  deleteGecko: { geckoId: "gecko", name: "Ember" },
  createWeight: { geckoName: "Ember", entry, replaceExisting: false },
  updateWeight: { geckoName: "Ember", entry, changes: { grams: 12.5 } },
  deleteWeight: { geckoName: "Ember", entry },
  sendMessage: {
    id: "message",
    recipient: {
      id: "recipient",
      handle: "nordgeck",
      displayName: "Nordgeck",
      avatar: null,
      avatarUrl: null,
      country: "SE",
    },
    text: "Hello",
    photo: createLocalPhoto("message-photo"),
  },
  updateProfile: { bio: "Red projects", geoCell: null, avatar: null },
  createReport: {
    report: { id: "report", targetType: "post", targetId: "post", reason: "spam", detail: "" },
    owner: { id: "author", handle: "cheapcrests" },
  },
  setFollow: { keeperId: "author", handle: "nordgeck", isFollowing: true },
  blockUser: { id: "author", handle: "cheapcrests" },
};
