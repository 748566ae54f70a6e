import dotenv from 'dotenv';
import { z } from 'zod';

/** A fault in the settings or the machine that the person starting the process can fix from one line. */
export class StartupError extends Error {}

export const configSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(12).default(12),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  SERVER_SECRET: z.string().min(32),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  /** The path of a module whose default export is a PushGateway. */
  PUSH_ADAPTER_MODULE: z.string(),
  PUBLISHER_NAME: z.string(),
  PUBLISHER_ADDRESS: z.string().optional(),
  CONTACT_EMAIL: z.email(),
  APP_STORE_URL: z.url({ protocol: /^https$/ }).optional(),
  PLAY_STORE_URL: z.url({ protocol: /^https$/ }).optional(),
  /** The iOS bundle identifier. Apple sign-in needs all four APPLE_ settings. */
  APPLE_CLIENT_ID: z.string().optional(),
  APPLE_TEAM_ID: z.string().optional(),
  APPLE_KEY_ID: z.string().optional(),
  APPLE_PRIVATE_KEY: z.string().optional(),
  /** The audience of Google's tokens on both platforms. Google sign-in needs it. */
  GOOGLE_WEB_CLIENT_ID: z.string().optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  /** Without it, no metrics are served. Each process on a machine needs its own. */
  METRICS_PORT: z.coerce.number().int().min(0).max(65_535).optional(),
  METRICS_HOST: z.string().default('127.0.0.1'),
});

export type Config = z.infer<typeof configSchema>;

type Environment = Record<string, string | undefined>;

/** Returns the process environment, completed from `.env` in the working directory. An empty value counts as unset. */
export function readEnvironment(): Environment {
  dotenv.config({ quiet: true });
  return Object.fromEntries(Object.entries(process.env).filter(([, value]) => value !== ''));
}

export function parseConfig<Settings>(schema: z.ZodType<Settings>, environment: Environment): Settings {
  const result = schema.safeParse(environment);
  if (result.success) return result.data;
  const errorMessages = result.error.issues.map(({ path, message }) => {
    const variable = String(path[0]);
    return environment[variable] === undefined ? `${variable} is not set` : `${variable}: ${message}`;
  });
  throw new StartupError(`Invalid configuration: ${errorMessages.join('; ')}`);
}
