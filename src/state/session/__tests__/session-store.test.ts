import { focusManager, onlineManager } from "@tanstack/react-query";

import { accountKeys } from "@/api/query-keys/account";
import { createSessionStore } from "@/state/session/session-store";
import { maintainSocketConnection } from "@/state/session/socket-connection";
import { createCurrentUser } from "@/testing/factories";
import { apiServer, createProblemResponse, http } from "@/testing/mock-api";
import { startTestSession } from "@/testing/test-session";

function sendUnauthorizedRequest(session) {
  apiServer.use(http.untyped.get("*/me", () => createProblemResponse(401, "unauthenticated")));
  return session.api.GET("/me");
}

describe("the session store", () => {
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
});

describe("the socket connection", () => {
  let stopConnection;

  async function connectSession() {
    const testSession = await startTestSession();
    stopConnection = maintainSocketConnection(testSession.session);
    return testSession;
  }

  afterEach(() => stopConnection());

  it("closes in the background and opens in the foreground", async () => {
    const { socket } = await connectSession();

    focusManager.setFocused(false);
    expect(socket.connected).toBe(false);

    focusManager.setFocused(true);
    expect(socket.connected).toBe(true);
  });

  it("opens as soon as the network returns", async () => {
    const { socket } = await connectSession();
    onlineManager.setOnline(false);

    onlineManager.setOnline(true);

    expect(socket.connected).toBe(true);
  });

  it("reconnects after a disconnect by the server", async () => {
    const { socket } = await connectSession();
    jest.useFakeTimers();

    socket.close("io server disconnect");
    jest.advanceTimersByTime(1500);

    expect(socket.connected).toBe(true);
  });

  it("marks the server unreachable from a failed attempt until it connects", async () => {
    const { socket, session } = await connectSession();
    socket.close();

    socket.failConnectionAttempt();
    expect(session.store.getState().isServerUnreachable).toBe(true);

    socket.connect();
    expect(session.store.getState().isServerUnreachable).toBe(false);
  });
});
