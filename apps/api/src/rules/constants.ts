export const MAX_STAGE_POINTS = 50;
export const TEAM_PICK_PENALTY = 5;
export const WRONG_JERSEY_POINTS = 20;
export const TOKEN_POINTS = 5;
export const TOKENS_PER_KIND = 2;
export const MAX_MALUSES_PER_STAGE = 2;
export const MAX_PRIVATE_LEAGUE_MEMBERS = 100;
export const MIN_PSEUDO_LENGTH = 3;
export const MAX_PSEUDO_LENGTH = 20;
export const MIN_LEAGUE_NAME_LENGTH = 3;
export const MAX_LEAGUE_NAME_LENGTH = 40;
export const MAX_LEAGUE_DESCRIPTION_LENGTH = 300;
export const INVITE_CODE_LENGTH = 6;
export const MAX_MESSAGE_LENGTH = 500;
export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
export const REMINDER_LEAD_HOURS = 2;

/** ASCII letters, digits and `_`, then the letters of the Latin-1 and Latin Extended blocks. */
export const PSEUDO_PATTERN = '^[A-Za-z0-9_À-ÖØ-öø-ƿǄ-ɏḀ-ỿ]*$';

export const MIN_YEAR = 1900;
export const MAX_YEAR = 2200;
export const MAX_NAME_LENGTH = 80;
export const MAX_STAGE_NUMBER = 99;
export const MAX_DISTANCE_KM = 1000;
export const MAX_BIB = 999;
export const MAX_ROW_COUNT = 1000;
export const MAX_REASON_LENGTH = 300;
export const TEAM_CODE_PATTERN = '^[A-Z0-9]{3}$';
export const TEAM_COLOR_PATTERN = '^#[0-9A-F]{6}$';
