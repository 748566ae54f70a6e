// The short texts of the public pages. The documents are in public/templates/en and fr.
import { SIGN_IN_CODE_LIFETIME_MINUTES } from '../rules/constants.ts';

const en = {
  tagline: 'Name the stage winner. Lowest score wears yellow.',
  language: 'Language',
  publishedBy: 'Published by',
  titles: {
    privacy: 'Privacy policy',
    terms: 'Terms of use',
    support: 'Support',
    'delete-account': 'Delete your account',
  },
  invite: {
    label: 'Invitation',
    title: 'Join your friends’ league',
    code: 'League code',
    open: 'Open in Dossard',
    install: 'No app yet? Install Dossard, then open this link again, or enter the code in the Leagues tab.',
    invalidTitle: 'This invitation is incomplete',
    invalidMessage: 'Ask for the link again, or enter the league’s code in the app.',
  },
  deletion: {
    label: 'Account',
    consequence:
      'Your profile, picks, rankings, badges and memberships are deleted for good. A league that you own passes to its oldest member.',
    appHint:
      'You can also do this in the app, under Profile, then Settings. If Apple hides your address, use the app.',
    email: 'E-mail',
    sendCode: 'Send me a code',
    codeSent: `This code works for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. We sent it to`,
    code: 'Code',
    eraseMessages: 'Erase my chat messages too. Otherwise they stay, without my name.',
    confirm: 'Delete my account',
    restart: 'Ask for a new code',
    deleted: { title: 'Your account is deleted', message: 'Thank you for racing with us.' },
    noAccount: { title: 'Nothing to delete', message: 'No Dossard account has this address.' },
  },
  errors: {
    invalid_request: 'Enter an address such as you@example.com.',
    invalid_sign_in_code: 'That code is wrong or has expired.',
    rate_limited: 'Too many tries. Wait a little, then try again.',
    mail_unavailable: 'We couldn’t send the e-mail. Check the address and try again.',
    internal_error: 'Something went wrong on our side. Try again.',
  },
};

const fr: typeof en = {
  tagline: 'Trouve le vainqueur. Le plus petit score porte le jaune.',
  language: 'Langue',
  publishedBy: 'Édité par',
  titles: {
    privacy: 'Confidentialité',
    terms: 'Conditions d’utilisation',
    support: 'Aide',
    'delete-account': 'Supprimer ton compte',
  },
  invite: {
    label: 'Invitation',
    title: 'Rejoins la ligue de tes amis',
    code: 'Code de la ligue',
    open: 'Ouvrir dans Dossard',
    install:
      'Pas encore l’appli\u00a0? Installe Dossard, puis rouvre ce lien ou saisis le code dans l’onglet Ligues.',
    invalidTitle: 'Cette invitation est incomplète',
    invalidMessage: 'Redemande le lien, ou saisis le code de la ligue dans l’appli.',
  },
  deletion: {
    label: 'Compte',
    consequence:
      'Ton profil, tes pronos, tes classements, tes badges et tes inscriptions aux ligues sont supprimés définitivement. Une ligue qui t’appartient passe à son plus ancien membre.',
    appHint:
      'Tu peux aussi le faire dans l’appli, sous Profil, puis Réglages. Si Apple masque ton adresse, passe par l’appli.',
    email: 'E-mail',
    sendCode: 'Recevoir un code',
    codeSent: `Ce code est valable ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. Il a été envoyé à`,
    code: 'Code',
    eraseMessages: 'Effacer aussi mes messages. Sinon, ils restent sans mon nom.',
    confirm: 'Supprimer mon compte',
    restart: 'Demander un nouveau code',
    deleted: { title: 'Ton compte est supprimé', message: 'Merci d’avoir roulé avec nous.' },
    noAccount: { title: 'Rien à supprimer', message: 'Aucun compte Dossard n’a cette adresse.' },
  },
  errors: {
    invalid_request: 'Saisis une adresse comme toi@exemple.fr.',
    invalid_sign_in_code: 'Ce code est incorrect ou a expiré.',
    rate_limited: 'Trop d’essais. Patiente un peu, puis réessaie.',
    mail_unavailable: 'L’e-mail n’a pas pu partir. Vérifie l’adresse et réessaie.',
    internal_error: 'Un problème est survenu de notre côté. Réessaie.',
  },
};

export const PAGE_TEXTS = { en, fr };
