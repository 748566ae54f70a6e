export const CHAT_ERROR_STATUSES = {
  too_long: 422,
  offensive_text: 422,
} as const;
