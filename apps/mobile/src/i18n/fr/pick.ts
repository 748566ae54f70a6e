export const pick = {
  title: 'Qui va gagner ?',
  closesIn: '{{label}} · reste {{time}}',
  countdownDays: '{{days}} j {{hours}} h',
  rider: 'Coureur',
  rider_women: 'Coureuse',
  team: 'Équipe · +{{TEAM_PICK_PENALTY}}',
  search: 'Nom, dossard ou équipe',
  noMatchTitle: 'Personne à ce nom',
  noMatchMessage: 'Essaie un nom de famille, un dossard ou une équipe.',
  noStartListTitle: 'La liste des partants arrive',
  noStartListMessage: 'Les pronos ouvrent dès que les équipes sont annoncées.',
  out: 'Abandon · ét. {{number}}',
  teamPick: 'Prono équipe · meilleure place +{{TEAM_PICK_PENALTY}}',
  riderCount_one: '{{count}} en course',
  riderCount_other: '{{count}} en course',
  choose: 'Fais ton choix',
  save: 'Valider {{name}}',
  next: 'Suivant : {{stage}}',
  none: 'Pas encore de prono',
  missed: 'Pas de prono',
  noneCost: 'Une étape sans prono coûte {{MAX_STAGE_POINTS}} points.',
  statuses: {
    saved: 'Validé',
    queued: 'Envoi en attente',
    ineligible: 'Abandon',
  },
  ineligibleWarning:
    '{{name}} a quitté la course. Change de prono, sinon il te coûtera {{MAX_STAGE_POINTS}} points.',
  yourPick: 'Ton prono',
  lockedTitle: 'Les pronos sont clos',
  lockedMessage: 'Le résultat s’affichera ici après l’arrivée.',
  seeResult: 'Voir le résultat',
  cancelledTitle: 'Étape annulée',
  cancelledMessage: 'Elle ne compte pour personne. Les jokers et jetons joués ont été rendus.',
  deadlinePassed: 'Délai dépassé, prono non enregistré',
  signInToSend: 'Ta session a expiré. Reconnecte-toi pour envoyer ton prono.',
  queuedHint: 'Reviens en ligne avant la clôture.',
  unsaved: 'Tu as choisi {{name}}, sans valider ce prono.',
  joker: {
    name: 'Joker',
    label: 'Joker · un par course',
    played: 'Joker joué',
    titles: {
      available: 'Efface cette étape',
      onThisStage: 'Ton joker est ici',
      movable: 'Déplace ton joker',
      spent: 'Joker déjà joué',
    },
    messages: {
      available:
        'Cette étape te coûtera 0 point dans tous les classements. Tu peux déplacer le joker jusqu’à la clôture.',
      onThisStage: 'Cette étape te coûtera 0 point. Tu peux reprendre le joker jusqu’à la clôture.',
      movable: 'Ton joker est sur l’étape {{number}}. Si tu le déplaces ici, elle comptera de nouveau.',
      movable_prologue:
        'Ton joker est sur le prologue. Si tu le déplaces ici, le prologue comptera de nouveau.',
      spent:
        'Tu l’as joué sur l’étape {{number}}, qui est close. Tu en auras un nouveau à la prochaine course.',
      spent_prologue:
        'Tu l’as joué sur le prologue, qui est clos. Tu en auras un nouveau à la prochaine course.',
    },
    actions: {
      available: 'Jouer mon joker',
      onThisStage: 'Le reprendre',
      movable: 'Le déplacer ici',
    },
  },
};

export const pickErrors = {
  deadline_passed: 'Trop tard : les pronos de cette étape sont clos.',
  rider_ineligible: 'Non enregistré : ce dossard n’est plus en course.',
  team_ineligible: 'Non enregistré : cette équipe n’a plus personne en course.',
  pick_outdated: 'Tu as changé ce prono sur un autre appareil : le plus récent a été gardé.',
  jersey_not_awarded: 'Cette course ne décerne pas ce maillot.',
};
