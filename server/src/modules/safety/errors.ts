export const SAFETY_ERRORS = {
  cannot_block_self: 422,
  cannot_report_own_content: 422,
} as const;
