import { describe, expect, it, jest } from '@jest/globals';
import { catchUpHistory, storeLiveEvent } from '@/api/chatHistory';
import { api } from '@/api/client';
import { queryClient } from '@/api/queryClient';
import { markChatRead } from '@/api/unreadCounts';
import { addChanges, applyLiveEvent } from '@/game/chatHistory';
import { getMessagePermissions, getRelativeDay, listChatRows } from '@/game/chatRows';
import { splitLinks } from '@/game/messageLinks';
import { createMessage, OTHER_AUTHOR, OWN_AUTHOR } from '../support/chatFactories';
import { setResponses } from '../support/fakeApi';
import { createLeague } from '../support/leagueFactories';

function createHistory(messages, olderCursor = null) {
  return { messages, olderCursor, revision: 10 };
}

function createReactionEvent(revision, count) {
  return {
    name: 'reaction',
    isOwn: false,
    payload: { messageId: 'message-1', revision, count, emoji: '🔥', isAdded: true },
  };
}

function listRows(messageFields) {
  const messages = messageFields.map((fields, index) =>
    createMessage({ sequenceNumber: index + 1, ...fields }),
  );
  return listChatRows({ messages, hasOlderMessages: true, outgoingMessages: [], ownUserId: 'user-1' });
}

function listCachedTexts() {
  return queryClient.getQueryData(['chat', 'league-1']).messages.map(({ text }) => text);
}

describe('history', () => {
  it('orders a late message by its sequence number', () => {
    const history = createHistory([createMessage({ sequenceNumber: 2 })]);

    const { messages } = applyLiveEvent(history, { name: 'message', payload: createMessage() });

    expect(messages.map(({ id }) => id)).toEqual(['message-1', 'message-2']);
  });

  it('ignores an event older than the message', () => {
    const history = createHistory([createMessage({ revision: 5 })]);

    expect(applyLiveEvent(history, createReactionEvent(4, 1)).messages[0].reactions).toEqual([]);
  });

  it('keeps the player’s own reaction when another member adds the same', () => {
    const history = createHistory([createMessage({ reactions: [{ emoji: '🔥', count: 1, isOwn: true }] })]);

    expect(applyLiveEvent(history, createReactionEvent(2, 2)).messages[0].reactions).toEqual([
      { emoji: '🔥', count: 2, isOwn: true },
    ]);
  });

  it('leaves out a changed message that is older than the loaded pages', () => {
    const history = createHistory([createMessage({ sequenceNumber: 8 })], '8');

    const { messages } = addChanges(history, { entries: [createMessage({ revision: 11 })], revision: 11 });

    expect(messages.map(({ id }) => id)).toEqual(['message-8']);
  });

  it('applies a deletion that arrives while the first page is in flight', async () => {
    setResponses({
      'GET /leagues/league-1/messages'() {
        storeLiveEvent({
          name: 'deleted',
          payload: { leagueId: 'league-1', messageId: 'message-1', revision: 2 },
        });
        return { entries: [createMessage()], nextCursor: null, revision: 1 };
      },
    });

    await catchUpHistory('league-1');

    expect(listCachedTexts()).toEqual([null]);
  });

  it('starts again from the newest page after more than one page of changes', async () => {
    queryClient.setQueryData(['chat', 'league-1'], createHistory([createMessage({ text: 'Old' })]));
    setResponses({
      'GET /leagues/league-1/message-changes': { entries: [], nextCursor: '110', revision: 500 },
      'GET /leagues/league-1/messages': {
        entries: [createMessage({ sequenceNumber: 500, text: 'New' })],
        nextCursor: '500',
        revision: 500,
      },
    });

    await catchUpHistory('league-1');

    expect(listCachedTexts()).toEqual(['New']);
  });
});

it('clears an unread count whose response arrives after the read marker', async () => {
  const leagues = [createLeague({ unreadCount: 1 })];
  setResponses({
    'GET /leagues': () => new Promise((resolve) => setTimeout(resolve, 1000, { leagues })),
    'PUT /leagues/league-1/read-marker': undefined,
  });
  const options = api.queryOptions('get', '/leagues');
  void queryClient.prefetchQuery(options);

  markChatRead('league-1', 1);
  await jest.advanceTimersByTimeAsync(2000);

  expect(queryClient.getQueryData(options.queryKey).leagues[0].unreadCount).toBe(0);
});

describe('rows', () => {
  it.each([
    ['the same author 4 minutes later', { createdAt: '2030-07-13T09:04:00Z' }, false],
    ['the same author 5 minutes later', { createdAt: '2030-07-13T09:05:00Z' }, true],
    ['another author', { author: OWN_AUTHOR }, true],
  ])('decides whether a message from %s starts a group', (_, fields, isFirstOfGroup) => {
    expect(listRows([{}, fields])[1]).toMatchObject({ isFirstOfGroup });
  });

  it('separates two days', () => {
    const rows = listRows([{ createdAt: '2030-07-12T23:59' }, { createdAt: '2030-07-13T00:01' }]);

    expect(rows.map(({ type }) => type)).toEqual(['message', 'day', 'message']);
  });

  it('hides the recap of a cancelled stage', () => {
    expect(listRows([{ kind: 'recap', isDeleted: true }])).toEqual([]);
  });

  it.each([
    ['2030-07-01T00:00', 'today'],
    ['2030-06-30T23:59', 'yesterday'],
    ['2030-06-29T23:59', 'thisYear'],
    ['2029-07-01T12:00', 'earlier'],
  ])('on 1 July 2030, dates %s as %s', (time, expected) => {
    expect(getRelativeDay(time, Date.parse('2030-07-01T12:00'))).toBe(expected);
  });
});

it.each([
  ['member', OTHER_AUTHOR, { canReport: true, canBlock: true, canDelete: false, canBan: false }],
  ['member', OWN_AUTHOR, { canReport: false, canBlock: false, canDelete: true, canBan: false }],
  ['manager', OTHER_AUTHOR, { canReport: true, canBlock: true, canDelete: true, canBan: true }],
  ['owner', null, { canReport: true, canBlock: false, canDelete: true, canBan: false }],
])('gives the role %s its actions on a message from %j', (role, author, expected) => {
  expect(getMessagePermissions({ role }, createMessage({ author }), 'user-1')).toEqual(expected);
});

describe('links', () => {
  it.each([
    ['(see https://example.org/a_(b)), then', ['https://example.org/a_(b)']],
    ['http://example.org and example.com/pau', ['http://example.org']],
    ['Https://example.org/Pau', ['https://example.org/Pau']],
    ['javascript:alert(1) javascript://example.org/%0Aalert(1)', []],
    ['ftp://example.org file:///tmp dossard://invite/ABC anna@example.org', []],
  ])('finds in "%s" the links %j', (text, expectedUrls) => {
    expect(splitLinks(text).flatMap(({ url }) => url ?? [])).toEqual(expectedUrls);
  });

  it('keeps every character of the text', () => {
    const parts = splitLinks('<b>Été</b> 🚴\n https://example.org!');

    expect(parts.map(({ text }) => text).join('')).toBe('<b>Été</b> 🚴\n https://example.org!');
  });
});
