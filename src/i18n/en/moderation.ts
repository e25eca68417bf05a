export default {
  moderation: {},
  errors: {},
} as const;
