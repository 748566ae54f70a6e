import type pg from 'pg';
import { configSchema, parseConfig, readEnvironment, StartupError } from './config.ts';
import { createDatabase } from './db/client.ts';
import { migrateDatabase } from './db/migrate.ts';
import { connectPool, runEntryPoint } from './lifecycle.ts';
import { createLogger } from './logger.ts';
import type { Role } from './rules/enums.ts';
import { emailSchema } from './schemas/accounts.ts';
import { setRole } from './services/profiles.ts';

const USAGE = 'Usage: cli migrate | grant-operator EMAIL | revoke-operator EMAIL';

async function changeRole(pool: pg.Pool, argument: string | undefined, role: Role): Promise<string> {
  const { data: email } = emailSchema.safeParse(argument);
  if (email === undefined) throw new StartupError(USAGE);
  const hasAccount = await setRole(createDatabase(pool), email, role);
  if (!hasAccount) throw new StartupError(`No account has the address ${email}; sign in with it first`);
  return `${email} now has the role ${role}`;
}

async function runCommand(pool: pg.Pool, [command, argument]: string[]): Promise<string> {
  switch (command) {
    case 'migrate':
      await migrateDatabase(pool);
      return 'The database is up to date';
    case 'grant-operator':
      return changeRole(pool, argument, 'operator');
    case 'revoke-operator':
      return changeRole(pool, argument, 'player');
    default:
      throw new StartupError(USAGE);
  }
}

await runEntryPoint(async () => {
  const config = parseConfig(
    configSchema.pick({ DATABASE_URL: true, DATABASE_POOL_SIZE: true }),
    readEnvironment(),
  );
  const pool = await connectPool(config, createLogger('warn'));
  console.log(await runCommand(pool, process.argv.slice(2)));
  await pool.end();
});
