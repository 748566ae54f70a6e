import { expect } from '@playwright/test';
import { io } from 'socket.io-client';

export function getChatPath(league) {
  return `/leagues/${league.id}?tab=chat`;
}

/** Emits one event per payload as `player`, and returns the acknowledged messages. */
export async function emitEvents(api, player, name, payloads) {
  const socket = io(api.url, { transports: ['websocket'], auth: { token: player.token }, forceNew: true });
  const acknowledgements = await Promise.all(payloads.map((payload) => socket.emitWithAck(name, payload)));
  socket.close();
  const failure = acknowledgements.find(({ ok }) => !ok);
  if (failure) throw new Error(`Event ${name} failed: ${failure.error.message}`);
  return acknowledgements.map(({ message }) => message);
}

export function postMessages(api, player, league, texts) {
  return emitEvents(
    api,
    player,
    'message',
    texts.map((text) => ({ leagueId: league.id, text })),
  );
}

/** Presses a message's corner, clear of its links, until its menu opens. */
export async function longPressMessage(page, text) {
  await page.getByRole('group', { name: text }).hover({ position: { x: 6, y: 12 } });
  await page.mouse.down();
  await page.getByRole('dialog').waitFor();
  await page.mouse.up();
}

export function scrollUpUntilVisible(page, locator) {
  return expect(async () => {
    await page.mouse.move(160, 320);
    await page.mouse.wheel(0, -600);
    await expect(locator).toBeInViewport({ ratio: 1, timeout: 300 });
  }).toPass({ intervals: [0] });
}

/** Routes the page's future sockets through a switch. Returns a function that sets whether the chat is reachable. */
export async function interceptSockets(page) {
  const openSockets = [];
  let isReachable = true;
  await page.routeWebSocket(/socket\.io/, (socket) => {
    if (isReachable) openSockets.push(socket, socket.connectToServer());
    else void socket.close();
  });
  return async (value) => {
    isReachable = value;
    if (!isReachable) await Promise.all(openSockets.splice(0).map((socket) => socket.close()));
  };
}
