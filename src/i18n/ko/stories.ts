export default {
  stories: {},
  errors: {},
} as const;
