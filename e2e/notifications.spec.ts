import { expect, test } from './support/fixtures.ts';
import { restartFromNotification, restartWithPermission } from './support/notifications.ts';
import { pressButton } from './support/pages.ts';
import { createRace, pickRider } from './support/races.ts';

const REMINDER_LEAD_MS = 2 * 3_600_000;

test('two hours before the deadline, only the player without a pick is reminded', async ({ api }) => {
  const { stage, riders, operator } = await createRace(api, { firstDeadlineInMs: 2 * REMINDER_LEAD_MS });
  const [anna, boris] = [await api.createPlayer('Anna'), await api.createPlayer('Boris')];
  for (const player of [anna, boris])
    await player.callApi('PUT', '/me/push-token', { token: player.id, platform: 'ios' });
  await pickRider(boris, stage, riders[0]);

  await operator.callApi('PATCH', `/operator/stages/${stage.id}`, {
    deadline: new Date(Date.now() + REMINDER_LEAD_MS),
  });
  await api.callApi('POST', '/dev/reminders');

  await expect
    .poll(() => api.callApi('GET', `/dev/pushes?userId=${anna.id}`))
    .toMatchObject([{ route: stage.pickPath }]);
  expect(await api.callApi('GET', `/dev/pushes?userId=${boris.id}`)).toEqual([]);
});

test('a tap on a notification opens its screen from a cold start', async ({ api, openApp }) => {
  const { stage } = await createRace(api);
  const page = await openApp(await api.createPlayer('Anna'));

  await restartFromNotification(page, { route: stage.pickPath });

  await expect(page.getByRole('radio', { name: 'Jan Novák' })).toBeVisible();
});

test('refusing notifications after the first pick shows the banner on Home', async ({ api, openApp }) => {
  const { stage } = await createRace(api);
  const page = await openApp(await api.createPlayer('Anna'), stage.pickPath);
  await restartWithPermission(page, 'requestable');
  page.once('dialog', (dialog) => dialog.dismiss());

  await page.getByRole('radio', { name: 'Jan Novák' }).click();
  await pressButton(page, 'Save Novák');
  await pressButton(page, 'Notify me');
  await pressButton(page, 'Done');

  await expect(page.getByRole('button', { name: 'Open phone settings' })).toBeVisible();
});
