export const CHAT_ERROR_STATUSES = {
  too_long: 422,
  offensive_text: 422,
  self_target: 422,
  not_suspendable: 422,
} as const;
