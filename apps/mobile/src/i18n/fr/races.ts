export const races = {
  "title": "Courses",
  "label": "Calendrier",
  "categories": {
    "men": "Hommes",
    "women": "Femmes"
  },
  "statuses": {
    "live": "En cours",
    "upcoming": "À venir",
    "finished": "Terminée"
  },
  "stageTypes": {
    "flat": "Plaine",
    "hilly": "Accidentée",
    "mountain": "Montagne",
    "time_trial": "Contre-la-montre",
    "team_time_trial": "Chrono par équipes"
  },
  "stage": "Étape {{number}}",
  "prologue": "Prologue",
  "stages": "Étapes",
  "points": "Points",
  "distance": "{{distance, number}} km",
  "stageCount_one": "{{count}} étape",
  "stageCount_other": "{{count}} étapes",
  "datesUnknown": "Dates à venir",
  "emptyTitle": "Pas encore de course ici",
  "emptyMessage": "Elles apparaissent dès que le calendrier est annoncé.",
  "showCategory": {
    "men": "Voir les courses hommes",
    "women": "Voir les courses femmes"
  },
  "noStagesTitle": "Le parcours arrive",
  "noStagesMessage": "Les étapes apparaîtront ici dès leur annonce.",
  "total_one": "{{points}} après {{count}} étape",
  "total_other": "{{points}} après {{count}} étapes",
  "jokerAvailable": "joker disponible",
  "jokerUsed": "joker joué sur l’étape {{number}}",
  "jokerUsedOnPrologue": "joker joué sur le prologue",
  "closes": "Clôture",
  "locked": "Clos",
  "cancelled": "Annulée",
  "jerseys": {
    "names": {
      "gc": "Général",
      "points": "Points",
      "kom": "Montagne",
      "youth": "Jeunes"
    },
    "card": "Mes maillots",
    "edit": "Modifier",
    "label": "Maillots",
    "title": "Qui les portera à l’arrivée ?",
    "message": "Un bon prono coûte 0 point. Un prono faux ou manquant en coûte {{WRONG_JERSEY_POINTS}}.",
    "choose": "Choisir un coureur",
    "choose_women": "Choisir une coureuse",
    "winner": "Remporté par {{name}}",
    "lockedMessage": "Les pronos maillots sont clos depuis la première étape."
  }
};
