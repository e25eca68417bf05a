import { focusManager, onlineManager } from "@tanstack/react-query";

import { maintainSocketConnection } from "@/state/session/socket-connection";
import { startTestSession } from "@/testing/test-session";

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
