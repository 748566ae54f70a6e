export const result = {
  "won": "{{name}} won the stage",
  "placed": "{{name}} finished {{position}}",
  "teamPlaced": "{{name}}: best rider {{position}}",
  "statuses": {
    "dnf": "{{name}} did not finish",
    "dns": "{{name}} did not start",
    "otl": "{{name}} missed the time limit",
    "dsq": "{{name}} was disqualified"
  },
  "unlisted": "{{name}} is not in the result",
  "noPick": "You made no pick",
  "breakdown": "Your points",
  "position": "Finishing position",
  "teamPosition": "Best rider +{{TEAM_PICK_PENALTY}}",
  "maximum": "Maximum for a stage",
  "total": "Stage points",
  "top": "Top 20",
  "provisional": "Provisional result: points may still change.",
  "corrected": "Result corrected on {{date}}."
};
