export const account = {
  welcome: {
    tagline: 'Trouve le vainqueur.\nLe plus petit score porte le jaune.',
    email: 'E-mail',
    emailPlaceholder: 'toi@exemple.fr',
    invalidEmail: 'Saisis une adresse comme toi@exemple.fr.',
    sendCode: 'Recevoir un code',
    free: 'Gratuit, sans aucun achat.',
  },
  code: {
    label: 'Connexion',
    title: 'Regarde tes e-mails',
    message:
      'Un code à {{SIGN_IN_CODE_LENGTH}} chiffres a été envoyé à {{email}}. Il est valable {{SIGN_IN_CODE_LIFETIME_MINUTES}} minutes.',
    field: 'Code',
    submit: 'Me connecter',
    resend: 'Renvoyer un code',
    resendIn: 'Nouveau code dans {{seconds}} s',
    resent: 'Un nouveau code est en route.',
  },
  pseudo: {
    label: 'Signature',
    title: 'Le nom sur ton dossard',
    message: 'Tes amis le verront dans les classements et les discussions. Tu pourras le changer plus tard.',
    field: 'Pseudo',
    hint: 'De {{MIN_PSEUDO_LENGTH}} à {{MAX_PSEUDO_LENGTH}} caractères : lettres, chiffres ou _',
    length: 'Il faut de {{MIN_PSEUDO_LENGTH}} à {{MAX_PSEUDO_LENGTH}} caractères.',
    characters: 'Utilise seulement des lettres, des chiffres et _, sans espace.',
    submit: 'Prendre le départ',
    useOtherAccount: 'Changer de compte',
    editTitle: 'Changer de pseudo',
    saved: 'Pseudo enregistré',
  },
  settings: {
    title: 'Réglages',
    language: 'Langue',
    account: 'Compte',
    signOut: 'Me déconnecter',
    signOutTitle: 'Te déconnecter ?',
    signOutMessage: 'Tu retrouveras tes pronos et tes ligues à ta prochaine connexion.',
    signOutWarning_one: '{{count}} prono attend encore d’être envoyé. Il sera perdu si tu te déconnectes.',
    signOutWarning_other:
      '{{count}} pronos attendent encore d’être envoyés. Ils seront perdus si tu te déconnectes.',
  },
};

export const accountErrors = {
  invalid_sign_in_code: 'Ce code est incorrect ou a expiré. Réessaie ou demandes-en un nouveau.',
  invalid_identity_token: 'Cette connexion n’a pas pu être confirmée. Réessaie, ou passe par ton e-mail.',
  identity_provider_unavailable:
    'Ce mode de connexion est indisponible pour le moment. Passe par ton e-mail.',
  pseudo_required: 'Choisis d’abord un pseudo.',
  account_suspended: 'Ce compte est suspendu.',
  pseudo_taken: 'Ce pseudo est déjà pris. Essaies-en un autre.',
  mail_unavailable: 'L’e-mail n’a pas pu partir. Vérifie l’adresse et réessaie.',
};
