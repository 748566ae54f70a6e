import { and, eq } from 'drizzle-orm';
import type { Database } from '../../db/client.ts';
import { mutedRaces, notificationPreferences } from '../../db/schema/notifications.ts';
import type { NotificationPreferences, PreferenceChanges } from '../../schemas/notifications.ts';
import { getRaceRow } from '../races.ts';

export async function getPreferences(db: Database, playerKey: number): Promise<NotificationPreferences> {
  const [row] = await db
    .select()
    .from(notificationPreferences)
    .where(eq(notificationPreferences.playerKey, playerKey));
  const mutes = await db.select().from(mutedRaces).where(eq(mutedRaces.playerKey, playerKey));
  return {
    deadlineReminder: row?.deadlineReminder ?? true,
    chat: row?.chat ?? true,
    results: row?.results ?? true,
    mutedRaceIds: mutes.map(({ raceId }) => raceId),
  };
}

export async function updatePreferences(
  db: Database,
  playerKey: number,
  changes: PreferenceChanges,
): Promise<NotificationPreferences> {
  const row = { playerKey, ...changes };
  await db
    .insert(notificationPreferences)
    .values(row)
    .onConflictDoUpdate({ target: notificationPreferences.playerKey, set: row });
  return getPreferences(db, playerKey);
}

export async function setRaceMuted(
  db: Database,
  playerKey: number,
  raceId: string,
  isMuted: boolean,
): Promise<NotificationPreferences> {
  await getRaceRow(db, raceId);
  if (isMuted) await db.insert(mutedRaces).values({ playerKey, raceId }).onConflictDoNothing();
  else
    await db
      .delete(mutedRaces)
      .where(and(eq(mutedRaces.playerKey, playerKey), eq(mutedRaces.raceId, raceId)));
  return getPreferences(db, playerKey);
}
