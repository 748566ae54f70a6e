import supertest from 'supertest';
import { createContext } from '../../src/dependencies.ts';
import { setRole, updateProfile } from '../../src/services/profiles.ts';
import { findAccountByToken } from '../../src/services/sessions.ts';
import { signInVerifiedEmail } from '../../src/services/signIn.ts';

const METHODS = ['get', 'post', 'put', 'patch', 'delete'];
let accountCount = 0;

/** Returns `{ get, post, put, patch, delete }`, each of which starts a supertest request. */
export function createClient(context, token) {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  return Object.fromEntries(
    METHODS.map((method) => [method, (path) => supertest(context.url)[method](path).set(headers)]),
  );
}

/** Returns a client for a new account without a pseudo, with its `id`, `email` and `token`. */
export async function signInAccount(
  context,
  { email = `account${(accountCount += 1)}@example.org`, locale = 'en' } = {},
) {
  const { token, profile } = await signInVerifiedEmail(createContext(context), email, locale);
  return { ...createClient(context, token), id: profile.id, email, token };
}

/** As `signInAccount`, with a `pseudo` and a `playerKey`. */
export async function signInPlayer(context, { pseudo = `player_${(accountCount += 1)}`, ...options } = {}) {
  const account = await signInAccount(context, options);
  await updateProfile(createContext(context), account.id, { pseudo });
  const { playerKey } = await findAccountByToken(createContext(context), account.token);
  return { ...account, pseudo, playerKey };
}

/** Signs in one player per pseudo, in sign-up order. */
export async function signInPlayers(context, pseudos) {
  const players = [];
  for (const pseudo of pseudos) players.push(await signInPlayer(context, { pseudo }));
  return players;
}

/** Signs in the test's operator, who is ranked like any player, as `Operator`. */
export async function signInOperator(context, { pseudo = 'Operator' } = {}) {
  const operator = await signInPlayer(context, { pseudo, email: `${pseudo.toLowerCase()}@example.org` });
  await setRole(context.db, operator.email, 'operator');
  return operator;
}
