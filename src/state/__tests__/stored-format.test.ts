import { waitFor } from "@testing-library/react-native";

import { loadDraft, saveDraft } from "@/state/drafts";
import { getOperationPhotos } from "@/state/offline-queue/operation";
import { createSessionQueue } from "@/state/offline-queue/session-queue";
import { apiServer, http } from "@/testing/mock-api";
import { createPost } from "@/testing/post-factories";
import { V1_COMMENT_DRAFT, V1_PAYLOADS, V1_POST_DRAFT } from "@/testing/stored-format-v1";
import { startTestSession } from "@/testing/test-session";

const createItemRecord = (type, { formatVersion = 1, sequenceNumber = 1 } = {}) => ({
  formatVersion,
  value: {
    id: type,
    sequenceNumber,
    createdAt: "2026-01-31T12:00:00.000Z",
    status: "pending",
    operation: { type, payload: V1_PAYLOADS[type] },
  },
});

/** Opens the queue over a store that an earlier launch left with `recordsByKey`. */
async function restoreQueue(recordsByKey = {}) {
  const { session, services } = await startTestSession();
  const { storage } = session;
  for (const [key, record] of Object.entries(recordsByKey))
    storage.set(key, JSON.stringify(record));
  const readStored = (key) => JSON.parse(storage.getString(key));
  return { queue: createSessionQueue(session, services), storage, readStored, ...services };
}

describe("writing", () => {
  it("a queue item names its format version and operation type", async () => {
    const { queue, readStored } = await restoreQueue();

    const id = queue.enqueueOperation({ type: "createPost", payload: V1_PAYLOADS.createPost });

    expect(readStored(`offline-queue.${id}`)).toEqual({
      formatVersion: 1,
      value: { ...createItemRecord("createPost").value, id, createdAt: expect.any(String) },
    });
  });

  it("a draft names its format version", async () => {
    const { storage, readStored } = await restoreQueue();

    saveDraft(storage, "post", V1_POST_DRAFT);

    expect(readStored("draft.post")).toEqual({ formatVersion: 1, value: V1_POST_DRAFT });
  });
});

describe("reading version 1", () => {
  it("every operation type loads in order, with its photo files", async () => {
    const types = Object.keys(V1_PAYLOADS);
    const records = types.map((type, sequenceNumber) => [
      `offline-queue.${type}`,
      createItemRecord(type, { sequenceNumber }),
    ]);

    const { queue } = await restoreQueue(Object.fromEntries(records.reverse()));

    const operations = queue.store.getState().items.map(({ operation }) => operation);
    expect(operations.map(({ type }) => type)).toEqual(types);
    expect(operations.flatMap(getOperationPhotos).map(({ fileName }) => fileName)).toEqual([
      "user/post-photo.jpg",
      "user/gecko-photo.jpg",
      "user/message-photo.jpg",
    ]);
  });

  it("a stored post is sent with its photo", async () => {
    const requestBodies = [];
    apiServer.use(
      http.post("/posts", async ({ request, response }) => {
        requestBodies.push(await request.json());
        return response(201).json({ ...createPost(), isDeleted: false });
      }),
    );
    const { queue } = await restoreQueue({
      "offline-queue.createPost": createItemRecord("createPost"),
    });

    queue.startSending(jest.fn());

    await waitFor(() => expect(queue.store.getState().items).toEqual([]));
    expect(requestBodies).toEqual([
      {
        id: "post",
        kind: "post",
        text: "Fresh shed",
        geckoIds: ["gecko"],
        photoKeys: ["post-photo"],
        photoDescriptions: ["On cork"],
      },
    ]);
  });

  it.each([
    ["post", V1_POST_DRAFT],
    ["comment.post", V1_COMMENT_DRAFT],
  ])("the draft %s loads", async (draftKey, value) => {
    const { storage } = await restoreQueue({ [`draft.${draftKey}`]: { formatVersion: 1, value } });

    expect(loadDraft(storage, draftKey)).toEqual(value);
  });
});

it("records of another version are not used, and keep their keys and photo files", async () => {
  const recordsByKey = {
    "offline-queue.createPost": createItemRecord("createPost", { formatVersion: 2 }),
    "draft.post": { formatVersion: 2, value: V1_POST_DRAFT },
    "photo-file.user/post-photo.jpg": true,
    "photo-file.user/draft-photo.jpg": true,
  };
  const { queue, storage, photoFiles } = await restoreQueue(recordsByKey);

  queue.startSending(jest.fn());

  expect(queue.store.getState().items).toEqual([]);
  expect(loadDraft(storage, "post")).toBeUndefined();
  expect(storage.getAllKeys()).toEqual(expect.arrayContaining(Object.keys(recordsByKey)));
  expect(photoFiles.deleteFile).not.toHaveBeenCalled();
});
