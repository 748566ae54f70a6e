import type pg from 'pg';
import type { Logger } from 'pino';
import type { AppleTokenClient } from './auth/appleTokenClient.ts';
import type { IdentityVerifier } from './auth/identityVerifier.ts';
import type { Config } from './config.ts';
import type { Database } from './db/client.ts';
import type { Mailer } from './mail/mailer.ts';
import type { PushGateway } from './push/pushGateway.ts';

export interface Clock {
  getTime(): Date;
}

export const systemClock: Clock = { getTime: () => new Date() };

/** Everything that the server needs from outside. Each entry point builds one. */
export interface Dependencies {
  config: Config;
  logger: Logger;
  clock: Clock;
  pool: pg.Pool;
  db: Database;
  mailer: Mailer;
  pushGateway: PushGateway;
  identityVerifier: IdentityVerifier;
  appleTokenClient: AppleTokenClient;
}

/** What a service receives: the dependencies, and the time at which its request, event or job arrived. */
export interface Context extends Dependencies {
  now: Date;
}

export function createContext(dependencies: Dependencies): Context {
  return { ...dependencies, now: dependencies.clock.getTime() };
}
