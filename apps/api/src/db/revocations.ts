import { sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from './client.ts';

export const REVOCATION_CHANNEL = 'access_revoked';

export const revocationSchema = z.discriminatedUnion('scope', [
  z.object({ scope: z.literal('session'), sessionId: z.string() }),
  z.object({ scope: z.literal('account'), userId: z.string() }),
  z.object({
    scope: z.literal('membership'),
    leagueId: z.string(),
    userId: z.string(),
    isBanned: z.boolean(),
  }),
  z.object({ scope: z.literal('league'), leagueId: z.string() }),
]);

export type Revocation = z.infer<typeof revocationSchema>;

/** Tells every API process to stop chat delivery within the scope. PostgreSQL delivers it when `db` commits. */
export async function publishRevocation(db: Database, revocation: Revocation): Promise<void> {
  await db.execute(sql`select pg_notify(${REVOCATION_CHANNEL}, ${JSON.stringify(revocation)})`);
}
