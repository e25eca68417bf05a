export default {
  queue: {},
  errors: {},
} as const;
