import { SIGN_IN_CODE_LIFETIME_MINUTES } from '../rules/constants.ts';
import type { Locale } from '../rules/enums.ts';
import type { Email } from './mailer.ts';

export type CodePurpose = 'signIn' | 'deletion';

const TEXTS = {
  en: {
    signIn: { subject: 'Your Dossard code', introduction: 'Here is your sign-in code:' },
    deletion: {
      subject: 'Deleting your Dossard account',
      introduction: 'Here is the code that deletes your account for good:',
    },
    notice: `It works once, for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. If you did not ask for it, ignore this e-mail.`,
  },
  fr: {
    signIn: { subject: 'Ton code Dossard', introduction: 'Voici ton code de connexion\u00a0:' },
    deletion: {
      subject: 'Suppression de ton compte Dossard',
      introduction: 'Voici le code qui supprime définitivement ton compte\u00a0:',
    },
    notice: `Il sert une seule fois, pendant ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. Si tu ne l’as pas demandé, ignore cet e-mail.`,
  },
};

export function composeSignInEmail(to: string, code: string, locale: Locale, purpose: CodePurpose): Email {
  const { subject, introduction } = TEXTS[locale][purpose];
  const { notice } = TEXTS[locale];
  return {
    to,
    subject,
    text: `${introduction}\n\n${code}\n\n${notice}\n`,
    html: `<div lang="${locale}" style="background:#F7F5EF;color:#181A20;padding:32px;font:15px/22px sans-serif">
  <p style="font:600 20px Georgia,serif;letter-spacing:6px">DOSSARD</p>
  <p>${introduction}</p>
  <p style="display:inline-block;margin:0;background:#F4C20D;padding:12px 20px;font:28px monospace;letter-spacing:6px">${code}</p>
  <p style="color:#62666F">${notice}</p>
</div>`,
  };
}
