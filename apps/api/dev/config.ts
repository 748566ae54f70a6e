import dotenv from 'dotenv';
import { type Config, configSchema, parseConfig, readEnvironment } from '../src/config.ts';

const REPOSITORY_ENV_FILE = new URL('../../../.env', import.meta.url);
const SERVER_ENV_FILE = new URL('../.env', import.meta.url);

export const DEV_SETTINGS = {
  DATABASE_URL: 'postgres://postgres:postgres@127.0.0.1:5432/dossard_dev',
  // Loopback, because /dev exposes sign-in codes.
  HOST: '127.0.0.1',
  PUBLIC_URL: 'http://localhost:4000',
  SERVER_SECRET: 'development-secret-that-protects-nothing',
  SMTP_URL: 'smtp://127.0.0.1:2525',
  MAIL_FROM: 'Dossard <hello@dossard.test>',
  // Never loaded: the dev entry and the tests pass an in-memory gateway.
  PUSH_ADAPTER_MODULE: 'unused',
  PUBLISHER_NAME: 'Dossard SAS',
  CONTACT_EMAIL: 'support@dossard.test',
  LOG_LEVEL: 'warn',
};

export function readDevConfig(): Config {
  dotenv.config({ path: SERVER_ENV_FILE, quiet: true });
  dotenv.config({ path: REPOSITORY_ENV_FILE, quiet: true });
  const environment = readEnvironment();
  const publicUrl = `http://localhost:${environment.PORT ?? 4000}`;
  return parseConfig(configSchema, { ...DEV_SETTINGS, PUBLIC_URL: publicUrl, ...environment });
}
