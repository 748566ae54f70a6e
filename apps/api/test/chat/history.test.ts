import { describe, expect, it } from 'vitest';
import { createDatabase } from '../../src/db/client.ts';
import { messages } from '../../src/db/schema/chat.ts';
import { deleteMessage } from '../../src/services/chat/messageActions.ts';
import { allocateRevision } from '../../src/services/chat/revisions.ts';
import {
  blockPlayer,
  createChat,
  emitSuccessfully,
  getChanges,
  getHistory,
  listTexts,
  markRead,
  openChat,
  postMessage,
  sendText,
  startInstance,
} from '../support/chat.ts';
import { setUpTestContext } from '../support/context.ts';
import { joinLeague } from '../support/leagues.ts';
import { waitForBlockedQueries } from '../support/locks.ts';
import { signInPlayer } from '../support/players.ts';
import { assertSuccess } from '../support/races.ts';

const context = setUpTestContext();

async function getUnreadCount(player, league) {
  return (await player.get(`/leagues/${league.id}`).expect(assertSuccess)).body.unreadCount;
}

/** Stores a message in a transaction that stays open until the returned function is called. */
async function beginMessage(player, league, text) {
  const client = await context.pool.connect();
  const tx = createDatabase(client);
  await client.query('begin');
  const revision = await allocateRevision(tx, league.id);
  await tx.insert(messages).values({
    leagueId: league.id,
    authorKey: player.playerKey,
    text,
    revision,
    sequenceNumber: revision,
    createdAt: context.clock.getTime(),
  });
  return () => client.query('commit').finally(() => client.release());
}

/** Joins again on each connection, as the app does. Resolves after the first successful join. */
function rejoinOnReconnect(socket, league) {
  return new Promise((resolve) => {
    socket.on('connect', () => socket.emit('join', { leagueId: league.id }, resolve));
  });
}

describe('history', () => {
  it('pages from the newest message to the oldest', async () => {
    const { anna, league } = await createChat(context);
    for (const text of ['1', '2', '3']) await postMessage(context, anna, league, text);

    const firstPage = await getHistory(anna, league, { limit: 2 });
    await postMessage(context, anna, league, '4');
    const lastPage = await getHistory(anna, league, { limit: 2, cursor: firstPage.nextCursor });

    expect(listTexts(firstPage.entries)).toEqual(['3', '2']);
    expect(lastPage).toMatchObject({ entries: [{ text: '1' }], nextCursor: null });
  });
});

describe('catching up', () => {
  it('returns the messages, deletions and reactions missed during a restart', async () => {
    const { league, boris, annaSocket, borisSocket, secondInstance } = await openChat(context);
    await sendText(annaSocket, league, 'Unchanged');
    const removedMessage = await sendText(annaSocket, league, 'Removed');
    const likedMessage = await sendText(annaSocket, league, 'Liked');
    const { revision } = await getHistory(boris, league);
    const rejoin = rejoinOnReconnect(borisSocket, league);

    await secondInstance.stop();
    await sendText(annaSocket, league, 'Missed');
    await emitSuccessfully(annaSocket, 'delete', { messageId: removedMessage.id });
    await emitSuccessfully(annaSocket, 'react', { messageId: likedMessage.id, emoji: '👍' });
    await startInstance(context, secondInstance.port);
    await rejoin;

    expect((await getChanges(boris, league, { cursor: revision })).entries).toMatchObject([
      { text: 'Missed' },
      { id: removedMessage.id, isDeleted: true },
      { text: 'Liked', reactions: [{ emoji: '👍', count: 1 }] },
    ]);
  });

  it('loses nothing when an earlier message is slow to commit', async () => {
    const { league, anna, boris, chloe } = await createChat(context);
    const commitSlowMessage = await beginMessage(anna, league, 'Slow');
    const fastMessage = postMessage(context, boris, league, 'Fast');
    await waitForBlockedQueries(context, 1);
    const firstRead = await getChanges(chloe, league, {});

    await Promise.all([commitSlowMessage(), fastMessage]);
    const secondRead = await getChanges(chloe, league, { cursor: firstRead.revision });

    expect(listTexts([...firstRead.entries, ...secondRead.entries])).toEqual(['Slow', 'Fast']);
  });

  it('pages the changes without repeating one', async () => {
    const { anna, league } = await createChat(context);
    for (const text of ['1', '2', '3']) await postMessage(context, anna, league, text);

    const firstPage = await getChanges(anna, league, { limit: 2 });
    const lastPage = await getChanges(anna, league, { limit: 2, cursor: firstPage.nextCursor });

    expect(listTexts([...firstPage.entries, ...lastPage.entries])).toEqual(['1', '2', '3']);
  });

  it('makes sockets reconnect and delivers again after the listening connection drops', async () => {
    const { league, anna, borisSocket } = await openChat(context);
    const rejoin = rejoinOnReconnect(borisSocket, league);

    await context.pool.query(
      `select pg_terminate_backend(pid) from pg_stat_activity
       where datname = current_database() and application_name = 'dossard_chat_listener'`,
    );
    await rejoin;
    await postMessage(context, anna, league, 'Back');

    expect(listTexts(await borisSocket.waitForEvents('message'))).toEqual(['Back']);
  });
});

describe('unread count', () => {
  it('counts the messages after the read marker', async () => {
    const { anna, boris, league } = await createChat(context);
    await markRead(anna, await postMessage(context, boris, league));
    await postMessage(context, boris, league);
    await postMessage(context, boris, league);

    expect(await getUnreadCount(anna, league)).toBe(2);
  });

  it('omits own, deleted and blocked messages', async () => {
    const { anna, boris, chloe, league } = await createChat(context);
    await postMessage(context, anna, league);
    await deleteMessage(context.db, boris.playerKey, (await postMessage(context, boris, league)).id);
    await postMessage(context, chloe, league);
    await blockPlayer(anna, chloe);

    expect(await getUnreadCount(anna, league)).toBe(0);
  });

  it('omits the messages from before joining', async () => {
    const { anna, league } = await createChat(context);
    await postMessage(context, anna, league);
    context.clock.advanceTime(1000);
    const newMember = await signInPlayer(context);
    await joinLeague(newMember, league);

    expect(await getUnreadCount(newMember, league)).toBe(0);
  });

  it('never moves the marker back', async () => {
    const { anna, boris, league } = await createChat(context);
    const firstMessage = await postMessage(context, boris, league);
    await markRead(anna, await postMessage(context, boris, league));

    await markRead(anna, firstMessage);

    expect(await getUnreadCount(anna, league)).toBe(0);
  });

  it('does not mark future messages as read', async () => {
    const { anna, boris, league } = await createChat(context);
    await markRead(anna, { leagueId: league.id, sequenceNumber: Number.MAX_SAFE_INTEGER });

    await postMessage(context, boris, league);

    expect(await getUnreadCount(anna, league)).toBe(1);
  });

  it('stops counting at 200', async () => {
    const { anna, boris, league } = await createChat(context);
    await context.pool.query(
      `insert into messages (league_id, author_key, created_at, text, sequence_number, revision)
       select $1, $2, $3, 'Allez', number, number from generate_series(1, 300) as number`,
      [league.id, boris.playerKey, context.clock.getTime()],
    );

    expect(await getUnreadCount(anna, league)).toBe(200);
  });
});
