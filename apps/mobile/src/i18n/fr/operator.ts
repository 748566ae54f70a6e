export const operator = {
  title: 'Console opérateur',
};

export const operatorErrors = {
  invalid_rows: 'Des lignes sont à corriger.',
  stage_number_taken: 'Cette course a déjà une étape portant ce numéro.',
  stage_not_open: 'Les pronos sont clos : le numéro et la clôture de cette étape ne changent plus.',
  stage_not_locked: 'Clôture les pronos avant de publier.',
  stage_cancelled: 'Cette étape est annulée.',
  deadline_in_past: 'Cette heure de clôture est déjà passée.',
  race_started: 'La course est partie : ce changement n’est plus possible.',
  result_incomplete: 'Ce résultat est incomplet. Publie-le comme provisoire.',
  abandon_contradicts_result: 'Un résultat publié dit le contraire. Corrige-le d’abord.',
  bib_taken: 'Ce dossard est déjà attribué dans cette course.',
  team_code_taken: 'Une autre équipe a déjà ce code.',
  rider_already_entered: 'Ce nom figure déjà sur la liste de départ.',
  category_mismatch: 'Les courses hommes et femmes ne partagent ni coureurs ni équipes.',
  has_picks: 'Impossible : des pronos de joueurs en dépendent.',
  has_results: 'Impossible : des résultats publiés en dépendent.',
  has_start_entries: 'Impossible : une liste de départ en dépend.',
  team_has_riders: 'Cette équipe a encore un effectif. Transfère-le d’abord dans une autre équipe.',
};
