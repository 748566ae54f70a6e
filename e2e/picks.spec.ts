import { expect, test } from './support/fixtures.ts';
import { getVisibleText, pressButton } from './support/pages.ts';
import { closePicks, createRace, pickRider } from './support/races.ts';

test('Home shows a pick saved an hour before the deadline, in three taps', async ({ api, openApp }) => {
  await createRace(api);
  const page = await openApp(await api.createPlayer('Anna'));

  await pressButton(page, 'Make my pick');
  await page.getByRole('radio', { name: 'Jan Novák' }).click();
  await pressButton(page, 'Save Novák');

  await pressButton(page, 'Done');
  await expect(page.getByRole('button', { name: 'Change my pick' })).toBeVisible();
  await expect(getVisibleText(page, 'Jan Novák')).toBeVisible();
});

test('after the deadline the pick is read-only and the API rejects a write', async ({ api, openApp }) => {
  const { stage, riders, operator } = await createRace(api);
  const player = await api.createPlayer('Anna');
  await pickRider(player, stage, riders[0]);
  await closePicks(operator, stage);

  const page = await openApp(player, stage.pickPath);
  const response = await player.sendRequest('PUT', `/stages/${stage.id}/pick`, {
    riderId: riders[1].riderId,
  });

  await expect(page.getByRole('heading', { name: 'Picks are closed' })).toBeVisible();
  await expect(page.getByRole('radio')).toHaveCount(0);
  expect(response.status).toBe(409);
});

test('moving the joker from stage 4 to stage 5 leaves it on stage 5 alone', async ({ api, openApp }) => {
  const { race, stages } = await createRace(api, { stageCount: 5 });
  const page = await openApp(await api.createPlayer('Anna'), stages[3].pickPath);
  await pressButton(page, 'Joker');
  await pressButton(page, 'Play my joker');
  await expect(page.getByRole('button', { name: 'Joker played' })).toBeVisible();

  await page.goto(stages[4].pickPath);
  await pressButton(page, 'Joker');
  await pressButton(page, 'Move it here');
  await expect(page.getByRole('button', { name: 'Joker played' })).toBeVisible();

  await page.goto(`/races/${race.id}`);
  await expect(page.getByRole('button', { name: /Joker/ })).toHaveText([/Stage 5/]);
});

test('a saved pick leads on to the next stage without one', async ({ api, openApp }) => {
  const { stages, riders } = await createRace(api, { stageCount: 3 });
  const player = await api.createPlayer('Anna');
  await pickRider(player, stages[1], riders[0]);
  const page = await openApp(player, stages[0].pickPath);

  await page.getByRole('tab', { name: 'Team' }).click();
  await page.getByRole('radio', { name: 'Boréal' }).click();
  await pressButton(page, 'Save Boréal');
  await pressButton(page, 'Next: Stage 3');

  await expect(page.getByRole('timer')).toContainText('Stage 3');
});

test('a jersey pick is found by a search without accents and stored', async ({ api, openApp }) => {
  await createRace(api, { jerseys: ['gc', 'kom'] });
  const player = await api.createPlayer('Anna');
  const page = await openApp(player);

  await pressButton(page, /Pick your jerseys/);
  await pressButton(page, /Mountains/);
  await page.getByRole('searchbox').fill('soren');
  await page.getByRole('radio', { name: 'Søren Holm' }).click();
  await pressButton(page, 'Save Holm');

  await expect(page.getByRole('button', { name: /Mountains/ })).toContainText(/Søren Holm.*Saved/);
});

test('the countdown follows the server when the phone is a day ahead', async ({ api, openApp }) => {
  await createRace(api);
  const page = await openApp(await api.createPlayer('Anna'));

  await page.clock.setSystemTime(Date.now() + 24 * 3_600_000);
  await page.reload();

  await expect(page.getByRole('timer')).toHaveText(/^00:5\d:\d\d$/);
});

test('leaving with a rider chosen but not saved asks first', async ({ api, openApp }) => {
  await createRace(api);
  const page = await openApp(await api.createPlayer('Anna'));
  await pressButton(page, 'Make my pick');
  await page.getByRole('radio', { name: 'Jan Novák' }).click();

  await pressButton(page, 'Back');

  await expect(page.getByRole('alertdialog')).toContainText('You chose Jan Novák');
});
