export default {
  pairing: {},
  errors: {},
} as const;
