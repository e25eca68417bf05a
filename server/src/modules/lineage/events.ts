export const LINEAGE_EVENTS = {};
