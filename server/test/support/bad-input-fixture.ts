import { randomUUID } from "node:crypto";
import * as fc from "fast-check";

/** In every text that only its owner may read. */
export const PRIVATE_TEXT = "zqprivate";

async function createRecord(user, path, fields) {
  const id = randomUUID();
  const response = await user.post(path, { id, ...fields });
  if (!response.ok) throw new Error(`POST ${path} answered ${response.status}: ${response.text}`);
  return id;
}

async function createRecords(server, user, privateText) {
  const [photoKey, privatePhotoKey] = [await user.uploadPhoto(), await user.uploadPhoto()];
  const sireId = await createRecord(user, "/geckos", {
    name: privateText,
    idCode: privateText,
    sex: "male",
    visibility: "private",
    photoKeys: [privatePhotoKey],
  });
  const geckoId = await createRecord(user, "/geckos", {
    name: "Ember",
    sex: "female",
    visibility: "public",
    status: "forBreeding",
    notes: privateText,
    sireId,
  });
  const weight = { date: "2026-06-01", grams: 30, note: privateText };
  const postId = await createRecord(user, "/posts", {
    photoKeys: [photoKey],
    geckoIds: [sireId, geckoId],
  });
  const recipient = await server.createUser();
  return {
    privatePhotoKey,
    ids: {
      user: [user.id],
      photo: [photoKey, privatePhotoKey],
      gecko: [sireId, geckoId],
      post: [postId],
      comment: [await createRecord(user, `/posts/${postId}/comments`, { text: "Ember" })],
      other: [
        await createRecord(user, `/geckos/${geckoId}/weights`, weight),
        await createRecord(user, "/messages", { recipientId: recipient.id, text: privateText }),
        await createRecord(user, "/transfers", { geckoId: sireId, handle: recipient.handle }),
      ],
    },
  };
}

function getIdKind(fieldName) {
  if (/^(users|recipientId|authorId)$/.test(fieldName)) return "user";
  if (/key/i.test(fieldName)) return "photo";
  if (/gecko|sire|dam|male/i.test(fieldName)) return "gecko";
  if (/^(posts|postId|ids)$/.test(fieldName)) return "post";
  return /^(comments|parentId)$/.test(fieldName) ? "comment" : "other";
}

/** A caller and another keeper, each with one record of every kind. */
export async function createBadInputFixture(server) {
  const [caller, owner] = [await server.createUser(), await server.createUser()];
  const ownRecords = await createRecords(server, caller, "own");
  const otherRecords = await createRecords(server, owner, PRIVATE_TEXT);
  const everyId = [ownRecords, otherRecords].flatMap(({ ids }) => Object.values(ids).flat());

  function createId(fieldName) {
    const kind = getIdKind(fieldName);
    return fc.oneof(
      {
        arbitrary: fc.constantFrom(...ownRecords.ids[kind], ...otherRecords.ids[kind]),
        weight: fieldName === "id" ? 1 : 6,
      },
      fc.constantFrom(...everyId),
      { arbitrary: fc.uuid({ version: 4 }), weight: fieldName === "id" ? 6 : 1 },
    );
  }

  return {
    caller,
    knownValues: {
      createId,
      handles: [caller.handle, owner.handle],
      texts: ["Ember", "lilly-white", "zqpriv"],
    },
    /** The private text, or a signed URL of the private photo. */
    privateDataPattern: new RegExp(
      `${PRIVATE_TEXT}|/media/${otherRecords.privatePhotoKey}/\\w+\\?`,
    ),
  };
}
