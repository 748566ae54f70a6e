import { expect, test } from './support/fixtures.ts';
import { createRace, pickRider, scoreStage } from './support/races.ts';

test('a rider who finishes 3rd scores 3 points', async ({ api, openApp }) => {
  const { stage, riders, operator } = await createRace(api);
  const player = await api.createPlayer('Anna');
  await pickRider(player, stage, riders[2]);
  await scoreStage(operator, stage, riders);

  const page = await openApp(player, stage.resultPath);

  await expect(page.getByRole('heading', { name: 'Janssen finished 3rd' })).toBeVisible();
  await expect(page.getByLabel('3 points', { exact: true })).toBeVisible();
});

test('a stage without a pick scores 50 points', async ({ api, openApp }) => {
  const { stage, riders, operator } = await createRace(api);
  const player = await api.createPlayer('Anna');
  await scoreStage(operator, stage, riders);

  const page = await openApp(player, stage.resultPath);

  await expect(page.getByLabel('50 points', { exact: true })).toBeVisible();
});

test('a total of 25 ranks ahead of a total of 40', async ({ api, openApp }) => {
  const { stage, riders, operator } = await createRace(api);
  const anna = await api.createPlayer('Anna');
  const boris = await api.createPlayer('Boris');
  await pickRider(anna, stage, riders[0]);
  await pickRider(boris, stage, riders[1]);
  await scoreStage(
    operator,
    stage,
    [
      { ...riders[0], position: 40 },
      { ...riders[1], position: 25 },
    ],
    { isProvisional: true },
  );

  const page = await openApp(operator, '/ranking');

  await expect(page.getByLabel('1st, Boris, 25 points')).toBeVisible();
  await expect(page.getByLabel('2nd, Anna, 40 points')).toBeVisible();
});
