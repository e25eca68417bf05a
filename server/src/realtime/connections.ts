import { eq } from "drizzle-orm";
import type { Server, Socket } from "socket.io";
import type { Context } from "../context.ts";
import { follows } from "../db/schema/users.ts";
import { authorizeSession } from "../http/access.ts";
import { toProblem } from "../http/problem.ts";
import { findSession, type Session } from "../modules/auth/sessions.ts";
import { listBlockedUserIds } from "../modules/visibility/blocks.ts";
import { getHandshakeToken, type SocketEvent } from "./add-socket-event.ts";
import {
  getAuthorRoom,
  getBlockedRoom,
  getCellRoom,
  getSessionRoom,
  getUserRoom,
  MODERATORS_ROOM,
} from "./rooms.ts";

async function listRooms({ database }: Context, { sessionId, user }: Session): Promise<string[]> {
  const [followees, blockedUserIds] = await Promise.all([
    database
      .select({ id: follows.followeeId })
      .from(follows)
      .where(eq(follows.followerId, user.id)),
    listBlockedUserIds(database, user.id),
  ]);
  return [
    getUserRoom(user.id),
    getSessionRoom(sessionId),
    ...followees.map(({ id }) => getAuthorRoom(id)),
    ...blockedUserIds.map(getBlockedRoom),
    ...(user.geoCell ? [getCellRoom(user.geoCell)] : []),
    ...(user.role === "moderator" ? [MODERATORS_ROOM] : []),
  ];
}

async function authenticateSocket(context: Context, socket: Socket): Promise<void> {
  const session = await authorizeSession(context, getHandshakeToken(socket), "authenticated");
  await socket.join(await listRooms(context, session));
}

/**
 * A room operation reaches only connected sockets, so a sign-out or block that commits during the
 * handshake misses this one. Both are read again once the socket is connected.
 */
async function recheckAccess(context: Context, socket: Socket): Promise<void> {
  const session = await findSession(context, getHandshakeToken(socket) ?? "");
  if (!session) return void socket.disconnect(true);
  const blockedUserIds = await listBlockedUserIds(context.database, session.user.id);
  await socket.join(blockedUserIds.map(getBlockedRoom));
}

function isAcknowledgement(value: unknown): value is (result: unknown) => void {
  return typeof value === "function";
}

function listenForEvent(context: Context, socket: Socket, event: SocketEvent): void {
  socket.on(event.name, (...eventArguments: unknown[]) => {
    const acknowledge = eventArguments.find(isAcknowledgement);
    event.handleEvent(context, socket, eventArguments[0]).then(
      (data) => acknowledge?.({ data: data ?? null }),
      (error: unknown) => {
        const problem = toProblem(error, context.logger);
        acknowledge?.({ error: problem });
      },
    );
  });
}

/** A refused handshake reaches the client as `connect_error`, with the Problem as its `data`. */
export function acceptConnections(context: Context, server: Server, events: SocketEvent[]): void {
  server.use((socket, next) => {
    authenticateSocket(context, socket).then(
      () => next(),
      (error: unknown) => {
        const problem = toProblem(error, context.logger);
        next(Object.assign(new Error(problem.code), { data: problem }));
      },
    );
  });
  server.on("connection", (socket) => {
    for (const event of events) listenForEvent(context, socket, event);
    recheckAccess(context, socket).catch((error: unknown) => {
      context.logger.warn({ error }, "Socket access check failed");
      // Closing the transport, not the socket, makes the client reconnect by itself.
      socket.conn.close();
    });
  });
}
