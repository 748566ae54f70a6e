import {
  emitEvents,
  getChatPath,
  interceptSockets,
  longPressMessage,
  postMessages,
  scrollUpUntilVisible,
} from '../support/chat.ts';
import { createLeague } from '../support/leagues.ts';
import { openTab, pressButton } from '../support/pages.ts';
import { test } from './fixtures.ts';

/** Both projects share one database, so each makes its own players. The member's pseudo has the maximum length. */
async function createOwnChat(api, prefix, locale) {
  const suffix = locale.slice(0, 2);
  const owner = await api.createPlayer(`${prefix}_${suffix}`);
  const member = await api.createPlayer(`${`${prefix}_du_Mont_Ventoux`.slice(0, 17)}_${suffix}`);
  return {
    owner,
    member,
    league: await createLeague(owner, [member], 'Amicale des grimpeurs du dimanche matin'),
  };
}

test('conversation', async ({ demo: { player }, openApp, captureScreen, texts }) => {
  const { leagues } = await player.callApi('GET', '/leagues');
  const page = await openApp(player, getChatPath(leagues[0]));
  await page.getByRole('link').waitFor();
  await captureScreen(page, 'chat');
  await longPressMessage(page, 'last kilometre');
  await captureScreen(page, 'chat-menu');
  await pressButton(page, texts.chat.actions.reportMessage);
  await page.getByRole('radio', { name: texts.chat.report.reasons.spam }).click();
  await captureScreen(page, 'chat-report');
  await page.reload();
  await scrollUpUntilVisible(page, page.getByRole('button', { name: texts.chat.scrollToEnd }));
  await captureScreen(page, 'chat-scrolled');
});

test('long content and failures', async ({ api, locale, openApp, captureScreen, texts }) => {
  const { owner, member, league } = await createOwnChat(api, 'Grimpeur', locale);
  const page = await openApp(owner, getChatPath(league));
  await captureScreen(page, 'chat-empty');
  const [, { id: messageId }] = await postMessages(api, member, league, [
    '🚴'.repeat(500),
    `https://example.org/${'col'.repeat(20)}`,
  ]);
  await emitEvents(
    api,
    owner,
    'react',
    ['👍', '😂', '😮', '😢', '🔥', '🚴'].map((emoji) => ({ messageId, emoji })),
  );
  await page.getByRole('textbox').fill('Allez '.repeat(85));
  await captureScreen(page, 'chat-long');
  await page.getByRole('textbox').fill('And one more thing');
  await postMessages(api, owner, league, ['Go', 'Go go', 'Go go go', 'Allez', 'Allez allez']);
  await pressButton(page, texts.chat.composer.send);
  await page.getByRole('button', { name: texts.common.retry }).waitFor();
  await captureScreen(page, 'chat-failed');
});

test('loading, error and offline', async ({ demo: { player }, openApp, captureScreen, texts }) => {
  const { leagues } = await player.callApi('GET', '/leagues');
  const page = await openApp(player, '/how-to-play');
  const setReachable = await interceptSockets(page);
  await page.route('**/messages', () => {});
  await page.goto(getChatPath(leagues.find(({ type }) => type === 'partner')));
  await page.getByRole('textbox').waitFor();
  await captureScreen(page, 'chat-loading', { isLoading: true });
  await page.route('**/messages', (route) => route.fulfill({ status: 503 }));
  await page.reload();
  await page.getByRole('button', { name: texts.common.retry }).waitFor();
  await captureScreen(page, 'chat-error');
  await page.unroute('**/messages');
  await setReachable(false);
  await page.reload();
  await page.getByText(texts.chat.reconnecting).waitFor();
  await captureScreen(page, 'chat-offline');
});

test('moderation', async ({ api, locale, openApp, captureScreen, texts }) => {
  const { owner, member, league } = await createOwnChat(api, 'Sprinteur', locale);
  await postMessages(api, member, league, ['Nobody here knows anything about cycling']);
  await owner.callApi('POST', '/reports', { kind: 'player', targetId: member.id, reason: 'harassment' });
  await member.callApi('POST', '/reports', { kind: 'league', targetId: league.id, reason: 'other' });

  const page = await openApp(owner, '/blocked-players');
  await captureScreen(page, 'moderation-blocked-empty');
  await page.goto(getChatPath(league));
  await longPressMessage(page, 'Nobody here');
  await captureScreen(page, 'moderation-owner-menu');
  await page.getByRole('button', { name: texts.chat.block.confirm }).click();
  await captureScreen(page, 'moderation-block');
  await pressButton(page, texts.chat.block.confirm);
  await page.getByText(texts.chat.empty.title).waitFor();
  await page.goto('/blocked-players');
  await captureScreen(page, 'moderation-blocked');

  const queuePage = await openApp(await api.signInOperator(), '/operator/reports');
  await captureScreen(queuePage, 'moderation-queue');
  await queuePage.getByRole('button', { name: texts.chat.queue.suspend_account.action }).nth(1).click();
  await captureScreen(queuePage, 'moderation-suspend');
  await pressButton(queuePage, texts.chat.queue.suspend_account.confirm);
  await openTab(queuePage, texts.chat.queue.tabs.suspensions);
  await captureScreen(queuePage, 'moderation-suspensions');
});
