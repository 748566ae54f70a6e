export const leagueAdministration = {
  settings: {
    identity: 'Ligue',
    edit: 'Nom et description',
    removeMember: 'Retirer ou bannir un membre',
    banMember: 'Bannir un membre',
  },
  images: {
    avatar: { add: 'Ajouter une photo', change: 'Autre photo', remove: 'Retirer la photo' },
    logo: { add: 'Ajouter un logo', change: 'Autre logo', remove: 'Retirer le logo' },
  },
  replaceCode: {
    action: 'Changer le code d’invitation',
    current: 'Actuellement {{code}}',
    title: 'Changer le code ?',
    message:
      'Le code actuel et les liens déjà partagés ne fonctionneront plus. Les membres restent dans la ligue.',
    confirm: 'Changer',
    done: 'Le nouveau code est {{code}}',
  },
  transfer: {
    action: 'Transmettre la ligue',
    screenTitle: 'Qui prend le relais ?',
    choose: 'Choisis un membre',
    submit: 'Confier à {{name}}',
    title: 'Confier la ligue à {{name}} ?',
    message: 'Tu restes membre, sans accès aux réglages. Seule cette personne pourra te rendre la ligue.',
    confirm: 'Transmettre',
    done: '{{name}} dirige désormais la ligue',
  },
  remove: {
    action: 'Retirer de la ligue',
    title: 'Retirer {{name}} ?',
    message: 'Ce membre quitte le classement et perd l’accès au chat.',
    alsoBan: 'Bannir aussi',
    alsoBanHint: 'Sinon, le code lui permet de revenir.',
    confirm: 'Retirer',
    done: '{{name}} ne fait plus partie de la ligue',
  },
  ban: {
    action: 'Bannir de la ligue',
    title: 'Bannir {{name}} ?',
    message: 'Ce membre quitte le classement et le chat, et ne pourra pas revenir sans autorisation.',
    confirm: 'Retirer et bannir',
    done: '{{name}} n’a plus accès à la ligue',
  },
  bans: {
    title: 'Membres bannis',
    message: 'Ils ne peuvent pas revenir sans autorisation.',
    since: 'Depuis le {{date}}',
    lift: 'Autoriser',
    lifted: '{{name}} peut revenir',
    emptyTitle: 'Personne n’est banni',
    emptyMessage: 'Pour bannir quelqu’un, ouvre son menu dans Membres.',
  },
  leave: {
    action: 'Quitter la ligue',
    title: 'Quitter {{name}} ?',
    message:
      'Tu quittes son classement et son chat. Si tu reviens, chaque étape passée vaudra ton score, ou la médiane de la ligue si elle est plus élevée, et les jetons joués ou reçus resteront.',
    confirm: 'Quitter',
    done: 'Tu as quitté {{name}}',
  },
  delete: {
    action: 'Supprimer la ligue',
    title: 'Supprimer {{name}} ?',
    message:
      'Son classement, son chat et ses jetons seront effacés pour tous les membres. C’est définitif. Chacun garde ses pronos.',
    confirm: 'Supprimer pour tous',
    done: 'La ligue {{name}} est supprimée',
  },
};
