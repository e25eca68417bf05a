export const LINEAGE_ERRORS = {
  parent_not_found: 404,
  parent_link_decided: 409,
  parent_cycle: 422,
  parent_sex: 422,
  parent_hatch_date: 422,
  parent_link_conflict: 422,
} as const;
