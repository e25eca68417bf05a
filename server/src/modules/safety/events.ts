export const SAFETY_EVENTS = {};
