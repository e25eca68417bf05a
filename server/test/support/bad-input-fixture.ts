import { randomUUID } from "node:crypto";
import * as fc from "fast-check";
import { createWeight } from "./geckos.ts";
import { createExternalAncestor, createFemale, createMale, createTransfer } from "./lineage.ts";
import { sendTestMessage } from "./messages.ts";
import { createComment, createPost } from "./posts.ts";
import { shareGecko } from "./sharing.ts";
import { createModerator } from "./users.ts";

/** In every text that only its owner may read. */
const PRIVATE_TEXT = "zqprivate";

export async function createKeeperWithRecords(server, privateText) {
  const user = await server.createUser({ geoCell: "1415:1798", country: "GB" });
  const recipient = await server.createUser();
  const [photoKey, privatePhotoKey] = [await user.uploadPhoto(), await user.uploadPhoto()];
  const privateSire = await createMale(user, {
    name: privateText,
    idCode: privateText,
    visibility: "private",
    photoKeys: [privatePhotoKey],
  });
  const publicFields = { status: "forBreeding", notes: privateText, sireId: privateSire.id };
  const female = await createFemale(user, publicFields);
  const male = await createMale(user, publicFields);
  const attachments = { photoKeys: [photoKey], geckoIds: [privateSire.id, female.id] };
  const post = await createPost(user, { ...attachments, text: "#ember" });
  return {
    user,
    photoKey,
    privatePhotoKey,
    privateSire,
    female,
    male,
    post,
    story: await createPost(user, { ...attachments, kind: "story" }),
    comment: await createComment(user, post.id),
    weight: await createWeight(user, female.id, { note: privateText }),
    ancestor: await createExternalAncestor(user),
    message: await sendTestMessage(user, recipient, { text: privateText }),
    transfer: await createTransfer(user, privateSire, recipient),
    shareUrl: await shareGecko(user, female.id),
  };
}

function listIdsByKind(records) {
  const { user, privateSire, female, male, post, story, comment } = records;
  const { weight, ancestor, message, transfer } = records;
  return {
    user: [user.id],
    photo: [records.photoKey, records.privatePhotoKey],
    gecko: [privateSire.id, female.id, male.id, ancestor.id],
    post: [post.id, story.id],
    comment: [comment.id],
    other: [weight.id, message.id, transfer.id],
  };
}

function getIdKind(fieldName) {
  if (/^(users|recipientId|authorId)$/.test(fieldName)) return "user";
  if (/key/i.test(fieldName)) return "photo";
  if (/gecko|sire|dam|male|ancestors/i.test(fieldName)) return "gecko";
  if (/^(posts|stories|postId|ids)$/.test(fieldName)) return "post";
  return /^(comments|parentId)$/.test(fieldName) ? "comment" : "other";
}

/** The caller's records in `own` and another keeper's in `other`, one of every kind. */
export async function createBadInputFixture(server) {
  const own = await createKeeperWithRecords(server, "own");
  const other = await createKeeperWithRecords(server, PRIVATE_TEXT);
  await sendTestMessage(other.user, own.user);
  const [ownIds, otherIds] = [listIdsByKind(own), listIdsByKind(other)];
  const everyId = [ownIds, otherIds].flatMap((ids) => Object.values(ids).flat());

  function createIdArbitrary(fieldName) {
    const kind = getIdKind(fieldName);
    return fc.oneof(
      { arbitrary: fc.constantFrom(...ownIds[kind], ...otherIds[kind]), weight: 3 },
      fc.constantFrom(...everyId, randomUUID()),
    );
  }

  return {
    own,
    other,
    moderator: await createModerator(server),
    knownValues: {
      createIdArbitrary,
      handles: [own.user.handle, other.user.handle, "free_handle"],
      texts: ["Ember", "lilly-white", "zqpriv", `@${other.user.handle} #ember`, "1415:1798"],
    },
    /** The private text, or a signed URL of the private photo. */
    privateDataPattern: new RegExp(`${PRIVATE_TEXT}|/media/${other.privatePhotoKey}/\\w+\\?`),
  };
}
