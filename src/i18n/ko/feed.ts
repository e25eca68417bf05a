export default {
  feed: {},
  errors: {},
} as const;
