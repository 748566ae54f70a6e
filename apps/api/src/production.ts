import { createAppleTokenClient } from './auth/appleTokenClient.ts';
import { APPLE_ISSUER, createIdentityVerifier, createRemoteKeySets } from './auth/identityVerifier.ts';
import { configSchema, parseConfig, readEnvironment } from './config.ts';
import { createDatabase } from './db/client.ts';
import { type Dependencies, systemClock } from './dependencies.ts';
import { connectPool } from './lifecycle.ts';
import { createLogger } from './logger.ts';
import { createSmtpMailer } from './mail/mailer.ts';
import { loadPushGateway } from './push/pushGateway.ts';

export async function createProductionDependencies(): Promise<Dependencies> {
  const config = parseConfig(configSchema, readEnvironment());
  const logger = createLogger(config.LOG_LEVEL);
  const pushGateway = await loadPushGateway(config.PUSH_ADAPTER_MODULE);
  const appleTokenClient = await createAppleTokenClient(config, APPLE_ISSUER);
  const pool = await connectPool(config, logger);
  return {
    config,
    logger,
    clock: systemClock,
    pool,
    db: createDatabase(pool),
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    pushGateway,
    identityVerifier: createIdentityVerifier(config, createRemoteKeySets()),
    appleTokenClient,
  };
}
