import { z } from 'zod';
import { defineRoute } from '../http/defineRoute.ts';
import {
  appleSignInSchema,
  emailSchema,
  googleSignInSchema,
  localeSchema,
  sessionSchema,
} from '../schemas/accounts.ts';
import { revokeSession } from '../services/sessions.ts';
import { signInWithApple, signInWithCode, signInWithGoogle } from '../services/signIn.ts';
import { sendSignInCode } from '../services/signInCodes.ts';

export const authRoutes = [
  defineRoute(
    {
      method: 'post',
      path: '/auth/code/request',
      summary: 'E-mail a sign-in code',
      access: 'public',
      body: z.object({ email: emailSchema, locale: localeSchema.optional() }),
    },
    ({ context, body, ipAddress }) =>
      sendSignInCode(context, {
        email: body.email,
        locale: body.locale ?? 'en',
        ipAddress,
        purpose: 'signIn',
      }),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/auth/code/verify',
      summary: 'Exchange a sign-in code for a session',
      access: 'public',
      body: z.object({ email: emailSchema, code: z.string().trim().max(20) }),
      response: sessionSchema,
    },
    ({ context, body }) => signInWithCode(context, body.email, body.code),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/auth/apple',
      summary: "Exchange Apple's identity token for a session",
      access: 'public',
      body: appleSignInSchema,
      response: sessionSchema,
    },
    ({ context, body }) => signInWithApple(context, body),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/auth/google',
      summary: "Exchange Google's identity token for a session",
      access: 'public',
      body: googleSignInSchema,
      response: sessionSchema,
    },
    ({ context, body }) => signInWithGoogle(context, body),
  ),
  defineRoute(
    { method: 'post', path: '/auth/signout', summary: 'Revoke the session', access: 'account' },
    ({ context, caller }) => revokeSession(context, caller),
  ),
];
