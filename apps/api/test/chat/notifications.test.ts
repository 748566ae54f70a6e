import { describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../../src/rules/time.ts';
import { deleteMessage } from '../../src/services/chat/messageActions.ts';
import { blockPlayer, createChat, markRead, postMessage } from '../support/chat.ts';
import { setUpTestContext } from '../support/context.ts';
import { runJobs } from '../support/jobs.ts';
import { registerDevice } from '../support/notifications.ts';
import { assertSuccess } from '../support/races.ts';

const context = setUpTestContext();

/** As `createChat`. Only Anna has a device. */
async function createChatWithDevice(type) {
  const fixture = await createChat(context, type);
  await registerDevice(fixture.anna).expect(204);
  return fixture;
}

/** Runs the jobs, and returns the bodies of all pushes so far, oldest first. */
async function deliverPushes() {
  await runJobs(context);
  return context.pushGateway.pushes.map(({ body }) => body).reverse();
}

describe('chat notification', () => {
  it('shows the league, the author and the text, and opens the chat', async () => {
    const { anna, boris, league } = await createChatWithDevice();

    await postMessage(context, boris, league, 'Allez');
    await runJobs(context);

    expect(context.pushGateway.pushes).toMatchObject([
      {
        userId: anna.id,
        title: 'Les Baroudeurs',
        body: 'Boris: Allez',
        route: `/leagues/${league.id}?tab=chat`,
      },
    ]);
  });

  it('groups several messages, in the player’s language', async () => {
    const { anna, boris, chloe, league } = await createChatWithDevice();
    await anna.patch('/me').send({ locale: 'fr' }).expect(assertSuccess);

    await postMessage(context, boris, league, 'Un');
    await postMessage(context, chloe, league, 'Deux');

    expect(await deliverPushes()).toEqual(['2 nouveaux messages\nChloe\u00a0: Deux']);
  });

  it.each([
    [14, ['Boris: One']],
    [15, ['Boris: One', '2 new messages\nBoris: Two']],
  ])('repeats for an unopened chat only after 15 minutes (%i)', async (minuteCount, expectedBodies) => {
    const { boris, league } = await createChatWithDevice();
    await postMessage(context, boris, league, 'One');
    await runJobs(context);

    context.clock.advanceTime(minuteCount * MINUTE_MS);
    await postMessage(context, boris, league, 'Two');

    expect(await deliverPushes()).toEqual(expectedBodies);
  });

  it('notifies again once the player has read the chat', async () => {
    const { anna, boris, league } = await createChatWithDevice();
    const firstMessage = await postMessage(context, boris, league, 'One');
    await runJobs(context);

    await markRead(anna, firstMessage);
    await postMessage(context, boris, league, 'Two');

    expect(await deliverPushes()).toEqual(['Boris: One', 'Boris: Two']);
  });

  it.each([
    ['the player has it on screen', ({ anna }, message) => markRead(anna, message)],
    ['its author is blocked', ({ anna, boris }) => blockPlayer(anna, boris)],
    ['it is deleted', ({ boris }, message) => deleteMessage(context.db, boris.playerKey, message.id)],
  ])('skips a message when %s', async (_, applyCondition) => {
    const fixture = await createChatWithDevice();

    await applyCondition(fixture, await postMessage(context, fixture.boris, fixture.league));

    expect(await deliverPushes()).toEqual([]);
  });

  it('skips the player’s own message', async () => {
    const { anna, league } = await createChatWithDevice();

    await postMessage(context, anna, league);

    expect(await deliverPushes()).toEqual([]);
  });

  it('skips partner leagues', async () => {
    const { boris, league } = await createChatWithDevice('partner');

    await postMessage(context, boris, league);

    expect(await deliverPushes()).toEqual([]);
  });
});
