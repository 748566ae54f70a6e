import { lte } from 'drizzle-orm';
import { deleteOldFailedJobs } from '../db/jobRecovery.ts';
import { sessions, signInCodes } from '../db/schema/accounts.ts';
import type { Context } from '../dependencies.ts';
import { addMilliseconds, DAY_MS } from '../rules/time.ts';

/** The daily limit on wrong codes counts rows, so a row must outlive its code by this long. */
const SIGN_IN_CODE_RETENTION_MS = DAY_MS;

export async function deleteExpiredRows({ db, now }: Context): Promise<void> {
  await db
    .delete(signInCodes)
    .where(lte(signInCodes.createdAt, addMilliseconds(now, -SIGN_IN_CODE_RETENTION_MS)));
  await db.delete(sessions).where(lte(sessions.expiresAt, now));
  await deleteOldFailedJobs(db);
}
