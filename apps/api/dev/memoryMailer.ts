import type { Email, Mailer } from '../src/mail/mailer.ts';

export interface MemoryMailer extends Mailer {
  /** Newest first. */
  emails: Email[];
}

export function createMemoryMailer(onSend?: (email: Email) => void): MemoryMailer {
  const emails: Email[] = [];
  return {
    emails,
    send(email) {
      emails.unshift(email);
      onSend?.(email);
      return Promise.resolve();
    },
  };
}

export function findSignInCode({ text }: Email): string | undefined {
  return /\b\d{6}\b/.exec(text)?.[0];
}
