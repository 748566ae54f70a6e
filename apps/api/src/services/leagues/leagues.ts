import { eq } from 'drizzle-orm';
import type { ResizeOptions } from 'sharp';
import type { Database } from '../../db/client.ts';
import { publishRevocation } from '../../db/revocations.ts';
import { type LeagueRow, leagues } from '../../db/schema/leagues.ts';
import type { Context } from '../../dependencies.ts';
import { requireRow } from '../../errors/requestError.ts';
import type { ImageUpload } from '../../schemas/images.ts';
import type { League, LeagueChanges, LeagueInput } from '../../schemas/leagues.ts';
import { deleteImage, encodeImage, insertImage } from '../images.ts';
import { requireAcceptableText } from '../moderation/wordFilter.ts';
import {
  ADMINISTRATOR_ROLES,
  lockLeagueWithRole,
  lockPlayer,
  type PlayerIdentity,
  requireRole,
} from './access.ts';
import { allocateInviteCode } from './invites.ts';
import { getLeague } from './leagueViews.ts';
import { addMembership, setMemberRole } from './memberships.ts';

const LOGO_SIZE: ResizeOptions = { width: 512, height: 512, fit: 'inside', withoutEnlargement: true };

function requireAcceptableFields({ name, description }: LeagueChanges): void {
  requireAcceptableText('name', name);
  requireAcceptableText('description', description);
}

/** Creates a league whose first member, `administratorId`, is its owner or its manager. Returns its id. */
export function createLeague(
  { db, now }: Context,
  type: LeagueRow['type'],
  administratorId: string,
  { name, description }: LeagueInput,
): Promise<string> {
  requireAcceptableFields({ name, description });
  return db.transaction(async (tx) => {
    const { playerKey } = await lockPlayer(tx, administratorId);
    const code = await allocateInviteCode(tx);
    const rows = await tx
      .insert(leagues)
      .values({ type, name, description, code, createdAt: now })
      .returning();
    const league = requireRow(rows, 'League');
    await addMembership(tx, now, league, playerKey);
    await setMemberRole(tx, league.id, playerKey, type === 'private' ? 'owner' : 'manager');
    return league.id;
  });
}

export async function createPrivateLeague(
  context: Context,
  owner: PlayerIdentity,
  input: LeagueInput,
): Promise<League> {
  return getLeague(context, owner.playerKey, await createLeague(context, 'private', owner.id, input));
}

export async function applyLeagueChanges(
  tx: Database,
  leagueId: string,
  { name, description }: LeagueChanges,
): Promise<void> {
  if (name === undefined && description === undefined) return;
  requireAcceptableFields({ name, description });
  await tx.update(leagues).set({ name, description }).where(eq(leagues.id, leagueId));
}

export async function updateLeague(
  context: Context,
  playerKey: number,
  leagueId: string,
  changes: LeagueChanges,
): Promise<League> {
  await context.db.transaction(async (tx) => {
    await lockLeagueWithRole(tx, leagueId, playerKey, ADMINISTRATOR_ROLES);
    await applyLeagueChanges(tx, leagueId, changes);
  });
  return getLeague(context, playerKey, leagueId);
}

/** Replaces the league's logo, or removes it when `upload` is null. */
export async function setLeagueLogo(
  context: Context,
  playerKey: number,
  leagueId: string,
  upload: ImageUpload | null,
): Promise<League> {
  // Encoding is slow, so it follows a first role check and precedes the lock.
  await requireRole(context.db, leagueId, playerKey, ADMINISTRATOR_ROLES);
  const content = upload && (await encodeImage(upload, LOGO_SIZE));
  await context.db.transaction(async (tx) => {
    const league = await lockLeagueWithRole(tx, leagueId, playerKey, ADMINISTRATOR_ROLES);
    const logoImageId = content && (await insertImage(tx, content));
    await tx.update(leagues).set({ logoImageId }).where(eq(leagues.id, leagueId));
    await deleteImage(tx, league.logoImageId);
  });
  return getLeague(context, playerKey, leagueId);
}

/** Deletes a locked league. Foreign keys delete its members, tokens, messages and rankings. */
export async function eraseLeague(tx: Database, league: LeagueRow): Promise<void> {
  await tx.delete(leagues).where(eq(leagues.id, league.id));
  await deleteImage(tx, league.logoImageId);
  await publishRevocation(tx, { scope: 'league', leagueId: league.id });
}

export async function deleteLeague({ db }: Context, playerKey: number, leagueId: string): Promise<void> {
  await db.transaction(async (tx) =>
    eraseLeague(tx, await lockLeagueWithRole(tx, leagueId, playerKey, ['owner'])),
  );
}
