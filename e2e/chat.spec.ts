import {
  getChatPath,
  interceptSockets,
  longPressMessage,
  postMessages,
  scrollUpUntilVisible,
} from './support/chat.ts';
import { expect, test } from './support/fixtures.ts';
import { createLeague } from './support/leagues.ts';
import { getVisibleText, pressButton } from './support/pages.ts';
import { createRace, pickRider, scoreStage } from './support/races.ts';

/** The specification's bound on delivery. */
const WITHIN_TWO_SECONDS = { timeout: 2000 };

async function createChat(api) {
  const [anna, boris] = await Promise.all(['Anna', 'Boris'].map(api.createPlayer));
  return { anna, boris, league: await createLeague(anna, [boris]) };
}

/** Posts "Message 1" to "Message 70", five per author to stay within the rate limit. */
async function createLongChat(api) {
  const fixture = await createChat(api);
  for (let authorIndex = 0; authorIndex < 14; authorIndex += 1) {
    const author = await api.createPlayer(`Rider_${authorIndex}`);
    await author.callApi('POST', '/leagues/join', { code: fixture.league.code });
    await postMessages(
      api,
      author,
      fixture.league,
      [1, 2, 3, 4, 5].map((number) => `Message ${authorIndex * 5 + number}`),
    );
  }
  return fixture;
}

function getMessage(page, number) {
  return page.getByText(`Message ${number}`, { exact: true });
}

test('two members see a link and a reaction at once, and the link opens the browser', async ({
  api,
  openApp,
}) => {
  const { anna, boris, league } = await createChat(api);
  const annaPage = await openApp(anna, getChatPath(league));
  const borisPage = await openApp(boris, getChatPath(league));
  await borisPage.getByText('Race radio is quiet').waitFor();
  const url = `${api.url}/health`;

  await annaPage.getByRole('textbox', { name: 'Message' }).fill(`Watch this ${url}`);
  await pressButton(annaPage, 'Send');
  await expect(annaPage.getByRole('link', { name: url })).toBeVisible(WITHIN_TWO_SECONDS);
  await expect(borisPage.getByRole('link', { name: url })).toBeVisible(WITHIN_TWO_SECONDS);

  await longPressMessage(borisPage, 'Watch this');
  await pressButton(borisPage, 'React with 🔥');
  await expect(annaPage.getByRole('button', { name: '🔥 1' })).toBeVisible(WITHIN_TWO_SECONDS);
  await expect(borisPage.getByRole('button', { name: '🔥 1, including you' })).toBeVisible(
    WITHIN_TWO_SECONDS,
  );

  const browserPage = borisPage.context().waitForEvent('page');
  await borisPage.getByRole('link', { name: url }).click();
  await expect(await browserPage).toHaveURL(url);
});

test('markup and a javascript: link are shown as text', async ({ api, openApp }) => {
  const { anna, boris, league } = await createChat(api);
  const text = '<img src=x onerror="alert(1)"> javascript:alert(1) {{count}} $t(common.back)';
  await postMessages(api, boris, league, [text]);

  const page = await openApp(anna, getChatPath(league));

  await expect(page.getByText(text, { exact: true })).toBeVisible();
  await expect(page.getByRole('link')).toHaveCount(0);
});

test('an older page loads without moving the messages in view', async ({ api, openApp }) => {
  const { anna, league } = await createLongChat(api);
  const page = await openApp(anna, getChatPath(league));
  await expect(getMessage(page, 70)).toBeInViewport();
  const olderRequest = new Promise((resolve) => page.route(/messages\?cursor/, resolve));
  await scrollUpUntilVisible(page, page.getByRole('progressbar'));
  await getMessage(page, 22).hover();
  const { y } = await getMessage(page, 22).boundingBox();

  await (await olderRequest).continue();

  await expect(getMessage(page, 20)).toBeInViewport();
  await expect.poll(async () => (await getMessage(page, 22).boundingBox()).y).toBeCloseTo(y, 0);
});

test('a reader who scrolled up gets a button for new messages', async ({ api, openApp }) => {
  const { anna, boris, league } = await createLongChat(api);
  const page = await openApp(anna, getChatPath(league));
  await expect(getMessage(page, 70)).toBeInViewport();
  await scrollUpUntilVisible(page, page.getByRole('button', { name: 'Go to the latest message' }));

  await postMessages(api, boris, league, ['Message 71', 'Message 72']);
  await pressButton(page, '2 new messages');

  await expect(getMessage(page, 72)).toBeInViewport({ ratio: 1 });
});

test('the list follows a burst of tall messages and a shrinking screen', async ({ api, openApp }) => {
  const { anna, boris, league } = await createChat(api);
  const page = await openApp(anna, getChatPath(league));
  await page.getByText('Race radio is quiet').waitFor();

  await postMessages(api, boris, league, ['🚴'.repeat(500), '🔥'.repeat(500), 'Message 3']);
  await getMessage(page, 3).waitFor();
  await page.setViewportSize({ width: 390, height: 480 });

  await expect(getMessage(page, 3)).toBeInViewport({ ratio: 1 });
});

test('the chat catches up after a lost connection', async ({ api, openApp }) => {
  const { anna, boris, league } = await createChat(api);
  const page = await openApp(anna);
  const setReachable = await interceptSockets(page);
  await page.goto(getChatPath(league));
  await page.getByText('Race radio is quiet').waitFor();
  await setReachable(false);
  await expect(page.getByRole('textbox', { name: 'Message' })).not.toBeEditable();

  await postMessages(api, boris, league, ['Message 1']);
  await setReachable(true);

  await expect(getMessage(page, 1)).toBeInViewport({ ratio: 1 });
});

test('a scored stage posts a recap in the open chat', async ({ api, openApp }) => {
  const { anna, league } = await createChat(api);
  const { stage, riders, operator } = await createRace(api);
  await pickRider(anna, stage, riders[0]);
  const page = await openApp(anna, getChatPath(league));
  await page.getByText('Race radio is quiet').waitFor();

  await scoreStage(operator, stage, riders);

  await expect(getVisibleText(page, 'Anna called it Anna takes yellow')).toBeVisible();
});

test('Home counts unread messages until the chat is read', async ({ api, openApp }) => {
  const { anna, boris, league } = await createChat(api);
  await postMessages(api, boris, league, ['One', 'Two']);
  const page = await openApp(anna);

  await page.getByRole('button', { name: '2 unread messages' }).click();
  await page.getByRole('tab', { name: 'Chat' }).click();
  await getVisibleText(page, 'Two', { exact: true }).waitFor();
  await pressButton(page, 'Back');

  await expect(page.getByRole('button', { name: league.name })).not.toHaveAccessibleName(/unread/);
});
