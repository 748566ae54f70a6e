import { and, eq, isNull, notExists, sql } from 'drizzle-orm';
import { type Database, equalsAny } from '../../db/client.ts';
import { profiles } from '../../db/schema/accounts.ts';
import { mutedRaces, notificationPreferences, pushDevices } from '../../db/schema/notifications.ts';
import type { Locale } from '../../rules/enums.ts';
import type { NotificationCategory, PushDevice } from '../../schemas/notifications.ts';

export interface Recipient extends PushDevice {
  playerKey: number;
  userId: string;
  locale: Locale;
}

function selectMute(db: Database, raceId: string) {
  return db
    .select()
    .from(mutedRaces)
    .where(and(eq(mutedRaces.playerKey, pushDevices.playerKey), eq(mutedRaces.raceId, raceId)));
}

/** Returns those of `playerKeys` who have a device, have `category` on and have not muted `raceId`. */
export function loadRecipients(
  db: Database,
  playerKeys: number[],
  category: NotificationCategory,
  raceId?: string,
): Promise<Recipient[]> {
  const { playerKey, token, platform } = pushDevices;
  return db
    .select({ playerKey, token, platform, userId: profiles.id, locale: profiles.locale })
    .from(pushDevices)
    .innerJoin(profiles, eq(profiles.playerKey, playerKey))
    .leftJoin(notificationPreferences, eq(notificationPreferences.playerKey, playerKey))
    .where(
      and(
        equalsAny(playerKey, playerKeys),
        isNull(profiles.suspendedAt),
        sql`${notificationPreferences[category]} is not false`,
        raceId === undefined ? undefined : notExists(selectMute(db, raceId)),
      ),
    );
}
