import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";

import { messageKeys } from "@/api/query-keys/messages";
import { useMessagesLiveUpdates } from "@/hooks/messages/use-messages-live-updates";
import { ChatScreen } from "@/screens/messages/chat-screen";
import { ConversationsScreen } from "@/screens/messages/conversations-screen";
import { createCurrentUser, createUserSummary } from "@/testing/factories";
import { createConversation, createMessage, createMessagePage } from "@/testing/message-factories";
import { apiServer, createProblemResponse, http } from "@/testing/mock-api";
import { renderWithProviders } from "@/testing/render-with-providers";
import { setOnline } from "@/testing/test-session";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn().mockResolvedValue(true) }));
jest.mock("expo-router", () => ({
  ...jest.requireActual("expo-router"),
  Stack: { Screen: () => null },
  useIsFocused: () => true,
}));

const user = createCurrentUser({ id: "user-1" });
const peer = createUserSummary({ id: "peer-1" });
const greeting = createMessage({ text: "Is she available?" });

function WithLiveUpdates({ children }) {
  useMessagesLiveUpdates();
  return children;
}

const renderScreen = (element, options) =>
  renderWithProviders(<WithLiveUpdates>{element}</WithLiveUpdates>, { user, ...options });

/** `getPage` receives the request's `after` value. */
function serveChat(getPage) {
  apiServer.use(
    http.get("/users/{id}/messages", async ({ query, response }) =>
      response(200).json(await getPage(query.get("after"))),
    ),
  );
}

function refuseChat() {
  apiServer.use(
    http.get("/users/{id}/messages", ({ response }) =>
      response.untyped(createProblemResponse(404, "not_found")),
    ),
  );
}

async function renderChat(options) {
  serveChat(() => createMessagePage([greeting]));
  const result = await renderScreen(<ChatScreen peerId={peer.id} />, options);
  await screen.findByText(greeting.text);
  return result;
}

async function sendText(text) {
  await fireEvent.changeText(screen.getByLabelText("Message"), text);
  await fireEvent.press(screen.getByRole("button", { name: "Send" }));
}

function acknowledgeMessages(socket) {
  socket.emitWithAck.mockImplementation(async (_, { id, text }) => ({
    data: { peer, message: createMessage({ id, text, sequenceNumber: 2, senderId: user.id }) },
  }));
}

describe("chat", () => {
  it("marks the peer's messages as read", async () => {
    const receivedBodies = [];
    apiServer.use(
      http.put("/users/{id}/messages/read", async ({ request, response }) => {
        receivedBodies.push(await request.json());
        return response(204).empty();
      }),
    );

    await renderChat();

    await waitFor(() => expect(receivedBodies).toEqual([{ sequenceNumber: 1 }]));
  });

  it("keeps a message pending offline and delivers it once online", async () => {
    const { socket } = await renderChat();
    acknowledgeMessages(socket);
    await act(() => setOnline(false));
    await sendText("Saturday works.");
    expect(screen.getByText("Pending")).toBeVisible();

    await act(() => setOnline(true));

    expect(await screen.findByText("Delivered")).toBeVisible();
    expect(socket.emitWithAck).toHaveBeenCalledTimes(1);
  });

  it("shows the read mark when the receipt arrives", async () => {
    const { socket } = await renderChat();
    acknowledgeMessages(socket);
    await sendText("Saturday works.");
    await screen.findByText("Delivered");
    const receipt = { readerId: peer.id, senderId: user.id, sequenceNumber: 2 };

    await act(() => socket.emitFromServer("message:read", { ...receipt, readAt: greeting.sentAt }));

    expect(await screen.findByText(/^Read /)).toBeVisible();
  });

  it("keeps a refused message with its reason", async () => {
    const { socket } = await renderChat();
    socket.emitWithAck.mockResolvedValue({
      error: { status: 404, code: "recipient_not_found", values: {}, errors: [] },
    });

    await sendText("Saturday works.");

    expect(await screen.findByText("Not sent · You can’t message this keeper.")).toBeVisible();
    expect(screen.getByText("Saturday works.")).toBeVisible();
  });

  it("neither keeps nor shows a message whose replay is acknowledged after a block", async () => {
    const { socket } = await renderChat();
    const message = createMessage({ text: "Replayed", sequenceNumber: 2, senderId: user.id });
    socket.emitWithAck.mockResolvedValue({ data: { message, peer: null } });

    await sendText("Replayed");

    await waitFor(() => expect(screen.queryByText("Replayed")).toBeNull());
  });

  it("keeps a live message that overtakes the history's response", async () => {
    const historyPage = Promise.withResolvers();
    serveChat(() => historyPage.promise);
    const { socket } = await renderScreen(<ChatScreen peerId={peer.id} />);
    const message = createMessage({ sequenceNumber: 2, text: "Live" });

    await act(() => socket.emitFromServer("message:new", { message, peer }));
    historyPage.resolve(createMessagePage([greeting]));

    expect(await screen.findByText("Live")).toBeVisible();
  });

  it("refuses to send more than 4,000 characters and keeps the text", async () => {
    const { socket } = await renderChat();

    await sendText("a".repeat(4001));

    expect(screen.getByText("4,001 / 4,000")).toBeVisible();
    expect(socket.emitWithAck).not.toHaveBeenCalled();
  });

  it("copies a message from its menu", async () => {
    await renderChat();

    await fireEvent(screen.getByText(greeting.text), "longPress");
    await fireEvent.press(screen.getByRole("button", { name: "Copy text" }));

    await waitFor(() => expect(setStringAsync).toHaveBeenCalledWith(greeting.text));
  });

  it("opens the menu of a message that is only a link", async () => {
    serveChat(() => createMessagePage([createMessage({ text: "https://example.com/deposit" })]));
    await renderScreen(<ChatScreen peerId={peer.id} />);

    await fireEvent(await screen.findByRole("link"), "longPress");

    expect(screen.getByRole("button", { name: "Report" })).toBeOnTheScreen();
  });

  it("links a mention that the server has resolved", async () => {
    const mentions = [{ handle: "nordgeck", userId: "user-2" }];
    serveChat(() => createMessagePage([createMessage({ text: "Ask @nordgeck", mentions })]));

    await renderScreen(<ChatScreen peerId={peer.id} />);

    expect(await screen.findByRole("link", { name: "@nordgeck" })).toBeOnTheScreen();
  });

  it("gives a suspended user no input", async () => {
    await renderChat({ user: { ...user, status: "suspended" } });

    expect(screen.getByText(/Your account is suspended/)).toBeVisible();
    expect(screen.queryByLabelText("Message")).toBeNull();
  });

  it("gives no input when the peer is unavailable", async () => {
    refuseChat();

    await renderScreen(<ChatScreen peerId={peer.id} />);

    expect(await screen.findByText("Conversation unavailable")).toBeVisible();
    expect(screen.queryByLabelText("Message")).toBeNull();
  });
});

