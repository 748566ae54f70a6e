import { and, eq } from 'drizzle-orm';
import { type Database, equalsAny } from '../../db/client.ts';
import { type MessageRow, reactions, stageRecaps } from '../../db/schema/chat.ts';
import { races, stages } from '../../db/schema/races.ts';
import { REACTION_EMOJIS } from '../../rules/chat.ts';
import type { PublicPlayer } from '../../schemas/accounts.ts';
import type { ChatMessage, Recap } from '../../schemas/chat.ts';
import { loadPublicPlayers } from '../players.ts';

/** Presents a message as a reader without reactions sees it. */
export function presentMessage(
  row: MessageRow,
  author: PublicPlayer | null,
  recap: Recap | null = null,
): ChatMessage {
  const { id, leagueId, sequenceNumber, revision, text, isDeleted, reactionCounts } = row;
  return {
    id,
    leagueId,
    kind: row.stageId === null ? 'text' : 'recap',
    sequenceNumber,
    revision,
    author,
    text,
    recap,
    reactions: REACTION_EMOJIS.map((emoji) => ({
      emoji,
      count: reactionCounts[emoji] ?? 0,
      isOwn: false,
    })).filter(({ count }) => count > 0),
    isDeleted,
    createdAt: row.createdAt.toISOString(),
  };
}

function listPlayerKeys({ authorKey, recap }: MessageRow): number[] {
  const malusKeys = recap?.maluses.flatMap(({ senderKey, targetKey }) => [senderKey, targetKey]) ?? [];
  const keys = recap ? [recap.leaderKey, ...recap.exactWinnerKeys, ...malusKeys] : [authorKey];
  return keys.filter((key) => key !== null);
}

function listRecapStages(db: Database, stageIds: string[]) {
  return db
    .select({
      raceId: races.id,
      raceName: races.name,
      category: races.category,
      stageId: stages.id,
      stageNumber: stages.number,
      finishTown: stages.finishTown,
      winnerNames: stageRecaps.winnerNames,
      isProvisional: stageRecaps.isProvisional,
    })
    .from(stageRecaps)
    .innerJoin(stages, eq(stages.id, stageRecaps.stageId))
    .innerJoin(races, eq(races.id, stages.raceId))
    .where(equalsAny(stageRecaps.stageId, stageIds));
}

/** Presents `rows` to the player `readerKey`, with three queries whatever their number. */
export async function presentMessages(
  db: Database,
  rows: MessageRow[],
  readerKey: number,
): Promise<ChatMessage[]> {
  if (rows.length === 0) return [];
  const messageIds = rows.map(({ id }) => id);
  const stageIds = rows.flatMap(({ stageId }) => stageId ?? []);
  const players = await loadPublicPlayers(db, rows.flatMap(listPlayerKeys));
  const recapStages = await listRecapStages(db, stageIds);
  const ownReactions = await db
    .select()
    .from(reactions)
    .where(and(equalsAny(reactions.messageId, messageIds), eq(reactions.playerKey, readerKey)));

  function findPlayer(playerKey: number | null): PublicPlayer | null {
    return playerKey === null ? null : (players.get(playerKey) ?? null);
  }

  function presentRecap({ stageId, recap }: MessageRow): Recap | null {
    const recapStage = recapStages.find((candidate) => candidate.stageId === stageId);
    if (!recapStage || !recap) return null;
    return {
      ...recapStage,
      exactWinnerCount: recap.exactWinnerCount,
      exactWinners: recap.exactWinnerKeys.flatMap((playerKey) => findPlayer(playerKey) ?? []),
      leader: findPlayer(recap.leaderKey),
      isNewLeader: recap.isNewLeader,
      malusCount: recap.malusCount,
      maluses: recap.maluses.map(({ senderKey, targetKey }) => ({
        sender: findPlayer(senderKey),
        target: findPlayer(targetKey),
      })),
    };
  }

  return rows.map((row) => {
    const message = presentMessage(row, findPlayer(row.authorKey), presentRecap(row));
    const ownEmojis = ownReactions.filter(({ messageId }) => messageId === row.id).map(({ emoji }) => emoji);
    return {
      ...message,
      reactions: message.reactions.map((reaction) => ({
        ...reaction,
        isOwn: ownEmojis.includes(reaction.emoji),
      })),
    };
  });
}
