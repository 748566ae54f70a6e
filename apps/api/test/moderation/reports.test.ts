import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { deleteMessage } from '../../src/services/chat/messageActions.ts';
import { createChat, createSocket, getHistory, joinChat, listTexts, postMessage } from '../support/chat.ts';
import { setUpTestContext } from '../support/context.ts';
import { signInOperator, signInPlayer } from '../support/players.ts';
import { assertSuccess } from '../support/races.ts';

const context = setUpTestContext();

function requestReport(player, kind, target, reason = 'harassment') {
  return player.post('/reports').send({ kind, targetId: target.id, reason });
}

function requestResolution(operator, target, resolution) {
  return operator.post(`/operator/reports/${target.id}/resolution`).send({ resolution });
}

async function listQueue(operator) {
  return (await operator.get('/operator/reports').expect(assertSuccess)).body.entries;
}

/** Chloe reports a message from Boris, Boris himself, or Anna's league. */
async function createReport(kind) {
  const fixture = await createChat(context);
  const message = await postMessage(context, fixture.boris, fixture.league, 'Rude');
  const target = { message, player: fixture.boris, league: fixture.league }[kind];
  await requestReport(fixture.chloe, kind, target).expect(assertSuccess);
  return { ...fixture, target, operator: await signInOperator(context) };
}

describe('reporting', () => {
  it.each([
    ['message', { messageText: 'Rude', player: { pseudo: 'Boris' }, league: { name: 'Les Baroudeurs' } }],
    ['player', { messageText: null, player: { pseudo: 'Boris' }, league: null }],
    ['league', { messageText: null, player: { pseudo: 'Anna' }, league: { name: 'Les Baroudeurs' } }],
  ])('queues a reported %s', async (kind, expectedFields) => {
    const { operator, target } = await createReport(kind);

    expect(await listQueue(operator)).toMatchObject([
      { kind, targetId: target.id, firstReportedAt: '2030-07-01T08:00:02.500Z', ...expectedFields },
    ]);
  });

  it('groups the reports of one target, counting each reporter once', async () => {
    const { operator, target, anna, chloe } = await createReport('message');

    await requestReport(chloe, 'message', target).expect(assertSuccess);
    await requestReport(anna, 'message', target, 'spam').expect(assertSuccess);

    expect(await listQueue(operator)).toMatchObject([{ reportCount: 2, reasons: ['harassment', 'spam'] }]);
    expect((await operator.get('/operator/summary')).body.openReportCount).toBe(1);
  });

  it('withholds the text of a reported message once it is deleted', async () => {
    const { operator, target, boris } = await createReport('message');

    await deleteMessage(context.db, boris.playerKey, target.id);

    expect(await listQueue(operator)).toMatchObject([{ messageText: null, player: { pseudo: 'Boris' } }]);
  });

  it('refuses a non-member’s report of a message', async () => {
    const { target } = await createReport('message');

    const response = await requestReport(await signInPlayer(context), 'message', target);

    expect(response.body.error.code).toBe('not_member');
  });

  it.each(['message', 'player'])('refuses a report of one’s own %s', async (kind) => {
    const { target, boris } = await createReport(kind);

    expect((await requestReport(boris, kind, target)).body.error.code).toBe('self_target');
  });

  it.each(['message', 'player', 'league'])('answers 404 for an unknown %s', async (kind) => {
    expect((await requestReport(await signInPlayer(context), kind, { id: randomUUID() })).status).toBe(404);
  });

  it('accepts 20 of a player’s 30 concurrent reports', async () => {
    const [reporter, ...targets] = await Promise.all(Array.from({ length: 31 }, () => signInPlayer(context)));

    const responses = await Promise.all(targets.map((target) => requestReport(reporter, 'player', target)));

    expect(responses.map(({ status }) => status).sort()).toEqual([
      ...Array(20).fill(204),
      ...Array(10).fill(429),
    ]);
  });
});

describe('resolution', () => {
  it('is refused to a player', async () => {
    const { anna, target } = await createReport('message');

    expect((await requestResolution(anna, target, 'dismiss')).status).toBe(403);
  });

  it('dismisses a report and keeps the content', async () => {
    const { operator, target, anna, league } = await createReport('message');

    await requestResolution(operator, target, 'dismiss').expect(assertSuccess);

    expect(await listQueue(operator)).toEqual([]);
    expect(listTexts((await getHistory(anna, league)).entries)).toEqual(['Rude']);
  });

  it('answers 404 for a target that is already resolved', async () => {
    const { operator, target } = await createReport('player');
    await requestResolution(operator, target, 'dismiss').expect(assertSuccess);

    expect((await requestResolution(operator, target, 'suspend_account')).status).toBe(404);
  });

  it('removes a message from open chats', async () => {
    const { operator, target, anna, league } = await createReport('message');
    const socket = await joinChat(context, anna, league);

    await requestResolution(operator, target, 'remove_content').expect(assertSuccess);

    expect(await socket.waitForEvents('deleted')).toMatchObject([{ messageId: target.id }]);
  });

  it('replaces a reported pseudo', async () => {
    const { operator, boris } = await createReport('player');

    await requestResolution(operator, boris, 'remove_content').expect(assertSuccess);

    expect((await boris.get('/me')).body.pseudo).toMatch(/^Dossard_\d+$/);
  });

  it('replaces a reported league’s name and description', async () => {
    const { operator, anna, league } = await createReport('league');
    await anna.patch(`/leagues/${league.id}`).send({ description: 'Rude' }).expect(assertSuccess);

    await requestResolution(operator, league, 'remove_content').expect(assertSuccess);

    expect((await anna.get(`/leagues/${league.id}`)).body).toMatchObject({
      name: 'Peloton',
      description: null,
    });
  });
});

describe('suspension', () => {
  it('disconnects the author', async () => {
    const { operator, target, boris, league } = await createReport('message');
    const socket = await joinChat(context, boris, league);

    await requestResolution(operator, target, 'suspend_account').expect(assertSuccess);

    expect(await socket.waitForEvents('disconnect')).toEqual(['io server disconnect']);
  });

  it('refuses the author’s next connection', async () => {
    const { operator, target, boris } = await createReport('message');

    await requestResolution(operator, target, 'suspend_account').expect(assertSuccess);

    const [error] = await createSocket(context, boris.token).waitForEvents('connect_error');
    expect(error.data.code).toBe('account_suspended');
  });

  it('lists the suspended account', async () => {
    const { operator, target } = await createReport('message');

    await requestResolution(operator, target, 'suspend_account').expect(assertSuccess);

    expect((await operator.get('/operator/suspensions')).body.entries).toMatchObject([
      { pseudo: 'Boris', suspendedAt: '2030-07-01T08:00:02.500Z' },
    ]);
  });

  it('restores access when it is lifted', async () => {
    const { operator, target, boris } = await createReport('message');
    await requestResolution(operator, target, 'suspend_account').expect(assertSuccess);

    await operator.delete(`/operator/suspensions/${boris.id}`).expect(assertSuccess);

    expect((await boris.get('/leagues')).status).toBe(200);
  });

  it('is refused for an operator', async () => {
    const { operator, chloe } = await createReport('message');
    await requestReport(chloe, 'player', operator).expect(assertSuccess);

    const response = await requestResolution(operator, operator, 'suspend_account');

    expect(response.body.error.code).toBe('not_suspendable');
  });
});
