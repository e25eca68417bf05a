export const ACTIVITY_EVENTS = {};
