export const MESSAGE_EVENTS = {};
