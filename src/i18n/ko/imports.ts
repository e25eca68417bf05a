export default {
  imports: {},
  errors: {},
} as const;
