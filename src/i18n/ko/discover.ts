export default {
  discover: {},
  errors: {},
} as const;
