export const LOCALES = ['fr', 'en'] as const;
export type Locale = (typeof LOCALES)[number];

export const ROLES = ['player', 'operator'] as const;
export type Role = (typeof ROLES)[number];

export const CATEGORIES = ['men', 'women'] as const;
export type Category = (typeof CATEGORIES)[number];

export const RACE_STATUSES = ['upcoming', 'live', 'finished'] as const;
export type RaceStatus = (typeof RACE_STATUSES)[number];

export const STAGE_TYPES = ['flat', 'hilly', 'mountain', 'time_trial', 'team_time_trial'] as const;
export type StageType = (typeof STAGE_TYPES)[number];

export const STAGE_STATUSES = ['open', 'locked', 'scored', 'cancelled'] as const;
export type StageStatus = (typeof STAGE_STATUSES)[number];

export const RESULT_STATUSES = ['finished', 'dnf', 'dns', 'otl', 'dsq'] as const;
export type ResultStatus = (typeof RESULT_STATUSES)[number];

export const JERSEYS = ['gc', 'points', 'kom', 'youth'] as const;
export type Jersey = (typeof JERSEYS)[number];

export const JERSEY_COLORS = [
  'yellow',
  'pink',
  'red',
  'orange',
  'green',
  'blue',
  'purple',
  'white',
  'red_dots',
  'blue_dots',
] as const;
export type JerseyColor = (typeof JERSEY_COLORS)[number];

export const LEAGUE_TYPES = ['private', 'partner'] as const;
export const MEMBER_ROLES = ['member', 'owner', 'manager'] as const;
export const TOKEN_KINDS = ['bonus', 'malus'] as const;
