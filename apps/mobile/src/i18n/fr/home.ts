export const home = {
  stageLabel: '{{race}} · {{stage}}',
  closesIn: 'Clôture dans',
  makePick: 'Faire mon prono',
  changePick: 'Changer mon prono',
  rank: 'Rang',
  points: 'Points',
  lateStart:
    'Chaque étape manquée compte {{MAX_STAGE_POINTS}} points. En ligue, celles d’avant ton arrivée valent sa médiane.',
  upcoming: 'Prochainement',
  openRace: 'Voir la course',
  noOpenStage: 'Tous les pronos sont clos. Les derniers résultats arrivent.',
  raceFinished: 'La course est terminée. Le classement final est tombé.',
  awaitingResult: '{{stage}} · résultat à venir',
  pickJerseys: 'Choisis tes maillots',
  emptyTitle: 'Le peloton se repose',
  emptyMessage: 'Aucune course n’est encore au calendrier. La prochaine apparaîtra ici.',
};
