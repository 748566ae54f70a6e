import { findSignInCode } from '../../dev/memoryMailer.ts';
import { createClient } from './players.ts';

export const EMAIL = 'anna@example.org';
/** Never a valid code, since codes have six digits. */
export const WRONG_CODE = '12345';

export function requestCode(context, email = EMAIL, locale = 'en') {
  return createClient(context).post('/auth/code/request').send({ email, locale });
}

export function verifyCode(context, code, email = EMAIL) {
  return createClient(context).post('/auth/code/verify').send({ email, code });
}

/** Requests a code and reads it from the e-mail. */
export async function receiveCode(context, email = EMAIL, locale = 'en') {
  await requestCode(context, email, locale).expect(204);
  return findSignInCode(context.mailer.emails[0]);
}
