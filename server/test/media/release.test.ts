import { describe, expect, it, onTestFinished, vi } from "vitest";
import { deleteUnusedMediaJob } from "../../src/modules/media/jobs.ts";
import { postGecko } from "../support/geckos.ts";
import { lockTable, waitUntilBlockedOrSettled } from "../support/locks.ts";
import { createMessageInput, sendTestMessage } from "../support/messages.ts";
import { createPost, sendPost } from "../support/posts.ts";
import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer();

const releasePhoto = (key) => deleteUnusedMediaJob.run(server.context, { keys: [key] });

/** Sends a request after the job has chosen the photo and before it deletes the first file. */
async function sendDuringRelease(key, sendRequest) {
  const { storage } = server.context;
  const { deleteFile } = storage;
  let pendingResponse;
  const deleteSpy = vi.spyOn(storage, "deleteFile").mockImplementationOnce(async (name) => {
    pendingResponse = Promise.resolve(sendRequest());
    await waitUntilBlockedOrSettled(server, pendingResponse);
    await deleteFile(name);
  });
  onTestFinished(() => deleteSpy.mockRestore());
  await releasePhoto(key);
  return pendingResponse;
}

describe("a photo whose files are being deleted", () => {
  it.each([
    ["an avatar", (user, key) => user.patch("/me", { avatarKey: key })],
    ["a post", (user, key) => sendPost(user, { photoKeys: [key] })],
    ["a gecko", (user, key) => postGecko(user, { photoKeys: [key] })],
    [
      "a message",
      (user, key, peer) => user.post("/messages", createMessageInput(peer, { photoKey: key })),
    ],
  ])("is refused for %s", async (_recordName, attachPhoto) => {
    const [user, peer] = [await server.createUser(), await server.createUser()];
    const key = await user.uploadPhoto();

    const response = await sendDuringRelease(key, () => attachPhoto(user, key, peer));

    expect(response.body.code).toBe("photo_not_found");
  });
});

describe("a released photo keeps its files", () => {
  it("when an uncommitted message attaches it", async () => {
    const [sender, recipient] = [await server.createUser(), await server.createUser()];
    const photoKey = await sender.uploadPhoto();
    const unlockTable = await lockTable(server, "conversations");
    const pendingMessage = sendTestMessage(sender, recipient, { photoKey });
    await waitUntilBlockedOrSettled(server, pendingMessage);

    const pendingJob = releasePhoto(photoKey);
    await waitUntilBlockedOrSettled(server, pendingJob, 2);
    await unlockTable();
    await Promise.all([pendingMessage, pendingJob]);

    expect(await server.listStoredFiles()).toHaveLength(3);
  });

  it("while another record shows it", async () => {
    const user = await server.createUser();
    const avatarKey = await user.uploadPhoto();
    const post = await createPost(user, { photoKeys: [avatarKey] });
    await user.patch("/me", { avatarKey }).expect(200);

    await user.delete(`/posts/${post.id}`).expect(204);
    await server.runJobs();

    expect(await server.listStoredFiles()).toHaveLength(3);
  });
});
