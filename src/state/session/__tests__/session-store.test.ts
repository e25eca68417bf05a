import { accountKeys } from "@/api/query-keys/account";
import { createSessionStore } from "@/state/session/session-store";
import { createCurrentUser } from "@/testing/factories";
import { apiServer, createProblemResponse, http } from "@/testing/mock-api";
import { startTestSession } from "@/testing/test-session";

function sendUnauthorizedRequest(session) {
  apiServer.use(http.untyped.get("*/me", () => createProblemResponse(401, "unauthenticated")));
  return session.api.GET("/me");
}

it("restores the latest user without a request", async () => {
  const { user, services, session } = await startTestSession();
  session.queryClient.setQueryData(accountKeys.currentUser, { ...user, displayName: "Renamed" });
  apiServer.resetHandlers();
  const restartedStore = createSessionStore(services);

  await restartedStore.getState().restoreSession();

  expect(restartedStore.getState().session.store.getState().user.displayName).toBe("Renamed");
});

it("a 401 clears the token and closes the socket", async () => {
  const { services, session, sessionStore, socket } = await startTestSession();
  socket.connect();

  await sendUnauthorizedRequest(session);

  expect(sessionStore.getState()).toMatchObject({ session: null, endReason: "expired" });
  expect(await services.tokenStore.getToken()).toBeNull();
  expect(socket.connected).toBe(false);
});

it("after a 401, stored data returns for that user and for no other", async () => {
  const { user, session } = await startTestSession();
  session.storage.set("draft", "Private");
  await sendUnauthorizedRequest(session);

  const otherUser = await startTestSession();
  const sameUser = await startTestSession({ user });

  expect(otherUser.session.storage.getAllKeys()).toEqual([]);
  expect(sameUser.session.storage.getString("draft")).toBe("Private");
});

it("a late 401 for an earlier user leaves the current user signed in", async () => {
  const { session: earlierSession, sessionStore } = await startTestSession();
  const user = createCurrentUser();
  await sessionStore.getState().startSession("second-token", user);

  await sendUnauthorizedRequest(earlierSession);

  expect(sessionStore.getState().session.userId).toBe(user.id);
});

it("sign-out erases the user's storage, photos, images and notifications", async () => {
  const { user, services, session, sessionStore } = await startTestSession();
  await session.queryClient.fetchQuery({
    queryKey: ["geckos"],
    queryFn: () => [],
    meta: { persist: true },
  });

  await sessionStore.getState().endSession(session, "signedOut");

  expect(session.storage.getAllKeys()).toEqual([]);
  expect(services.photoFiles.deleteUserFiles).toHaveBeenCalledWith(user.id);
  expect(services.clearCaches).toHaveBeenCalled();
  expect(services.notifications.clearNotifications).toHaveBeenCalled();
});

it("sign-out cancels the user's uploads", async () => {
  const { services, session, sessionStore } = await startTestSession();
  await session.uploadMedia({ id: "photo-1", fileName: "1.jpg" });
  const [{ signal }] = services.photoFiles.uploadFile.mock.lastCall;

  await sessionStore.getState().endSession(session, "signedOut");

  expect(signal.aborted).toBe(true);
});

it("a user's storage recovers a damaged file instead of discarding it", async () => {
  const createSpy = jest.spyOn(jest.requireMock("react-native-mmkv"), "createMMKV");

  const { user } = await startTestSession();

  expect(createSpy).toHaveBeenCalledWith({
    id: `user-${user.id}`,
    recoveryStrategy: "recover-on-error",
  });
});
