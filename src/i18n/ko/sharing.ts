export default {
  sharing: {},
  errors: {},
} as const;
