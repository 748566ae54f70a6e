import { and, eq, exists, gt, lte, notExists } from 'drizzle-orm';
import { z } from 'zod';
import { type Database, equalsAny } from '../../db/client.ts';
import { pushDevices, remindedStages } from '../../db/schema/notifications.ts';
import { picks } from '../../db/schema/picks.ts';
import { stages, startEntries } from '../../db/schema/races.ts';
import type { Context } from '../../dependencies.ts';
import { formatReminder } from '../../push/texts.ts';
import { REMINDER_LEAD_HOURS } from '../../rules/constants.ts';
import { getStageStatus } from '../../rules/schedule.ts';
import { addMilliseconds, HOUR_MS } from '../../rules/time.ts';
import { defineBatchJob, enqueueBatchesFromQuery, type NotificationType } from './delivery.ts';
import { findStageWithRace, getStageRoute } from './stageSubjects.ts';

const subjectSchema = z.object({ raceId: z.string(), stageId: z.string() });
type ReminderSubject = z.infer<typeof subjectSchema>;

export const reminderNotification: NotificationType<ReminderSubject> = {
  job: defineBatchJob('send_reminders', subjectSchema, 'urgent'),
  category: 'deadlineReminder',
  async composePushes({ db, now }, { stageId }, recipients) {
    const match = await findStageWithRace(db, stageId);
    if (!match || getStageStatus(match.stage, now) !== 'open') return [];
    const { stage, race } = match;
    const playerKeys = recipients.map(({ playerKey }) => playerKey);
    const latePicks = await db
      .select({ playerKey: picks.playerKey })
      .from(picks)
      .where(and(equalsAny(picks.playerKey, playerKeys), eq(picks.stageId, stageId)));
    const keysWithPick = new Set(latePicks.map(({ playerKey }) => playerKey));
    return recipients
      .filter(({ playerKey }) => !keysWithPick.has(playerKey))
      .map((recipient) => ({
        recipient,
        title: race.name,
        body: formatReminder(recipient.locale, stage.number, stage.deadline.getTime() - now.getTime()),
        route: getStageRoute(stage, 'pick'),
      }));
  },
};

/** A stage without a start list cannot be picked yet, so its reminder waits for one. */
function listDueStages(db: Database, now: Date): Promise<ReminderSubject[]> {
  return db
    .select({ raceId: stages.raceId, stageId: stages.id })
    .from(stages)
    .where(
      and(
        eq(stages.status, 'open'),
        gt(stages.deadline, now),
        lte(stages.deadline, addMilliseconds(now, REMINDER_LEAD_HOURS * HOUR_MS)),
        exists(db.select().from(startEntries).where(eq(startEntries.raceId, stages.raceId))),
      ),
    );
}

function selectPlayersWithoutPick(tx: Database, stageId: string) {
  const ownPick = tx
    .select()
    .from(picks)
    .where(and(eq(picks.playerKey, pushDevices.playerKey), eq(picks.stageId, stageId)));
  return tx.select({ playerKey: pushDevices.playerKey }).from(pushDevices).where(notExists(ownPick));
}

/** Reads the deadlines afresh on each run, so a moved deadline or a stopped worker needs no rescheduling. */
export async function enqueueDueReminders({ db, now }: Context): Promise<void> {
  for (const subject of await listDueStages(db, now)) {
    await db.transaction(async (tx) => {
      const { stageId } = subject;
      const insertedRows = await tx
        .insert(remindedStages)
        .values({ stageId })
        .onConflictDoNothing()
        .returning();
      if (insertedRows.length === 0) return;
      await enqueueBatchesFromQuery(tx, reminderNotification, subject, selectPlayersWithoutPick(tx, stageId));
    });
  }
}
