import { io } from 'socket.io-client';
import { describe, expect, it, onTestFinished } from 'vitest';
import {
  createChat,
  createSocket,
  emitForErrorCode,
  emitSuccessfully,
  listTexts,
  openChat,
  postMessage,
  sendText,
} from '../support/chat.ts';
import { setUpTestContext } from '../support/context.ts';
import { createPrivateLeague } from '../support/leagues.ts';
import { signInAccount, signInPlayer } from '../support/players.ts';
import { assertSuccess } from '../support/races.ts';

const context = setUpTestContext();

/** Posts to the league, then to one of Boris's own. Events keep their order, so the second bounds the wait. */
async function listDeliveriesToBoris({ league, anna, boris, borisSocket }) {
  const ownLeague = await createPrivateLeague([boris]);
  await emitSuccessfully(borisSocket, 'join', { leagueId: ownLeague.id });
  await postMessage(context, anna, league, 'Members only');
  await sendText(borisSocket, ownLeague, 'Own league');
  return listTexts(await borisSocket.waitForEvents('message'));
}

describe('authentication', () => {
  it('accepts a client with the default transports', async () => {
    const { anna, league } = await createChat(context);
    const socket = io(context.url, { auth: { token: anna.token }, forceNew: true });
    onTestFinished(() => void socket.close());

    expect(await socket.emitWithAck('join', { leagueId: league.id })).toEqual({ ok: true });
  });

  it.each([undefined, 'unknown', 42, { token: 'x' }])('refuses the token %o', async (token) => {
    const [error] = await createSocket(context, token).waitForEvents('connect_error');

    expect(error.data.code).toBe('unauthenticated');
  });

  it('refuses an account without a pseudo', async () => {
    const { token } = await signInAccount(context);

    const [error] = await createSocket(context, token).waitForEvents('connect_error');

    expect(error.data.code).toBe('pseudo_required');
  });
});

describe('membership', () => {
  it.each(['join', 'message', 'react', 'delete'])('refuses %s from a non-member', async (name) => {
    const { anna, league } = await createChat(context);
    const { id: messageId } = await postMessage(context, anna, league);
    const socket = createSocket(context, (await signInPlayer(context)).token);

    const code = await emitForErrorCode(socket, name, {
      leagueId: league.id,
      text: 'Hi',
      messageId,
      emoji: '👍',
    });

    expect(code).toBe('not_member');
  });

  it.each(['messages', 'message-changes'])('refuses GET %s to a non-member', async (path) => {
    const { league } = await createChat(context);
    const outsider = await signInPlayer(context);

    const response = await outsider.get(`/leagues/${league.id}/${path}`);

    expect(response.body.error.code).toBe('not_member');
  });

  it('answers a banned member’s message with banned', async () => {
    const { league, anna, boris, borisSocket } = await openChat(context, 'partner');
    await anna.put(`/leagues/${league.id}/bans/${boris.id}`).expect(assertSuccess);

    expect(await emitForErrorCode(borisSocket, 'message', { leagueId: league.id, text: 'Hi' })).toBe(
      'banned',
    );
  });

  it('stops delivery to a socket that leaves the chat', async () => {
    const fixture = await openChat(context);

    await emitSuccessfully(fixture.borisSocket, 'leave', { leagueId: fixture.league.id });

    expect(await listDeliveriesToBoris(fixture)).toEqual(['Own league']);
  });
});

describe('eviction on another instance', () => {
  it.each([
    [
      'removal',
      'not_member',
      ({ anna, boris, league }) => anna.delete(`/leagues/${league.id}/members/${boris.id}`),
    ],
    ['a ban', 'banned', ({ anna, boris, league }) => anna.put(`/leagues/${league.id}/bans/${boris.id}`)],
    ['leaving', 'not_member', ({ boris, league }) => boris.post(`/leagues/${league.id}/leave`)],
  ])('ends delivery after %s', async (_, code, endMembership) => {
    const fixture = await openChat(context);

    await endMembership(fixture).expect(assertSuccess);

    expect(await listDeliveriesToBoris(fixture)).toEqual(['Own league']);
    expect(fixture.borisSocket.listEvents('evicted')).toEqual([{ leagueId: fixture.league.id, code }]);
  });

  it('evicts the members of a deleted league', async () => {
    const { league, anna, borisSocket } = await openChat(context);

    await anna.delete(`/leagues/${league.id}`).expect(assertSuccess);

    expect(await borisSocket.waitForEvents('evicted')).toEqual([{ leagueId: league.id, code: 'not_found' }]);
  });

  it('disconnects the socket of a session that signs out', async () => {
    const { boris, borisSocket } = await openChat(context);

    await boris.post('/auth/signout').expect(assertSuccess);

    expect(await borisSocket.waitForEvents('disconnect')).toEqual(['io server disconnect']);
  });
});
