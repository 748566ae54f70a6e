export const leagues = {};

export const leagueErrors = {
  not_member: 'Tu ne fais pas partie de cette ligue.',
  banned: 'L’accès à cette ligue t’a été retiré.',
};
