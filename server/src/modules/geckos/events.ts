export const GECKO_EVENTS = {};
