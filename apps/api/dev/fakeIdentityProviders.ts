import type { AppleTokenClient } from '../src/auth/appleTokenClient.ts';
import type { IdentityVerifier } from '../src/auth/identityVerifier.ts';
import { RequestError } from '../src/errors/requestError.ts';
import { emailSchema } from '../src/schemas/accounts.ts';

/** Takes an e-mail address as the identity token, which is what the browser preview sends. */
export const fakeIdentityVerifier: IdentityVerifier = {
  verify({ provider, identityToken }) {
    const { data: email } = emailSchema.safeParse(identityToken);
    if (email === undefined) {
      return Promise.reject(
        new RequestError('invalid_identity_token', 'The dev server takes an e-mail address as identityToken'),
      );
    }
    return Promise.resolve({ provider, subject: email, verifiedEmail: email });
  },
};

export const fakeAppleTokenClient: AppleTokenClient = {
  exchangeCode: (authorizationCode) => Promise.resolve(`refresh-${authorizationCode}`),
  revokeToken: () => Promise.resolve(),
};
