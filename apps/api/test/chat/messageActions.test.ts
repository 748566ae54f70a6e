import { describe, expect, it } from 'vitest';
import {
  emitForErrorCode,
  emitSuccessfully,
  getChanges,
  getHistory,
  listTexts,
  openChat,
  sendText,
} from '../support/chat.ts';
import { setUpTestContext } from '../support/context.ts';

const context = setUpTestContext();

/** As `openChat`, with one message from Boris. */
async function openChatWithMessage(type) {
  const fixture = await openChat(context, type);
  const message = await sendText(fixture.borisSocket, fixture.league, 'Secret plan');
  return { ...fixture, messageId: message.id };
}

describe('reactions', () => {
  it('delivers a reaction to a member on another instance', async () => {
    const { anna, annaSocket, borisSocket, messageId } = await openChatWithMessage();

    await emitSuccessfully(annaSocket, 'react', { messageId, emoji: '🔥' });

    expect(await borisSocket.waitForEvents('reaction')).toMatchObject([
      { messageId, emoji: '🔥', userId: anna.id, isAdded: true, count: 1 },
    ]);
  });

  it('removes a repeated reaction', async () => {
    const { anna, league, annaSocket, messageId } = await openChatWithMessage();

    await emitSuccessfully(annaSocket, 'react', { messageId, emoji: '🔥' });
    await emitSuccessfully(annaSocket, 'react', { messageId, emoji: '🔥' });

    expect((await getHistory(anna, league)).entries[0].reactions).toEqual([]);
  });

  it('counts simultaneous reactions and marks the reader’s own', async () => {
    const { anna, league, annaSocket, borisSocket, messageId } = await openChatWithMessage();

    await Promise.all([
      emitSuccessfully(annaSocket, 'react', { messageId, emoji: '👍' }),
      emitSuccessfully(borisSocket, 'react', { messageId, emoji: '👍' }),
      emitSuccessfully(borisSocket, 'react', { messageId, emoji: '🚴' }),
    ]);

    expect((await getHistory(anna, league)).entries[0].reactions).toEqual([
      { emoji: '👍', count: 2, isOwn: true },
      { emoji: '🚴', count: 1, isOwn: false },
    ]);
  });

  it('refuses an emoji outside the six', async () => {
    const { annaSocket, messageId } = await openChatWithMessage();

    expect(await emitForErrorCode(annaSocket, 'react', { messageId, emoji: '💩' })).toBe('invalid_request');
  });

  it('refuses a reaction to a deleted message', async () => {
    const { annaSocket, messageId } = await openChatWithMessage();
    await emitSuccessfully(annaSocket, 'delete', { messageId });

    expect(await emitForErrorCode(annaSocket, 'react', { messageId, emoji: '👍' })).toBe('not_found');
  });
});

describe('deletion', () => {
  it('lets the author delete a message', async () => {
    const { annaSocket, borisSocket, messageId } = await openChatWithMessage();

    await emitSuccessfully(borisSocket, 'delete', { messageId });

    expect(await annaSocket.waitForEvents('deleted')).toMatchObject([{ messageId }]);
  });

  it.each(['private', 'partner'])('lets the administrator of a %s league delete a message', async (type) => {
    const { annaSocket, borisSocket, messageId } = await openChatWithMessage(type);

    await emitSuccessfully(annaSocket, 'delete', { messageId });

    expect(await borisSocket.waitForEvents('deleted')).toMatchObject([{ messageId }]);
  });

  it('refuses an ordinary member’s deletion of another’s message', async () => {
    const { league, annaSocket, borisSocket } = await openChat(context);
    const { id } = await sendText(annaSocket, league, 'Mine');

    expect(await emitForErrorCode(borisSocket, 'delete', { messageId: id })).toBe('forbidden');
  });

  it('never returns a deleted message’s text', async () => {
    const { anna, league, annaSocket, borisSocket, messageId } = await openChatWithMessage();
    await emitSuccessfully(annaSocket, 'delete', { messageId });

    const copies = [
      ...(await getHistory(anna, league)).entries,
      ...(await getChanges(anna, league, {})).entries,
      await emitSuccessfully(borisSocket, 'message', {
        id: messageId,
        leagueId: league.id,
        text: 'Secret plan',
      }),
    ];

    expect(copies).toMatchObject(Array(3).fill({ isDeleted: true, text: null }));
  });
});

describe('deleting the author’s account', () => {
  it('tells connected members to catch up', async () => {
    const { boris, league, annaSocket } = await openChatWithMessage();

    await boris.delete('/account').expect(204);

    expect(await annaSocket.waitForEvents('changed')).toEqual([{ leagueId: league.id }]);
  });

  it('lists the messages as changed, without an author', async () => {
    const { anna, boris, league } = await openChatWithMessage();
    const { revision } = await getHistory(anna, league);

    await boris.delete('/account').expect(204);

    expect((await getChanges(anna, league, { cursor: revision })).entries).toMatchObject([
      { author: null, text: 'Secret plan' },
    ]);
  });

  it('erases all of their messages on request, and no others', async () => {
    const { anna, boris, league, annaSocket, borisSocket } = await openChatWithMessage();
    await sendText(annaSocket, league, 'Kept');
    await sendText(borisSocket, league, 'Second');

    await boris.delete('/account?messages=erase').expect(204);

    expect(listTexts((await getHistory(anna, league)).entries)).toEqual([null, 'Kept', null]);
  });

  it('gives each erased message its own revision', async () => {
    const { boris, league, annaSocket, borisSocket } = await openChatWithMessage();
    await sendText(borisSocket, league, 'Second');

    await boris.delete('/account?messages=erase').expect(204);

    expect(await annaSocket.waitForEvents('deleted', 2)).toMatchObject([{ revision: 5 }, { revision: 6 }]);
  });
});
