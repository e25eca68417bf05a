export default {
  growth: {},
  errors: {},
} as const;
