export default {
  settings: {},
  errors: {},
} as const;
