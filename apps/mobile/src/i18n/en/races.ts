export const races = {
  "title": "Races",
  "label": "Calendar",
  "categories": {
    "men": "Men",
    "women": "Women"
  },
  "statuses": {
    "live": "Live",
    "upcoming": "Upcoming",
    "finished": "Finished"
  },
  "stageTypes": {
    "flat": "Flat",
    "hilly": "Hilly",
    "mountain": "Mountain",
    "time_trial": "Time trial",
    "team_time_trial": "Team time trial"
  },
  "stage": "Stage {{number}}",
  "prologue": "Prologue",
  "stages": "Stages",
  "points": "Points",
  "distance": "{{distance, number}} km",
  "stageCount_one": "{{count}} stage",
  "stageCount_other": "{{count}} stages",
  "datesUnknown": "Dates to come",
  "emptyTitle": "No races here yet",
  "emptyMessage": "They appear as soon as the calendar is announced.",
  "showCategory": {
    "men": "See men’s races",
    "women": "See women’s races"
  },
  "noStagesTitle": "The route is to come",
  "noStagesMessage": "Stages appear here once they are announced.",
  "total_one": "{{points}} after {{count}} stage",
  "total_other": "{{points}} after {{count}} stages",
  "jokerAvailable": "joker available",
  "jokerUsed": "joker used on stage {{number}}",
  "jokerUsedOnPrologue": "joker used on the prologue",
  "closes": "Closes",
  "locked": "Locked",
  "cancelled": "Cancelled",
  "jerseys": {
    "names": {
      "gc": "General",
      "points": "Points",
      "kom": "Mountains",
      "youth": "Youth"
    },
    "card": "My jersey picks",
    "edit": "Edit",
    "label": "Jerseys",
    "title": "Who wears them home?",
    "message": "A right pick costs 0 points. A wrong or missing one costs {{WRONG_JERSEY_POINTS}}.",
    "choose": "Choose a rider",
    "choose_women": "Choose a rider",
    "winner": "Won by {{name}}",
    "lockedMessage": "Jersey picks closed with the first stage."
  }
};
