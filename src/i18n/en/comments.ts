export default {
  comments: {},
  errors: {},
} as const;
