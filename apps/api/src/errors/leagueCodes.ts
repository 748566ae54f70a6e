export const LEAGUE_ERROR_STATUSES = {
  not_member: 403,
  banned: 403,
} as const;
