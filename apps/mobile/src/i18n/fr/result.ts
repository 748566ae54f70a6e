export const result = {
  "won": "{{name}} gagne l’étape",
  "placed": "{{name}} termine {{position}}",
  "teamPlaced": "{{name}} : {{position}} place",
  "statuses": {
    "dnf": "{{name}} a abandonné",
    "dns": "{{name}} n’a pas pris le départ",
    "otl": "{{name}} termine hors délais",
    "dsq": "{{name}} est hors course"
  },
  "unlisted": "{{name}} ne figure pas au classement",
  "noPick": "Tu n’as pas fait de prono",
  "breakdown": "Tes points",
  "position": "Place à l’arrivée",
  "teamPosition": "Meilleure place +{{TEAM_PICK_PENALTY}}",
  "maximum": "Maximum par étape",
  "total": "Points de l’étape",
  "top": "Top 20",
  "provisional": "Résultat provisoire : les points peuvent encore changer.",
  "corrected": "Résultat corrigé le {{date}}."
};
