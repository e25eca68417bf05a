export default {
  activity: {},
  errors: {},
} as const;