describe("chat after a reconnect", () => {
  async function reconnectSocket(socket) {
    await act(() => socket.close());
    await act(() => socket.connect());
  }

  it("shows a missed message from the request after its sequence number", async () => {
    const { socket } = await renderChat();
    const missedMessage = createMessage({ sequenceNumber: 2, text: "Missed" });
    const unansweredReload = new Promise(() => undefined);
    serveChat((after) => (after === "1" ? createMessagePage([missedMessage]) : unansweredReload));

    await reconnectSocket(socket);

    expect(await screen.findByText("Missed")).toBeVisible();
    expect(screen.getByText(greeting.text)).toBeVisible();
  });

  it("shows a message that was sent between its first request and the connection", async () => {
    const historyPage = Promise.withResolvers();
    const missedPage = createMessagePage([createMessage({ sequenceNumber: 2, text: "Missed" })]);
    serveChat((after) => (after === "1" ? missedPage : historyPage.promise));
    const { socket, rerender } = await renderScreen(null);
    await act(() => socket.close());
    await rerender(<ChatScreen peerId={peer.id} />);
    await act(() => socket.connect());

    historyPage.resolve(createMessagePage([greeting]));

    expect(await screen.findByText("Missed")).toBeVisible();
  });

  it("drops a message that a moderator hid", async () => {
    const { socket } = await renderChat();
    serveChat(() => createMessagePage([], { lastSequenceNumber: 1 }));

    await reconnectSocket(socket);

    await waitFor(() => expect(screen.queryByText(greeting.text)).toBeNull());
  });

  it("shows a message that a moderator restored", async () => {
    const emptyPage = createMessagePage([], { lastSequenceNumber: 1 });
    serveChat(() => emptyPage);
    const { socket } = await renderScreen(<ChatScreen peerId={peer.id} />);
    await screen.findByText(/^Say hello/);
    serveChat((after) => (after ? emptyPage : createMessagePage([greeting])));

    await reconnectSocket(socket);

    expect(await screen.findByText(greeting.text)).toBeVisible();
  });

  it("erases the stored messages of a peer who blocked the user", async () => {
    const { socket, session } = await renderChat();
    refuseChat();

    await reconnectSocket(socket);

    await waitFor(() =>
      expect(session.queryClient.getQueryData(messageKeys.chat(peer.id))).toBeUndefined(),
    );
    expect(await screen.findByText("Conversation unavailable")).toBeVisible();
  });
});

describe("conversation list", () => {
  const otherPeer = createUserSummary({ handle: "eclair", displayName: "Élodie" });

  async function renderConversations() {
    const items = [createConversation(otherPeer), createConversation(peer)];
    apiServer.use(
      http.get("/conversations", ({ response }) => response(200).json({ items, nextCursor: null })),
    );
    const result = await renderScreen(<ConversationsScreen />);
    await screen.findByText("Élodie");
    return result;
  }

  it("shows a live message with its unread count", async () => {
    const { socket } = await renderConversations();
    const message = createMessage({
      conversationId: "with-peer-1",
      sequenceNumber: 2,
      text: "Live",
    });

    await act(() => socket.emitFromServer("message:new", { message, peer }));

    expect(await screen.findByRole("button", { name: /Live, 1 unread message$/ })).toBeVisible();
  });

  it("filters by name, ignoring accents", async () => {
    await renderConversations();

    await fireEvent.changeText(screen.getByLabelText("Search"), "elo");

    await waitFor(() => expect(screen.queryByText(peer.displayName)).toBeNull());
    expect(screen.getByText("Élodie")).toBeVisible();
  });
});
