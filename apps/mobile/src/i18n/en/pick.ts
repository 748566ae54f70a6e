export const pick = {
  "title": "Who wins?",
  "closesIn": "{{label}} · closes in {{time}}",
  "countdownDays": "{{days}}d {{hours}}h",
  "rider": "Rider",
  "rider_women": "Rider",
  "team": "Team · +{{TEAM_PICK_PENALTY}}",
  "search": "Name, bib or team",
  "noMatchTitle": "Nobody by that name",
  "noMatchMessage": "Try a surname, a bib number or a team.",
  "noStartListTitle": "The start list is to come",
  "noStartListMessage": "Picks open as soon as the teams are announced.",
  "out": "Out · stage {{number}}",
  "teamPick": "Team pick · best rider +{{TEAM_PICK_PENALTY}}",
  "riderCount_one": "{{count}} still racing",
  "riderCount_other": "{{count}} still racing",
  "choose": "Choose your winner",
  "save": "Save {{name}}",
  "next": "Next: {{stage}}",
  "none": "No pick yet",
  "missed": "No pick",
  "noneCost": "A stage without a pick costs {{MAX_STAGE_POINTS}} points.",
  "statuses": {
    "saved": "Saved",
    "queued": "Waiting to send",
    "ineligible": "Out"
  },
  "ineligibleWarning": "{{name}} is out of the race. Change your pick, or it costs {{MAX_STAGE_POINTS}} points.",
  "yourPick": "Your pick",
  "lockedTitle": "Picks are closed",
  "lockedMessage": "The result will appear here after the finish.",
  "seeResult": "See the result",
  "cancelledTitle": "Stage cancelled",
  "cancelledMessage": "It scores nothing for anyone. Jokers and tokens played on it were returned.",
  "deadlinePassed": "Deadline passed, pick not saved",
  "joker": {
    "name": "Joker",
    "label": "Joker · one per race",
    "played": "Joker played",
    "titles": {
      "available": "Wipe this stage",
      "onThisStage": "Your joker is here",
      "movable": "Move your joker",
      "spent": "Joker already used"
    },
    "messages": {
      "available": "This stage will cost you 0 points in every ranking. You can move the joker until picks close.",
      "onThisStage": "This stage will cost you 0 points. You can take the joker back until picks close.",
      "movable": "Your joker is on stage {{number}}. If you move it here, that stage counts again.",
      "spent": "You played it on stage {{number}}, which is closed. You get a new one for the next race."
    },
    "actions": {
      "available": "Play my joker",
      "onThisStage": "Take it back",
      "movable": "Move it here"
    }
  }
};

export const pickErrors = {
  "deadline_passed": "Too late: picks for this stage are closed.",
  "rider_ineligible": "Not saved: that rider is no longer in the race.",
  "team_ineligible": "Not saved: that team has no rider left in the race.",
  "pick_outdated": "You changed this pick on another device, so the newer one was kept.",
  "jersey_not_awarded": "This race doesn’t award that jersey."
};
