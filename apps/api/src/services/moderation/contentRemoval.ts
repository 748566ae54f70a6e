import { randomInt } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { Database } from '../../db/client.ts';
import { profiles } from '../../db/schema/accounts.ts';
import { messages } from '../../db/schema/chat.ts';
import { leagues } from '../../db/schema/leagues.ts';
import { foldText } from '../../rules/text.ts';
import type { OpenReport } from '../../schemas/moderation.ts';
import { removeMessages } from '../chat/erasure.ts';
import { deleteImage } from '../images.ts';

/** The same word in French and English. */
const REPLACEMENT_LEAGUE_NAME = 'Peloton';
const PSEUDO_NUMBER_LIMIT = 100_000_000;

async function generateFreePseudo(tx: Database): Promise<string> {
  for (;;) {
    const pseudo = `Dossard_${randomInt(PSEUDO_NUMBER_LIMIT)}`;
    if ((await tx.$count(profiles, eq(profiles.pseudoKey, foldText(pseudo)))) === 0) return pseudo;
  }
}

async function resetProfile(tx: Database, userId: string): Promise<void> {
  const pseudo = await generateFreePseudo(tx);
  const [profile] = await tx
    .update(profiles)
    .set({ pseudo, pseudoKey: foldText(pseudo) })
    .where(eq(profiles.id, userId))
    .returning();
  await deleteImage(tx, profile?.avatarImageId ?? null);
}

async function resetLeague(tx: Database, leagueId: string): Promise<void> {
  const [league] = await tx
    .update(leagues)
    .set({ name: REPLACEMENT_LEAGUE_NAME, description: null })
    .where(eq(leagues.id, leagueId))
    .returning();
  await deleteImage(tx, league?.logoImageId ?? null);
}

/** Deletes a message, or gives a player or a league a neutral name and removes its picture. */
export function removeContent(tx: Database, kind: OpenReport['kind'], targetId: string): Promise<void> {
  if (kind === 'message') return removeMessages(tx, eq(messages.id, targetId));
  return kind === 'player' ? resetProfile(tx, targetId) : resetLeague(tx, targetId);
}
