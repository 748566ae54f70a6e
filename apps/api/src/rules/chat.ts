export const REACTION_EMOJIS = ['👍', '😂', '😮', '😢', '🔥', '🚴'] as const;
export type ReactionEmoji = (typeof REACTION_EMOJIS)[number];
export type ReactionCounts = Partial<Record<ReactionEmoji, number>>;

export const REPORT_KINDS = ['message', 'player', 'league'] as const;
export const REPORT_REASONS = ['harassment', 'hate', 'inappropriate', 'spam', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const REPORT_RESOLUTIONS = ['dismiss', 'remove_content', 'suspend_account'] as const;
export type ReportResolution = (typeof REPORT_RESOLUTIONS)[number];

/** What one stage meant for one league. Players are keys, so a recap never outlives a pseudo. */
export interface LeagueRecap {
  exactWinnerCount: number;
  /** The first few of the members who picked the winner. */
  exactWinnerKeys: number[];
  leaderKey: number;
  isNewLeader: boolean;
  malusCount: number;
  /** The first few maluses. */
  maluses: { senderKey: number | null; targetKey: number | null }[];
}
