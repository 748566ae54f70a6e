export const leagues = {};

export const leagueErrors = {
  not_member: 'You are not a member of this league.',
  banned: 'You are banned from this league.',
};
