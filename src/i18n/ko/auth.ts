export default {
  auth: {},
  errors: {},
} as const;
