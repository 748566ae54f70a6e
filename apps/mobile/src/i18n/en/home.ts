export const home = {
  stageLabel: '{{race}} · {{stage}}',
  closesIn: 'Picks close in',
  makePick: 'Make my pick',
  changePick: 'Change my pick',
  rank: 'Rank',
  points: 'Points',
  lateStart:
    'Each missed stage counts {{MAX_STAGE_POINTS}} points. In a league, the stages before you join count its median instead.',
  upcoming: 'Coming up',
  openRace: 'See the race',
  noOpenStage: 'All picks are closed. The last results are on their way.',
  raceFinished: 'The race is over. The final ranking is in.',
  awaitingResult: '{{stage}} · awaiting result',
  pickJerseys: 'Pick your jerseys',
  emptyTitle: 'The peloton is resting',
  emptyMessage: 'No race is on the calendar yet. The next one will appear here.',
};
