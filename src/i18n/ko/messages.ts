export default {
  messages: {},
  errors: {},
} as const;
