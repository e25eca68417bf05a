export default {
  keepers: {},
  errors: {},
} as const;
