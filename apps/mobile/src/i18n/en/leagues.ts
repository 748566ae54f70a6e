export const leagues = {};

export const leagueErrors = {
  not_member: 'You are not a member of this league.',
  banned: 'You are banned from this league.',
  invalid_invite_code: 'No league has this code. Check it, or ask for a new invite.',
  league_full: 'This league is full: it has {{MAX_PRIVATE_LEAGUE_MEMBERS}} members.',
  league_limit_reached: 'You are in as many leagues as a player can be. Leave one first.',
  owner_cannot_leave: 'Hand the league over to another member, or delete it, before you leave.',
  member_protected: 'An owner or a manager can’t be removed.',
  target_not_member: 'That player is no longer in this league.',
  token_allowance_exceeded: 'You have none left in this league for this race.',
  bonus_already_used: 'You already have a bonus on this stage in this league.',
  malus_limit_reached: 'This rival can’t take another malus on this stage. You keep yours.',
  malus_self_target: 'You can’t use a malus on yourself.',
  malus_final: 'A malus can’t be taken back.',
  invalid_image: 'That picture can’t be used. Try another.',
};
