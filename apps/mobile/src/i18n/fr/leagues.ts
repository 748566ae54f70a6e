export const leagues = {};

export const leagueErrors = {
  not_member: 'Tu ne fais pas partie de cette ligue.',
  banned: 'L’accès à cette ligue t’a été retiré.',
  invalid_invite_code: 'Aucune ligue n’a ce code. Vérifie-le ou demande une nouvelle invitation.',
  league_full: 'Cette ligue est complète : elle compte {{MAX_PRIVATE_LEAGUE_MEMBERS}} membres.',
  league_limit_reached: 'Tu as atteint le nombre maximal de ligues. Quittes-en une d’abord.',
  owner_cannot_leave: 'Confie la ligue à un autre membre, ou supprime-la, avant de partir.',
  member_protected: 'Impossible de retirer une personne qui gère la ligue.',
  target_not_member: 'Cette personne ne fait plus partie de la ligue.',
  token_allowance_exceeded: 'Il ne t’en reste plus dans cette ligue pour cette course.',
  bonus_already_used: 'Tu as déjà un bonus sur cette étape dans cette ligue.',
  malus_limit_reached: 'Cette personne ne peut plus recevoir de malus sur cette étape. Tu gardes le tien.',
  malus_self_target: 'Tu ne peux pas t’infliger un malus.',
  malus_final: 'Un malus ne se reprend pas.',
  invalid_image: 'Cette image est inutilisable. Essaies-en une autre.',
};
