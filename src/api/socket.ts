import { io, type Socket } from "socket.io-client";

import { API_URL } from "./api-url";
import type { Schemas } from "./types";

export type ServerEvents = Schemas["ServerEvents"];
export type ClientEvents = Schemas["ClientEvents"];

export type AppSocket = Socket;

export function createSocket(token: string): AppSocket {
  return io(API_URL, {
    transports: ["websocket"],
    auth: { token },
    autoConnect: false,
    // Without it, socket.io would share one manager between consecutive users.
    forceNew: true,
    reconnectionDelayMax: 10_000,
  });
}

/** Returns the unsubscribe function. */
export function subscribeToEvent<Name extends keyof ServerEvents>(
  socket: AppSocket,
  name: Name,
  listener: (payload: ServerEvents[Name]) => void,
): () => void {
  const eventName: string = name;
  socket.on(eventName, listener);
  return () => void socket.off(eventName, listener);
}
