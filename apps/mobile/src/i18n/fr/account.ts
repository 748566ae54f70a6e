export const account = {
  welcome: {
    tagline: 'Trouve le vainqueur.\nLe plus petit score porte le jaune.',
    email: 'E-mail',
    emailPlaceholder: 'toi@exemple.fr',
    invalidEmail: 'Saisis une adresse comme toi@exemple.fr.',
    sendCode: 'Recevoir un code',
    or: 'ou',
    continueWith: 'Continuer avec {{provider}}',
    signingIn: 'Connexion en cours',
    invite: 'Connecte-toi pour ouvrir ton invitation.',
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
    message: 'Tes amis le verront dans les classements et le chat. Tu pourras le changer plus tard.',
    field: 'Pseudo',
    hint: 'De {{MIN_PSEUDO_LENGTH}} à {{MAX_PSEUDO_LENGTH}} caractères : lettres, chiffres ou _',
    length: 'Il faut de {{MIN_PSEUDO_LENGTH}} à {{MAX_PSEUDO_LENGTH}} caractères.',
    characters: 'Utilise seulement des lettres, des chiffres et _, sans espace.',
    submit: 'Prendre le départ',
    terms: 'En prenant le départ, tu acceptes les conditions d’utilisation, fair-play compris.',
    useOtherAccount: 'Changer de compte',
    editTitle: 'Changer de pseudo',
    saved: 'Pseudo enregistré',
  },
  settings: {
    title: 'Réglages',
    language: 'Langue',
    about: 'À propos',
    account: 'Compte',
    version: 'Version {{version}}',
    signOut: 'Me déconnecter',
    signOutTitle: 'Te déconnecter ?',
    signOutMessage: 'Tu retrouveras tes pronos et tes ligues à ta prochaine connexion.',
    signOutWarning_one: '{{count}} prono attend encore d’être envoyé. Il sera perdu si tu te déconnectes.',
    signOutWarning_other:
      '{{count}} pronos attendent encore d’être envoyés. Ils seront perdus si tu te déconnectes.',
  },
  pages: { support: 'Aide', terms: 'Conditions', privacy: 'Confidentialité' },
  deletion: {
    action: 'Supprimer mon compte',
    title: 'Supprimer ton compte ?',
    message:
      'Ton profil, tes pronos, tes classements et tes badges sont supprimés définitivement. Une ligue qui t’appartient passe à son plus ancien membre, ou ferme s’il n’y a que toi.',
    eraseMessages: 'Effacer aussi mes messages',
    eraseMessagesDetail: 'Sinon, ils restent sans ton nom.',
    confirm: 'Supprimer',
    done: 'Ton compte est supprimé.',
  },
  suspended: {
    title: 'Ton compte est suspendu',
    message:
      'La modération a constaté un manquement aux conditions d’utilisation : tu ne peux plus jouer ni discuter. Si c’est une erreur, écris-nous.',
  },
  notifications: {
    title: 'Notifications',
    off: 'Les notifications sont coupées : pas de rappel avant la clôture.',
    turnOn: 'Les activer',
    openSettings: 'Ouvrir les réglages',
    dismiss: 'Masquer ce message',
    categories: {
      deadlineReminder: {
        title: 'Rappels de prono',
        detail: '{{REMINDER_LEAD_HOURS}} heures avant une clôture sans prono, ou en cas d’abandon',
      },
      results: { title: 'Résultats', detail: 'Tes points et ta place après l’étape' },
      chat: { title: 'Chat', detail: 'Les messages de tes ligues privées' },
    },
    prompt: {
      label: 'Prono enregistré',
      title: 'Ne rate aucun départ',
      message: 'Une étape sans prono coûte {{MAX_STAGE_POINTS}} points. On peut te prévenir à temps.',
      accept: 'Me prévenir',
      decline: 'Plus tard',
    },
    races: {
      title: 'Courses suivies',
      message:
        'Désactive une course pour couper ses rappels et ses résultats. Elle compte toujours dans ta saison.',
      all: 'Toutes les courses',
      muted_one: '{{count}} course en sourdine',
      muted_other: '{{count}} courses en sourdine',
    },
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
