import { describe, expect, it } from 'vitest';
import {
  blockPlayer,
  createChat,
  getHistory,
  joinChat,
  listTexts,
  openChat,
  postMessage,
} from '../support/chat.ts';
import { setUpTestContext } from '../support/context.ts';
import { assertSuccess } from '../support/races.ts';

const context = setUpTestContext();

async function postAsChloeThenAnna({ anna, chloe, league }) {
  await postMessage(context, chloe, league, 'From Chloe');
  await postMessage(context, anna, league, 'From Anna');
}

describe('blocks', () => {
  it('hides a blocked player’s messages from the blocker’s history only', async () => {
    const { anna, boris, chloe, league } = await createChat(context);
    await postAsChloeThenAnna({ anna, chloe, league });

    await blockPlayer(boris, chloe);

    expect(listTexts((await getHistory(boris, league)).entries)).toEqual(['From Anna']);
    expect(listTexts((await getHistory(anna, league)).entries)).toEqual(['From Anna', 'From Chloe']);
  });

  it('stops delivery to an open socket on another instance', async () => {
    const fixture = await openChat(context);

    await blockPlayer(fixture.boris, fixture.chloe);
    await postAsChloeThenAnna(fixture);

    expect(listTexts(await fixture.borisSocket.waitForEvents('message'))).toEqual(['From Anna']);
  });

  it('applies to a socket that connects later', async () => {
    const fixture = await createChat(context);
    await blockPlayer(fixture.boris, fixture.chloe);
    const socket = await joinChat(context, fixture.boris, fixture.league);

    await postAsChloeThenAnna(fixture);

    expect(listTexts(await socket.waitForEvents('message'))).toEqual(['From Anna']);
  });

  it('delivers again after unblocking', async () => {
    const fixture = await openChat(context);
    await blockPlayer(fixture.boris, fixture.chloe);

    await fixture.boris.delete(`/me/blocks/${fixture.chloe.id}`).expect(assertSuccess);
    await postAsChloeThenAnna(fixture);

    expect(listTexts(await fixture.borisSocket.waitForEvents('message', 2))).toEqual([
      'From Chloe',
      'From Anna',
    ]);
  });

  it('lists a player blocked twice once', async () => {
    const { boris, chloe } = await createChat(context);
    await blockPlayer(boris, chloe);
    await blockPlayer(boris, chloe);

    const { body } = await boris.get('/me/blocks');

    expect(body.entries).toEqual([{ userId: chloe.id, pseudo: 'Chloe', avatarUrl: null }]);
  });

  it('refuses to block oneself', async () => {
    const { boris } = await createChat(context);

    expect((await boris.put(`/me/blocks/${boris.id}`)).body.error.code).toBe('self_target');
  });
});
