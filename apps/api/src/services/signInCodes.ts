import { and, desc, eq, gt, type SQL } from 'drizzle-orm';
import { generateSignInCode, hashSignInCode } from '../auth/secrets.ts';
import type { Database } from '../db/client.ts';
import { acquireTransactionLock } from '../db/locks.ts';
import { signInCodes } from '../db/schema/accounts.ts';
import type { Context } from '../dependencies.ts';
import { RateLimitError, RequestError } from '../errors/requestError.ts';
import { type CodePurpose, composeSignInEmail } from '../mail/signInEmail.ts';
import { SIGN_IN_CODE_LIFETIME_MINUTES } from '../rules/constants.ts';
import type { Locale } from '../rules/enums.ts';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '../rules/time.ts';

const REQUEST_WINDOW_MS = 15 * MINUTE_MS;
const MAX_CODES_PER_ADDRESS = 5;
const MAX_CODES_PER_IP_ADDRESS = 100;
const MAX_ATTEMPTS_PER_CODE = 5;
const MAX_FAILED_ATTEMPTS_PER_DAY = 20;

type CodeRow = typeof signInCodes.$inferSelect;

/** Returns the matching codes of the last `windowMs`, newest first, and the time until the oldest leaves the window. */
async function listRecentCodes(tx: Database, condition: SQL, now: Date, windowMs: number) {
  const windowStart = addMilliseconds(now, -windowMs);
  const codes = await tx
    .select()
    .from(signInCodes)
    .where(and(condition, gt(signInCodes.createdAt, windowStart)))
    .orderBy(desc(signInCodes.id));
  const oldestCreatedAt = codes.at(-1)?.createdAt ?? now;
  return { codes, retryAfterMs: oldestCreatedAt.getTime() - windowStart.getTime() };
}

async function checkRequestLimit(
  tx: Database,
  now: Date,
  field: 'email' | 'ipAddress',
  value: string,
  limit: number,
): Promise<void> {
  await acquireTransactionLock(tx, `sign-in:${value}`);
  const { codes, retryAfterMs } = await listRecentCodes(
    tx,
    eq(signInCodes[field], value),
    now,
    REQUEST_WINDOW_MS,
  );
  if (codes.length >= limit) {
    throw new RateLimitError(
      `The limit is ${limit} codes per ${field} in ${REQUEST_WINDOW_MS / MINUTE_MS} minutes`,
      retryAfterMs,
    );
  }
}

interface CodeRequest {
  email: string;
  locale: Locale;
  ipAddress: string;
  /** Changes only the wording: either code proves that its holder owns the address. */
  purpose: CodePurpose;
}

/** E-mails a new code. It never reads `profiles`, so the response cannot reveal whether `email` has an account. */
export async function sendSignInCode(
  { db, now, config, mailer, logger }: Context,
  { email, locale, ipAddress, purpose }: CodeRequest,
): Promise<void> {
  const code = generateSignInCode();
  const codeHash = hashSignInCode(config.SERVER_SECRET, email, code);
  await db.transaction(async (tx) => {
    await checkRequestLimit(tx, now, 'ipAddress', ipAddress, MAX_CODES_PER_IP_ADDRESS);
    await checkRequestLimit(tx, now, 'email', email, MAX_CODES_PER_ADDRESS);
    await tx.insert(signInCodes).values({ email, ipAddress, locale, codeHash, createdAt: now });
  });
  try {
    await mailer.send(composeSignInEmail(email, code, locale, purpose));
  } catch (error) {
    logger.error({ err: error }, 'Sending a sign-in code failed');
    // An unsent code neither counts towards the limits nor replaces the previous code.
    await db
      .delete(signInCodes)
      .where(
        and(
          eq(signInCodes.email, email),
          eq(signInCodes.codeHash, codeHash),
          eq(signInCodes.failedAttemptCount, 0),
        ),
      );
    throw new RequestError('mail_unavailable', 'The SMTP server did not accept the e-mail');
  }
}

function isUsable({ codeHash, failedAttemptCount, createdAt }: CodeRow, now: Date): boolean {
  const expiresAt = addMilliseconds(createdAt, SIGN_IN_CODE_LIFETIME_MINUTES * MINUTE_MS);
  return codeHash !== null && failedAttemptCount < MAX_ATTEMPTS_PER_CODE && now < expiresAt;
}

/** Uses up the latest code sent to `email`, and returns the locale of its request. */
export async function consumeSignInCode(
  { db, now, config }: Context,
  email: string,
  code: string,
): Promise<Locale> {
  // A wrong code leaves the transaction by returning null: throwing would roll back the attempt count.
  const locale = await db.transaction(async (tx) => {
    await acquireTransactionLock(tx, `sign-in:${email}`);
    const { codes, retryAfterMs } = await listRecentCodes(tx, eq(signInCodes.email, email), now, DAY_MS);
    if (codes.reduce((sum, row) => sum + row.failedAttemptCount, 0) >= MAX_FAILED_ATTEMPTS_PER_DAY) {
      throw new RateLimitError(
        `The limit is ${MAX_FAILED_ATTEMPTS_PER_DAY} wrong codes per email a day`,
        retryAfterMs,
      );
    }
    const [latest] = codes;
    if (!latest || !isUsable(latest, now)) return null;
    const isCorrect = latest.codeHash === hashSignInCode(config.SERVER_SECRET, email, code);
    await tx
      .update(signInCodes)
      .set(isCorrect ? { codeHash: null } : { failedAttemptCount: latest.failedAttemptCount + 1 })
      .where(eq(signInCodes.id, latest.id));
    return isCorrect ? latest.locale : null;
  });
  if (locale === null)
    throw new RequestError('invalid_sign_in_code', 'The code is wrong, expired or already used');
  return locale;
}
