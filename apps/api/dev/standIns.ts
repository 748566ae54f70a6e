import type { Email } from '../src/mail/mailer.ts';
import { fakeAppleTokenClient, fakeIdentityVerifier } from './fakeIdentityProviders.ts';
import { createMemoryMailer } from './memoryMailer.ts';
import { createMemoryPushGateway } from './memoryPushGateway.ts';

/** Returns the in-memory replacements for the outside services, for the dev entry and the tests. */
export function createStandIns(onEmail?: (email: Email) => void) {
  return {
    mailer: createMemoryMailer(onEmail),
    pushGateway: createMemoryPushGateway(),
    identityVerifier: fakeIdentityVerifier,
    appleTokenClient: fakeAppleTokenClient,
  };
}

export type StandIns = ReturnType<typeof createStandIns>;
