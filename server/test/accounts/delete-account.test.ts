import { sql } from "drizzle-orm";
import { describe, expect, it, vi } from "vitest";
import { createGecko } from "../support/geckos.ts";
import { createTransfer } from "../support/lineage.ts";
import { sendTestMessage } from "../support/messages.ts";
import { createPost } from "../support/posts.ts";
import { createSharedGecko } from "../support/sharing.ts";
import { CODE_VERIFIER, getSignInCode, signIn, startProvider } from "../support/sign-in.ts";
import { createTestClient } from "../support/test-client.ts";
import { startTestServer } from "../support/test-server.ts";
import { followUser } from "../support/users.ts";

const { identityProviders } = await startProvider();
const server = await startTestServer({ identityProviders });

const deleteAccount = (user) => user.delete(`/me?handle=${user.handle}`);

async function signInWith(provider) {
  const { token, user } = await signIn(server, provider, "subject-1");
  return { ...user, ...createTestClient(server.url, token) };
}

describe("DELETE /me", () => {
  it("refuses a handle that is not the caller's and keeps the account", async () => {
    const user = await server.createUser();

    const response = await user.delete("/me?handle=someone_else").expect(422);

    expect(response.body.code).toBe("handle_mismatch");
    await user.get("/me").expect(200);
  });

  it("accepts the handle in any case", async () => {
    const user = await server.createUser({ handle: "Mossy" });

    await user.delete("/me?handle=mOSSY").expect(204);
  });

  it("is open to a suspended user", async () => {
    const user = await server.createUser({ status: "suspended" });

    await deleteAccount(user).expect(204);
  });

  it("ends the sessions and closes the sockets", async () => {
    const user = await server.createUser();
    const { socket } = await user.connectSocket();

    await deleteAccount(user).expect(204);

    await user.get("/me").expect(401);
    await vi.waitUntil(() => socket.disconnected, { timeout: 15_000 });
  });

  it("hides the profile, posts, geckos and share pages before any job runs", async () => {
    const [user, viewer] = [await server.createUser(), await server.createUser()];
    const post = await createPost(user);
    const gecko = await createSharedGecko(user);
    await server.getPublicUrl(gecko.url).expect(200);

    await deleteAccount(user).expect(204);

    await viewer.get(`/users/${user.id}`).expect(404);
    await viewer.get(`/posts/${post.id}`).expect(404);
    await viewer.get(`/geckos/${gecko.id}`).expect(404);
    await server.getPublicUrl(gecko.url).expect(404);
  });

  it.each([
    ["a follower", followUser],
    ["a conversation's other member", sendTestMessage],
  ])("tells the open app of %s", async (_peerName, arrangeRelation) => {
    const [user, peer] = [await server.createUser(), await server.createUser()];
    await arrangeRelation(peer, user);
    const socket = await peer.connectSocket();

    await deleteAccount(user).expect(204);

    expect(await socket.waitForEvents("user:visibility")).toEqual([
      { userId: user.id, isVisible: false },
    ]);
  });

  it("cancels a pending transfer", async () => {
    const [user, recipient] = [await server.createUser(), await server.createUser()];
    const transfer = await createTransfer(user, await createGecko(user), recipient);

    await deleteAccount(user).expect(204);

    const { body } = await recipient.post(`/transfers/${transfer.id}/accept`);
    expect(body.code).toBe("transfer_closed");
  });

  it("invalidates an unused sign-in code", async () => {
    const user = await signInWith("google");
    const code = await getSignInCode(server, "google", "subject-1");

    await deleteAccount(user).expect(204);

    const { body } = await server.anonymous.post("/auth/session", {
      code,
      codeVerifier: CODE_VERIFIER,
    });
    expect(body.code).toBe("sign_in_code_invalid");
  });

  it("gives the same provider identity a new account", async () => {
    const user = await signInWith("google");
    await deleteAccount(user).expect(204);

    const newUser = await signInWith("google");

    expect(newUser.id).not.toBe(user.id);
  });
});

describe("Apple's grant", () => {
  it("is revoked with the refresh token that Apple issued", async () => {
    const exchangeSpy = vi.spyOn(identityProviders.apple, "exchangeCode");
    const revokeSpy = vi.spyOn(identityProviders.apple, "revokeRefreshToken");
    await deleteAccount(await signInWith("apple")).expect(204);

    await server.runJobs();

    const { refreshToken } = await exchangeSpy.mock.results[0].value;
    expect(revokeSpy).toHaveBeenCalledExactlyOnceWith(refreshToken);
    expect(revokeSpy).toHaveResolved();
    vi.restoreAllMocks();
  });

  it("is revoked on a retry when Apple is unavailable, without delaying the erasure", async () => {
    vi.spyOn(server.context.logger, "error").mockReturnValue(undefined);
    const revokeSpy = vi.spyOn(identityProviders.apple, "revokeRefreshToken");
    revokeSpy.mockRejectedValueOnce(new Error("Service unavailable"));
    await deleteAccount(await signInWith("apple")).expect(204);

    await server.runJobs();
    const { rowCount: userCount } = await server.database.execute(sql`select from users`);
    await server.database.execute(
      sql`select graphile_worker.reschedule_jobs(array_agg(id), run_at => now()) from graphile_worker.jobs`,
    );
    await server.runJobs();

    expect(userCount).toBe(0);
    expect(revokeSpy.mock.settledResults.map(({ type }) => type)).toEqual([
      "rejected",
      "fulfilled",
    ]);
    vi.restoreAllMocks();
  });
});
