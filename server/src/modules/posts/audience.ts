import type { Context } from "../../context.ts";
import { getAuthorRoom, getCellRoom, getPostRoom, getUserRoom } from "../../realtime/rooms.ts";
import { listNearbyCells } from "../geo/geo-cell.ts";
import type { POST_EVENTS } from "./events.ts";
import type { PostReference } from "./queries.ts";

/** Everyone who can have the post on screen: in their feed or stories strip, or opened. */
export function listPostRooms({ id, authorId, kind, geoCell }: PostReference): string[] {
  const nearbyCells = kind === "post" && geoCell ? listNearbyCells(geoCell) : [];
  return [
    getUserRoom(authorId),
    getAuthorRoom(authorId),
    getPostRoom(id),
    ...nearbyCells.map(getCellRoom),
  ];
}

export function emitPostEvent(
  context: Context,
  name: keyof typeof POST_EVENTS,
  post: PostReference,
  rooms = listPostRooms(post),
): void {
  const { id: postId, authorId } = post;
  context.realtime.emit(name, { postId, authorId }, { rooms, actorId: authorId });
}
