import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { HttpResponse } from "msw";

import { saveQueueItem } from "@/state/offline-queue/queue-storage";
import { openUserStorage } from "@/state/session/user-session";
import { createCurrentUser, createUserSummary } from "@/testing/factories";
import { createFakeServices } from "@/testing/fake-services";
import { apiServer, http } from "@/testing/mock-api";
import { renderApp } from "@/testing/render-app";

const peer = createUserSummary({ displayName: "Tom K." });
const commentEvent = {
  id: "activity-1",
  kind: "comment",
  actorId: peer.id,
  actorHandle: "tom_k",
  postId: "post-1",
  commentId: "comment-1",
};

const pressControl = async (role, name) => fireEvent.press(await screen.findByRole(role, { name }));

async function enableNotification(name) {
  const app = await renderApp("/settings/notifications");
  await pressControl("switch", name);
  await waitFor(() => expect(screen.getByRole("switch", { name })).toBeChecked());
  return app;
}

function emitMessage({ socket, user }, senderId = peer.id) {
  const message = {
    id: "message-1",
    conversationId: "conversation-1",
    sequenceNumber: 1,
    senderId,
    recipientId: user.id,
    text: "Saturday works.",
    sentAt: "2026-01-01T00:00:00.000Z",
    readAt: null,
  };
  return act(async () => socket.emitFromServer("message:new", { message, peer }));
}

function tapNotification({ services }, path) {
  const [listener] = services.notifications.subscribeToTaps.mock.lastCall;
  return act(async () => listener(path));
}

describe("notifications", () => {
  it("only the kinds that are turned on raise one", async () => {
    const app = await enableNotification("Comments and mentions");

    await emitMessage(app);
    await act(async () => app.socket.emitFromServer("activity:new", commentEvent));

    expect(app.services.notifications.showNotification.mock.calls).toEqual([
      [
        {
          id: "activity-1",
          title: "@tom_k",
          body: "Commented on your post.",
          path: "/posts/post-1?commentId=comment-1",
        },
      ],
    ]);
  });

  it("the user's own message raises none", async () => {
    const app = await enableNotification("Messages");

    await emitMessage(app, app.user.id);

    expect(app.services.notifications.showNotification).not.toHaveBeenCalled();
  });

  it("a tap opens the chat, which then raises no more", async () => {
    const app = await enableNotification("Messages");
    const { showNotification } = app.services.notifications;
    await emitMessage(app);

    await tapNotification(app, showNotification.mock.lastCall[0].path);
    await waitFor(() => expect(app.getPathname()).toBe(`/chat/${peer.id}`));
    await emitMessage(app);

    expect(showNotification).toHaveBeenCalledTimes(1);
  });

  it("a denied permission leaves the switch off and explains why", async () => {
    const services = createFakeServices();
    services.notifications.requestPermission.mockResolvedValue("blocked");
    await renderApp("/settings/notifications", { services });

    await pressControl("switch", "Messages");

    expect(await screen.findByText(/turned off for Crestkin/)).toBeVisible();
    expect(screen.getByRole("switch", { name: "Messages" })).not.toBeChecked();
  });

  it("the weigh-in reminder is scheduled for the chosen day", async () => {
    const { services } = await enableNotification("Weekly weigh-in reminder");

    await pressControl("button", /Sunday/);
    await pressControl("radio", "Friday");

    await waitFor(() =>
      expect(services.notifications.scheduleWeekly).toHaveBeenLastCalledWith(
        expect.objectContaining({ path: "/weigh-all" }),
        { weekday: 6, hour: 19 },
      ),
    );
  });

  it("turning the reminder off cancels it", async () => {
    const { services } = await enableNotification("Weekly weigh-in reminder");
    services.notifications.cancelScheduled.mockClear();

    await pressControl("switch", "Weekly weigh-in reminder");

    expect(services.notifications.cancelScheduled).toHaveBeenCalledWith("weigh-in-reminder");
  });
});

it("choosing Korean changes the text at once", async () => {
  await renderApp("/settings/language");

  await pressControl("radio", "한국어");

  expect(await screen.findByText("휴대폰 설정 따르기")).toBeVisible();
});

it("the appearance reaches the native chrome", async () => {
  const { services } = await renderApp("/settings/appearance");

  await pressControl("radio", "Dark");

  expect(services.setColorScheme).toHaveBeenLastCalledWith("dark");
});

it("sign-out revokes the token, closes the socket and opens Sign-in", async () => {
  const onRevoke = jest.fn(() => new HttpResponse(null, { status: 204 }));
  apiServer.use(http.untyped.delete("*/auth/session", onRevoke));
  const app = await renderApp("/settings");

  await pressControl("button", "Sign out");

  await waitFor(() => expect(onRevoke).toHaveBeenCalled());
  expect(app.getPathname()).toBe("/sign-in");
  expect(app.socket.connected).toBe(false);
});

it("sign-out warns about unsent items, and declining keeps the session", async () => {
  const user = createCurrentUser();
  const payload = { id: "message-1", recipient: peer, text: "Saturday works." };
  saveQueueItem(openUserStorage(user.id), {
    id: "item-1",
    sequenceNumber: 1,
    createdAt: "2026-01-01T00:00:00.000Z",
    status: "failed",
    operation: { type: "sendMessage", payload },
  });
  const { services } = await renderApp("/settings", { user });
  services.showConfirmation.mockResolvedValueOnce(false);

  await pressControl("button", "Sign out");

  expect(services.showConfirmation.mock.lastCall[0].message).toBe(
    "1 item hasn’t been sent yet and will be lost, along with your drafts.",
  );
  expect(await services.tokenStore.getToken()).not.toBeNull();
});

it("a licence opens with its full text", async () => {
  await renderApp("/settings/licenses");

  await pressControl("button", /@babel\/runtime/);

  expect(await screen.findByText(/Sebastian McKenzie[^]*Permission is hereby/)).toBeOnTheScreen();
});

describe("Delete account", () => {
  async function typeHandle(handle) {
    const app = await renderApp("/settings/delete-account");
    await fireEvent.changeText(await screen.findByLabelText("Type your handle to confirm"), handle);
    return app;
  }

  it("stays disabled until the handle matches", async () => {
    await typeHandle("moss");

    expect(screen.getByRole("button", { name: "Delete my account" })).toBeDisabled();
  });

  it("a failure keeps the user signed in and says so", async () => {
    apiServer.use(http.untyped.delete("*/me", () => HttpResponse.error()));
    const app = await typeHandle("@Mossy");

    await pressControl("button", "Delete my account");

    expect(await screen.findByText(/Can’t reach Crestkin/)).toBeVisible();
    expect(app.getPathname()).toBe("/settings/delete-account");
  });
});
