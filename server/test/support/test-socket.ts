import { io } from "socket.io-client";
import { onTestFinished, vi } from "vitest";

/** A connected socket that records what it receives and closes when the test ends. */
export async function connectSocket(serverUrl, token) {
  const socket = io(serverUrl, { transports: ["websocket"], auth: { token }, reconnection: false });
  onTestFinished(() => void socket.close());
  const events = [];
  socket.onAny((name, payload) => events.push({ name, payload }));
  await new Promise((resolve, reject) => {
    socket.once("connect", resolve).once("connect_error", reject);
  });

  /** The payloads received so far. To show that an event is absent, wait for a later one first. */
  const getEvents = (name) =>
    events.filter((event) => event.name === name).map((event) => event.payload);

  /** Resolves to the payloads of `name` once there are at least `count`. */
  const waitForEvents = (name, count = 1) =>
    vi.waitUntil(() => getEvents(name).length >= count && getEvents(name), {
      timeout: 15_000,
      interval: 5,
    });

  /** Emits a client event and resolves to its acknowledgement, `{ data }` or `{ error }`. */
  const sendEvent = (name, payload) => socket.timeout(15_000).emitWithAck(name, payload);

  return { socket, getEvents, waitForEvents, sendEvent };
}
