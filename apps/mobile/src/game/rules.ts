import type { RuleConstants } from '@/api/schema.generated';

/** The values that the app prints or checks. Their literal types come from the server's contract. */
export const RULES = {
  MAX_STAGE_POINTS: 50,
  TEAM_PICK_PENALTY: 5,
  WRONG_JERSEY_POINTS: 20,
  TOKEN_POINTS: 5,
  TOKENS_PER_KIND: 2,
  MAX_MALUSES_PER_STAGE: 2,
  MAX_PRIVATE_LEAGUE_MEMBERS: 100,
  MIN_PSEUDO_LENGTH: 3,
  MAX_PSEUDO_LENGTH: 20,
  PSEUDO_PATTERN: '^[A-Za-z0-9_À-ÖØ-öø-ƿǄ-ɏḀ-ỿ]*$',
  MIN_LEAGUE_NAME_LENGTH: 3,
  MAX_LEAGUE_NAME_LENGTH: 40,
  MAX_LEAGUE_DESCRIPTION_LENGTH: 300,
  INVITE_CODE_LENGTH: 6,
  MAX_MESSAGE_LENGTH: 500,
  SIGN_IN_CODE_LENGTH: 6,
  SIGN_IN_CODE_LIFETIME_MINUTES: 10,
  REMINDER_LEAD_HOURS: 2,
} satisfies Partial<RuleConstants>;
