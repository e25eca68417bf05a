import type { ClientEvents, ServerEvents } from "@/api/socket";

type Listener = (payload: unknown) => void;

function createEmitter() {
  const listenersByName = new Map<string, Set<Listener>>();
  return {
    on(name: string, listener: Listener) {
      listenersByName.set(name, new Set(listenersByName.get(name)).add(listener));
    },
    off(name: string, listener: Listener) {
      listenersByName.get(name)?.delete(listener);
    },
    dispatch(name: string, payload?: unknown) {
      listenersByName.get(name)?.forEach((listener) => listener(payload));
    },
  };
}

function buildSocket(auth: { token: string }) {
  const { on, off, dispatch } = createEmitter();
  const socket = {
    auth,
    connected: false,
    active: false,
    on,
    off,
    once(name: string, listener: Listener) {
      const listenOnce: Listener = (payload) => {
        off(name, listenOnce);
        listener(payload);
      };
      on(name, listenOnce);
    },
    connect() {
      socket.active = socket.connected = true;
      dispatch("connect");
    },
    disconnect: () => socket.close("io client disconnect"),
    timeout: () => ({ emitWithAck }),
    emit: jest.fn<void, [name: keyof ClientEvents, payload: unknown]>(),
    /** Give it an implementation to acknowledge client events. */
    emitWithAck: jest.fn<Promise<unknown>, [name: keyof ClientEvents, payload: unknown]>(),

    emitFromServer: <Name extends keyof ServerEvents>(name: Name, payload: ServerEvents[Name]) =>
      dispatch(name, payload),
    /** Ends the connection with a socket.io disconnect reason. */
    close(reason = "transport close") {
      const wasConnected = socket.connected;
      socket.connected = false;
      socket.active = !reason.startsWith("io ");
      if (wasConnected) dispatch("disconnect", reason);
    },
    failConnectionAttempt: () => dispatch("connect_error", new Error("websocket error")),
  };
  const emitWithAck = (name: keyof ClientEvents, payload: unknown): Promise<unknown> =>
    socket.emitWithAck(name, payload);
  return socket;
}

export type FakeSocket = ReturnType<typeof buildSocket>;

let latestSocket: FakeSocket | undefined;

/** Replaces `io` of socket.io-client. */
export function createFakeSocket(_url: string, options: { auth: { token: string } }): FakeSocket {
  latestSocket = buildSocket(options.auth);
  return latestSocket;
}

/** The socket of the most recent session. */
export function getFakeSocket(): FakeSocket {
  if (!latestSocket) throw new Error("getFakeSocket requires a started session");
  return latestSocket;
}
