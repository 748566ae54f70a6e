export const common = {
  "back": "Retour",
  "cancel": "Annuler",
  "close": "Fermer",
  "closeSheetHint": "Ferme le panneau",
  "clearSearch": "Effacer la recherche",
  "done": "Terminé",
  "save": "Enregistrer",
  "retry": "Réessayer",
  "loading": "Chargement",
  "you": "Toi",
  "points_one": "{{count, number}} point",
  "points_other": "{{count, number}} points",
  "offline": "Hors ligne. Dernières données affichées.",
  "needsConnection": "Il faut une connexion pour ça.",
  "loadFailed": "Le chargement a échoué",
  "unavailable": "Route barrée",
  "crashTitle": "Incident mécanique",
  "crashMessage": "L’appli a rencontré une erreur inattendue. Tes pronos enregistrés sont intacts.",
  "tabs": {
    "home": "Accueil",
    "races": "Courses",
    "leagues": "Ligues",
    "ranking": "Classement",
    "profile": "Profil"
  }
};

export const commonErrors = {
  "unreachable": "Dossard est injoignable. Vérifie ta connexion et réessaie.",
  "invalid_request": "Une information saisie n’est pas valide. Vérifie-la et réessaie.",
  "unauthenticated": "Ta session a expiré. Reconnecte-toi.",
  "forbidden": "Tu n’y as pas accès.",
  "not_found": "Cet élément n’existe pas ou a été supprimé.",
  "payload_too_large": "C’est trop volumineux pour être envoyé.",
  "rate_limited": "Trop de tentatives. Patiente un peu, puis réessaie.",
  "internal_error": "Un problème est survenu de notre côté. Réessaie.",
  "service_unavailable": "Dossard est momentanément indisponible. Réessaie dans un instant."
};
