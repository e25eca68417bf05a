export default {
  safety: {},
  errors: {},
} as const;
