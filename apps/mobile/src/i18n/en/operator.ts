export const operator = {
  title: 'Operator console',
};

export const operatorErrors = {
  invalid_rows: 'Some rows need fixing.',
  stage_number_taken: 'This race already has a stage with that number.',
  stage_not_locked: 'Close picks before publishing.',
  stage_cancelled: 'This stage is cancelled.',
  result_incomplete: 'This result is incomplete. Publish it as provisional.',
  record_in_use: 'Picks or results depend on this.',
};
