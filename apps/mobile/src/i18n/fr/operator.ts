export const operator = {
  title: 'Console opérateur',
};

export const operatorErrors = {
  invalid_rows: 'Des lignes sont à corriger.',
  stage_number_taken: 'Cette course a déjà une étape portant ce numéro.',
  stage_not_locked: 'Clôture les pronos avant de publier.',
  stage_cancelled: 'Cette étape est annulée.',
  result_incomplete: 'Ce résultat est incomplet. Publie-le comme provisoire.',
  record_in_use: 'Des pronos ou des résultats en dépendent.',
};
