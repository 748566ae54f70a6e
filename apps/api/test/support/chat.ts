import { io } from 'socket.io-client';
import { onTestFinished, vi } from 'vitest';
import { createApp } from '../../src/app.ts';
import { createContext } from '../../src/dependencies.ts';
import { startServer } from '../../src/server.ts';
import { sendMessage } from '../../src/services/chat/sending.ts';
import { createLeague } from './leagues.ts';
import { signInPlayers } from './players.ts';
import { assertSuccess } from './races.ts';

const WAIT_OPTIONS = { timeout: 10_000, interval: 5 };
/** Slow enough for one player to stay within the rate limit. */
const POST_INTERVAL_MS = 2500;

function waitUntil(isMet) {
  return vi.waitUntil(isMet, WAIT_OPTIONS);
}

/** Starts another server on the test's database. Instances share nothing else that the chat uses. */
export async function startInstance(context, port = 0) {
  const dependencies = { ...context, config: { ...context.config, PORT: port } };
  const server = await startServer(dependencies, createApp(dependencies));
  onTestFinished(() => server.stop());
  return { ...server, url: `http://127.0.0.1:${server.port}` };
}

/** Returns a client that records its events. `instance` is the test context or a `startInstance` result. */
export function createSocket(instance, token) {
  const socket = io(instance.url, {
    transports: ['websocket'],
    auth: { token },
    forceNew: true,
    reconnectionDelay: 20,
  });
  onTestFinished(() => void socket.close());
  const events = [];
  socket.onAny((name, payload) => events.push({ name, payload }));
  for (const name of ['connect', 'connect_error', 'disconnect']) {
    socket.on(name, (payload) => events.push({ name, payload }));
  }
  const listEvents = (name) => events.filter((event) => event.name === name).map(({ payload }) => payload);
  return Object.assign(socket, {
    listEvents,
    /** Resolves with the payloads of the events called `name`, once there are `eventCount` of them. */
    async waitForEvents(name, eventCount = 1) {
      await waitUntil(() => listEvents(name).length >= eventCount);
      return listEvents(name);
    },
  });
}

/** Emits a set-up event, and fails with the server's error. Returns the acknowledged message, if any. */
export async function emitSuccessfully(socket, name, payload) {
  const acknowledgement = await socket.emitWithAck(name, payload);
  if (!acknowledgement.ok) throw new Error(`Event ${name} failed: ${acknowledgement.error.message}`);
  return acknowledgement.message;
}

export async function emitForErrorCode(socket, name, payload) {
  return (await socket.emitWithAck(name, payload)).error?.code;
}

export async function joinChat(instance, player, league) {
  const socket = createSocket(instance, player.token);
  await emitSuccessfully(socket, 'join', { leagueId: league.id });
  return socket;
}

export function sendText(socket, league, text) {
  return emitSuccessfully(socket, 'message', { leagueId: league.id, text });
}

/** Stores and publishes a message without a socket. */
export function postMessage(context, player, league, text = 'Allez') {
  context.clock.advanceTime(POST_INTERVAL_MS);
  return sendMessage(createContext(context), player.playerKey, { leagueId: league.id, text });
}

/** Creates a league that Anna runs and Boris and Chloe have joined. */
export async function createChat(context, type = 'private') {
  const [anna, boris, chloe] = await signInPlayers(context, ['Anna', 'Boris', 'Chloe']);
  return { anna, boris, chloe, league: await createLeague(context, type, [anna, boris, chloe]) };
}

/** As `createChat`, with Anna's socket on the first instance and Boris's on a second. */
export async function openChat(context, type) {
  const fixture = await createChat(context, type);
  const secondInstance = await startInstance(context);
  return {
    ...fixture,
    secondInstance,
    annaSocket: await joinChat(context, fixture.anna, fixture.league),
    borisSocket: await joinChat(secondInstance, fixture.boris, fixture.league),
  };
}

export async function getHistory(player, league, query = {}) {
  return (await player.get(`/leagues/${league.id}/messages`).query(query).expect(assertSuccess)).body;
}

export async function getChanges(player, league, query) {
  return (await player.get(`/leagues/${league.id}/message-changes`).query(query).expect(assertSuccess)).body;
}

export function listTexts(messages) {
  return messages.map(({ text }) => text);
}

export async function markRead(player, { leagueId, sequenceNumber }) {
  await player.put(`/leagues/${leagueId}/read-marker`).send({ sequenceNumber }).expect(assertSuccess);
}

export async function blockPlayer(player, blockedPlayer) {
  await player.put(`/me/blocks/${blockedPlayer.id}`).expect(assertSuccess);
}
