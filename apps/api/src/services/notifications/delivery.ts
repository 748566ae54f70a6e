// A batch job names its players and its subject, and composes its texts when it runs. A pick, a
// deadline or a preference that changed while the job waited is therefore respected.
import { sql, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../../db/client.ts';
import { defineJob, enqueueJob, type Job } from '../../db/jobQueue.ts';
import type { Context } from '../../dependencies.ts';
import { awaitWithTimeout } from '../../push/timeout.ts';
import { SECOND_MS } from '../../rules/time.ts';
import type { NotificationCategory } from '../../schemas/notifications.ts';
import { loadRecipients, type Recipient } from './recipients.ts';

/** The pushes of a batch are sent concurrently, so a batch lasts one timeout at most. */
const BATCH_SIZE = 500;
const MAX_ATTEMPTS = 3;
const RETRY_DELAY_MS = 15 * SECOND_MS;

/** Lower values run first. A queue of results then delays neither a reminder nor the tasks at priority 0. */
const PRIORITIES = { urgent: -2, background: 1 };

export interface Push {
  recipient: Recipient;
  title: string;
  body: string;
  route: string;
}

/** What a notification is about. With a `raceId`, it skips the players who muted that race. */
interface BaseSubject {
  raceId?: string;
}

interface Batch<Subject> {
  subject: Subject;
  playerKeys: number[];
  attemptNumber: number;
}

interface NotificationDefinition<Subject> {
  category: NotificationCategory;
  /** Omits a recipient whom the subject no longer concerns. */
  composePushes: (context: Context, subject: Subject, recipients: Recipient[]) => Promise<Push[]> | Push[];
}

export interface NotificationType<Subject> extends NotificationDefinition<Subject> {
  job: Job<Batch<Subject>>;
}

export function defineBatchJob<Subject>(
  name: string,
  subjectSchema: z.ZodType<Subject>,
  urgency: keyof typeof PRIORITIES,
): Job<Batch<Subject>> {
  const batchSchema = z.object({
    subject: subjectSchema,
    playerKeys: z.array(z.int()),
    attemptNumber: z.int(),
  });
  return defineJob(name, batchSchema, { priority: PRIORITIES[urgency] });
}

export async function enqueueBatches<Subject>(
  db: Database,
  { job }: NotificationType<Subject>,
  subject: Subject,
  playerKeys: number[],
): Promise<void> {
  for (let start = 0; start < playerKeys.length; start += BATCH_SIZE) {
    await enqueueJob(db, job, {
      subject,
      playerKeys: playerKeys.slice(start, start + BATCH_SIZE),
      attemptNumber: 1,
    });
  }
}

/** As `enqueueBatches`, for a query that selects `player_key`. A cursor keeps one batch in memory. */
export async function enqueueBatchesFromQuery<Subject>(
  tx: Database,
  type: NotificationType<Subject>,
  subject: NoInfer<Subject>,
  playerKeyQuery: SQLWrapper,
): Promise<void> {
  await tx.execute(sql`declare recipients no scroll cursor for ${playerKeyQuery}`);
  for (;;) {
    const { rows } = await tx.execute<{ player_key: number }>(sql.raw(`fetch ${BATCH_SIZE} from recipients`));
    const playerKeys = rows.map((row) => row.player_key);
    await enqueueBatches(tx, type, subject, playerKeys);
    if (rows.length < BATCH_SIZE) break;
  }
  await tx.execute(sql`close recipients`);
}

/** Sends a batch, and enqueues its failures as a batch of their own until MAX_ATTEMPTS. */
export async function deliverBatch<Subject extends BaseSubject>(
  context: Context,
  { job, category, composePushes }: NotificationType<Subject>,
  { subject, playerKeys, attemptNumber }: Batch<Subject>,
): Promise<void> {
  const { db, pushGateway, logger } = context;
  const recipients = await loadRecipients(db, playerKeys, category, subject.raceId);
  if (recipients.length === 0) return;
  const retryKeys: number[] = [];

  async function sendPush({ recipient, title, body, route }: Push): Promise<void> {
    const { playerKey, userId, token, platform } = recipient;
    try {
      await awaitWithTimeout(
        pushGateway.send(userId, title, body, route, { token, platform, channelId: category }),
      );
    } catch (error) {
      if (attemptNumber < MAX_ATTEMPTS) retryKeys.push(playerKey);
      else logger.error({ err: error, userId, job: job.name }, `Push failed after ${MAX_ATTEMPTS} attempts`);
    }
  }

  const pushes = await composePushes(context, subject, recipients);
  await Promise.all(pushes.map(sendPush));
  if (retryKeys.length === 0) return;
  const retry = { subject, playerKeys: retryKeys, attemptNumber: attemptNumber + 1 };
  await enqueueJob(db, job, retry, { delayMs: attemptNumber * RETRY_DELAY_MS });
}
