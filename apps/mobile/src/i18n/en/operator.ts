export const operator = {
  title: 'Operator console',
};

export const operatorErrors = {
  invalid_rows: 'Some lines need fixing.',
  stage_number_taken: 'This race already has a stage with that number.',
  stage_not_open: 'Picks have closed, so this stage’s number and deadline can’t change.',
  stage_not_locked: 'Close picks before publishing.',
  stage_cancelled: 'This stage is cancelled.',
  deadline_in_past: 'That deadline has already passed.',
  race_started: 'The race has started, so this can’t change any more.',
  result_incomplete: 'This result is incomplete. Publish it as provisional.',
  abandon_contradicts_result: 'A published result says otherwise. Correct that result first.',
  bib_taken: 'Another rider has that bib in this race.',
  team_code_taken: 'Another team already has that code.',
  rider_already_entered: 'That rider is already on the start list.',
  category_mismatch: 'Men’s and women’s races can’t share riders or teams.',
  has_picks: 'Not possible: players’ picks depend on it.',
  has_results: 'Not possible: published results depend on it.',
  has_start_entries: 'Not possible: a start list depends on it.',
  team_has_riders: 'This team still has riders. Move them to another team first.',
};
