import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createUserSummary } from "@/testing/factories";
import { createFakeServices } from "@/testing/fake-services";
import { renderApp, tapNotification } from "@/testing/render-app";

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
  await emitMessage(app);

  expect(app.getPathname()).toBe(`/chat/${peer.id}`);
  expect(showNotification).toHaveBeenCalledTimes(1);
});

it("a permission that can still be requested shows no warning", async () => {
  const services = createFakeServices();
  services.notifications.requestPermission.mockResolvedValue("denied");
  await renderApp("/settings/notifications", { services });

  await pressControl("switch", "Messages");

  expect(services.notifications.requestPermission).toHaveBeenCalled();
  expect(screen.queryByText(/turned off for Crestkin/)).toBeNull();
});

it("a blocked permission leaves the switch off and explains why", async () => {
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
