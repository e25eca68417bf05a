export const COMMENT_EVENTS = {};
