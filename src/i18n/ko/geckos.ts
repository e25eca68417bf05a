export default {
  geckos: {},
  errors: {},
} as const;
