/** Every socket of one user. */
export const getUserRoom = (userId: string) => `user:${userId}`;

/** The sockets opened with one session's token. */
export const getSessionRoom = (sessionId: string) => `session:${sessionId}`;

/** The followers of an author. */
export const getAuthorRoom = (authorId: string) => `author:${authorId}`;

/** The users whose location is this cell. */
export const getCellRoom = (geoCell: string) => `cell:${geoCell}`;

/** The users who block this user or are blocked by them. */
export const getBlockedRoom = (userId: string) => `blocked:${userId}`;

/** The sockets that have this post open. */
export const getPostRoom = (postId: string) => `post:${postId}`;

export const MODERATORS_ROOM = "moderators";
