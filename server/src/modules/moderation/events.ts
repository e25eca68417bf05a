export const MODERATION_EVENTS = {};
