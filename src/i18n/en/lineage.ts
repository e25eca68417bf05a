export default {
  lineage: {},
  errors: {},
} as const;
