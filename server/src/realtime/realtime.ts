import type { Server } from "socket.io";
import { getBlockedRoom, getUserRoom } from "./rooms.ts";
import type { ServerEvents } from "./server-events.ts";

interface Audience {
  rooms: string[];
  /** The user who caused the event. Nobody on either side of a block with them receives it. */
  actorId?: string;
  /** The owner of the record that the event is about, whose blocks apply in the same way. */
  ownerId?: string;
  /** For an event about a comment, the author of its post, whose blocks apply too. */
  postAuthorId?: string;
}

/** Reaches the sockets of every server process. Call it after the transaction has committed. */
export interface Realtime {
  emit<Name extends keyof ServerEvents>(
    name: Name,
    payload: ServerEvents[Name],
    audience: Audience,
  ): void;
  joinRoom(userId: string, room: string): void;
  leaveRoom(userId: string, room: string): void;
  disconnectRoom(room: string): void;
}

export function createRealtime(socketServer: Server): Realtime {
  return {
    emit(name, payload, { rooms, actorId, ownerId, postAuthorId }) {
      // Socket.IO reads an empty room list as "everyone".
      if (rooms.length === 0) return;
      const excludedRooms = [actorId, ownerId, postAuthorId]
        .filter((id) => id !== undefined)
        .map(getBlockedRoom);
      socketServer.to(rooms).except(excludedRooms).emit<string>(name, payload);
    },
    joinRoom: (userId, room) => socketServer.in(getUserRoom(userId)).socketsJoin(room),
    leaveRoom: (userId, room) => socketServer.in(getUserRoom(userId)).socketsLeave(room),
    disconnectRoom: (room) => socketServer.in(room).disconnectSockets(true),
  };
}
