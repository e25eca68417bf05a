export const IMPORT_ERRORS = {
  import_too_many_rows: 413,
  import_too_many_columns: 413,
  import_workbook_too_large: 413,
  import_legacy_workbook: 415,
  import_not_utf8: 415,
  import_empty: 422,
  import_unbalanced_quote: 422,
  import_unreadable_workbook: 422,
  import_not_ready: 422,
} as const;
