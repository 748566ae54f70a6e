export const OPERATOR_ERROR_STATUSES = {
  invalid_rows: 422,
  stage_number_taken: 422,
  stage_not_locked: 422,
  stage_cancelled: 422,
  result_incomplete: 422,
  record_in_use: 422,
} as const;
