export const home = {
  "stageLabel": "{{race}} · {{stage}}",
  "closesIn": "Clôture dans",
  "makePick": "Faire mon prono",
  "changePick": "Changer mon prono",
  "rank": "Rang",
  "points": "Points",
  "upcoming": "Prochainement",
  "openRace": "Voir la course",
  "noOpenStage": "Tous les pronos sont clos. Les derniers résultats arrivent.",
  "awaitingResult": "{{stage}} · résultat à venir",
  "pickJerseys": "Choisis tes maillots",
  "emptyTitle": "Le peloton se repose",
  "emptyMessage": "Aucune course n’est encore au calendrier. La prochaine apparaîtra ici."
};
