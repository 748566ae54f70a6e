import { expect, it } from 'vitest';
import { DAY_MS } from '../../src/rules/time.ts';
import { setUpTestContext } from '../support/context.ts';
import { createOpenStage, createRace, scoreStage } from '../support/races.ts';

const context = setUpTestContext();

/** Finishes a one-day race, adds an upcoming one, and returns a function that lists the races on Home. */
async function finishClassic() {
  const { stage, riders, operator } = await createOpenStage(context, { name: 'Classic' });
  await scoreStage(context, stage, riders);
  await createRace(context, { name: 'Tour' });
  return async () => (await operator.get('/home')).body.races.map(({ name }) => name);
}

it('keeps a race that just finished, beside the next one', async () => {
  const listRaceNames = await finishClassic();

  expect(await listRaceNames()).toEqual(['Tour', 'Classic']);
});

it('drops a finished race after two days', async () => {
  const listRaceNames = await finishClassic();

  context.clock.advanceTime(2 * DAY_MS);

  expect(await listRaceNames()).toEqual(['Tour']);
});
