export const PICK_ERROR_STATUSES = {
  deadline_passed: 409,
  rider_ineligible: 422,
  team_ineligible: 422,
  pick_outdated: 422,
  jersey_not_awarded: 422,
} as const;
