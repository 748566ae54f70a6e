import type { Email } from '../src/mail/mailer.ts';
import { createMemoryMailer } from './memoryMailer.ts';

/** Returns the in-memory replacements for the outside services, for the dev entry and the tests. */
export function createStandIns(onEmail?: (email: Email) => void) {
  return { mailer: createMemoryMailer(onEmail) };
}

export type StandIns = ReturnType<typeof createStandIns>;
