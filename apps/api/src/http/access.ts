import { RequestError } from '../errors/requestError.ts';
import type { Account, Player } from '../services/sessions.ts';

/** What a handler knows about its caller at each access level. */
export interface CallerByAccess {
  public: null;
  /** Signed in, with or without a pseudo. */
  account: Account;
  player: Player;
  operator: Player;
}

export type Access = keyof CallerByAccess;

function requireAccount(account: Account | null): Account {
  if (!account) throw new RequestError('unauthenticated', 'The session token is missing, expired or revoked');
  return account;
}

function requirePlayer(candidate: Account | null): Player {
  const account = requireAccount(candidate);
  const { id, playerKey, pseudo, isSuspended } = account;
  if (isSuspended) throw new RequestError('account_suspended', `Account ${id} is suspended`);
  if (playerKey === null || pseudo === null) {
    throw new RequestError('pseudo_required', `Account ${id} has no pseudo; set one with PATCH /me`);
  }
  return { ...account, playerKey, pseudo };
}

function requireOperator(candidate: Account | null): Player {
  const { id, role } = requireAccount(candidate);
  if (role !== 'operator')
    throw new RequestError('forbidden', `Account ${id} has the role ${role}; the route needs operator`);
  return requirePlayer(candidate);
}

const ACCESS_CHECKS: { [Level in Access]: (account: Account | null) => CallerByAccess[Level] } = {
  public: () => null,
  account: requireAccount,
  player: requirePlayer,
  operator: requireOperator,
};

export function checkAccess<Level extends Access>(
  access: Level,
  account: Account | null,
): CallerByAccess[Level] {
  return ACCESS_CHECKS[access](account);
}
