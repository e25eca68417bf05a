import { act, screen } from "@testing-library/react-native";

import { ChatScreen } from "@/screens/messages/chat-screen";
import { MessageStatus } from "@/screens/messages/message-status";
import { cacheMessage, cacheReadReceipt } from "@/state/messages/message-cache";
import { createCurrentUser } from "@/testing/factories";
import { createMessage, createMessagePage } from "@/testing/message-factories";
import { apiServer, http } from "@/testing/mock-api";
import { renderWithProviders } from "@/testing/render-with-providers";

// Every render of an own message's row renders its status.
jest.mock("@/screens/messages/message-status", () => ({
  ...jest.requireActual("@/screens/messages/message-status"),
  MessageStatus: jest.fn(() => null),
}));
jest.mock("expo-router", () => ({
  ...jest.requireActual("expo-router"),
  Stack: { Screen: () => null },
  useIsFocused: () => true,
}));

const user = createCurrentUser({ id: "user-1" });
const createOwnMessage = (sequenceNumber) =>
  createMessage({ sequenceNumber, senderId: user.id, text: `Number ${sequenceNumber}` });

async function renderLongChat(messageCount) {
  const messages = Array.from({ length: messageCount }, (_, index) => createOwnMessage(index + 1));
  const page = createMessagePage(messages.reverse());
  apiServer.use(http.get("/users/{id}/messages", ({ response }) => response(200).json(page)));
  const { session } = await renderWithProviders(<ChatScreen peerId={page.peer.id} />, { user });
  await screen.findAllByText(/^Number/);
  return { session, peer: page.peer };
}

it("mounts a bounded number of 5,000 messages", async () => {
  await renderLongChat(5000);

  expect(screen.getAllByText(/^Number/).length).toBeLessThan(40);
});

it("renders only a new message's row", async () => {
  const { session, peer } = await renderLongChat(5);
  MessageStatus.mockClear();

  await act(() => cacheMessage(session.queryClient, { message: createOwnMessage(6), peer }));

  await screen.findByText("Number 6");
  const renderedTexts = MessageStatus.mock.calls.map(([{ row }]) => row.message.text);
  expect(renderedTexts).toEqual(["Number 6"]);
});

it("renders no message's row for a read receipt", async () => {
  const { session, peer } = await renderLongChat(5);
  const readAt = "2027-01-10T20:01:00.000Z";
  const receipt = { readerId: peer.id, senderId: user.id, sequenceNumber: 5, readAt };
  MessageStatus.mockClear();

  await act(() => cacheReadReceipt(session.queryClient, user.id, receipt));

  await screen.findByText(/^Read /);
  expect(MessageStatus).not.toHaveBeenCalled();
});
