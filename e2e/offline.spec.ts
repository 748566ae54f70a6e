import { expect, test } from './support/fixtures.ts';
import { disconnectFromApi, getVisibleText, pressButton, reconnectToApi } from './support/pages.ts';
import { closePicks, createRace, pickRider } from './support/races.ts';

/** Opens Home with Léo Marchal picked, waits until the device has stored it, then restarts without a network. */
async function startOffline(api, openApp) {
  const fixture = await createRace(api);
  const player = await api.createPlayer('Anna');
  await pickRider(player, fixture.stage, fixture.riders[0]);
  const page = await openApp(player);
  await page.waitForFunction(() => localStorage.getItem('dossard.queryCache')?.includes('Novák'));
  await disconnectFromApi(page, api);
  await page.reload();
  return { ...fixture, player, page };
}

async function queuePickOfNovak(page) {
  await pressButton(page, 'Change my pick');
  await page.getByRole('radio', { name: 'Jan Novák' }).click();
  await pressButton(page, 'Save Novák');
  await pressButton(page, 'Done');
  await expect(getVisibleText(page, 'Waiting to send')).toBeVisible();
}

test('an offline start shows the cached pick under one banner', async ({ api, openApp }) => {
  const { page } = await startOffline(api, openApp);

  await expect(getVisibleText(page, 'Léo Marchal')).toBeVisible();
  await expect(getVisibleText(page, 'Offline.')).toHaveCount(1);
});

test('a queued pick survives a restart and is saved on reconnect', async ({ api, openApp }) => {
  const { page, player, stage } = await startOffline(api, openApp);
  await queuePickOfNovak(page);

  await page.reload();
  await reconnectToApi(page, api);

  await expect
    .poll(async () => (await player.callApi('GET', `/stages/${stage.id}`)).pick.selection.name)
    .toBe('Jan Novák');
  await expect(getVisibleText(page, 'Saved', { exact: true })).toBeVisible();
});

test('a queued pick that misses the deadline is reported and the stored pick returns', async ({
  api,
  openApp,
}) => {
  const { page, operator, stage } = await startOffline(api, openApp);
  await queuePickOfNovak(page);

  await closePicks(operator, stage);
  await reconnectToApi(page, api);

  await expect(page.getByRole('alert')).toContainText('Deadline passed, pick not saved');
  await expect(getVisibleText(page, 'Léo Marchal')).toBeVisible();
});
