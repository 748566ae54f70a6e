import { expect, it } from 'vitest';
import { setUpTestContext } from '../support/context.ts';
import { createEmptyRace, getRefusal } from '../support/operator.ts';
import { signInOperator } from '../support/players.ts';

const context = setUpTestContext();

const STAGE_LIST = {
  csv: 'Étape;Date;Type;Km;Heure\n1;05/07/2030;Plat;182,5;\n2;06/07/2030;Montagne;140;10h30',
  timeZone: 'Europe/Paris',
  deadlineTime: '12:00',
};

async function createImportedRace() {
  const operator = await signInOperator(context);
  const racePath = `/operator/races/${(await createEmptyRace(operator)).id}`;
  await operator.put(`${racePath}/stages`).send(STAGE_LIST).expect(204);
  const { stages } = (await operator.get(racePath)).body;
  return { operator, racePath, stages };
}

it("sets each deadline to the row's time or the default one, in the given time zone", async () => {
  const { stages } = await createImportedRace();

  expect(stages).toMatchObject([
    { number: 1, deadline: '2030-07-05T10:00:00.000Z' },
    { number: 2, deadline: '2030-07-06T08:30:00.000Z' },
  ]);
});

it('changes nothing when imported twice', async () => {
  const { operator, racePath, stages } = await createImportedRace();

  await operator.put(`${racePath}/stages`).send(STAGE_LIST).expect(204);

  expect((await operator.get(racePath)).body.stages).toEqual(stages);
});

it('previews what each row does', async () => {
  const { operator, racePath } = await createImportedRace();
  const csv = `${STAGE_LIST.csv.replace('140', '95')}\n3;07/07/2030;CLM;31;`;

  const { body } = await operator.post(`${racePath}/stages/preview`).send({ ...STAGE_LIST, csv });

  expect(body.rows.map(({ action }) => action)).toEqual(['none', 'update', 'create']);
});

it.each([
  [false, '2030-07-05T11:15:00.000Z'],
  [true, '2030-07-05T10:00:00.000Z'],
])('with shouldResetDeadlines %s, leaves a moved deadline at %s', async (shouldResetDeadlines, expected) => {
  const { operator, racePath, stages } = await createImportedRace();
  await operator
    .patch(`/operator/stages/${stages[0].id}`)
    .send({ deadline: '2030-07-05T11:15:00Z' })
    .expect(204);

  await operator
    .put(`${racePath}/stages`)
    .send({ ...STAGE_LIST, shouldResetDeadlines })
    .expect(204);

  expect((await operator.get(racePath)).body.stages[0].deadline).toBe(expected);
});

it('does not reopen a locked stage with a later date', async () => {
  const { operator, racePath } = await createImportedRace();
  context.clock.setTime('2030-07-05T10:00:00Z');
  const csv = STAGE_LIST.csv.replace('05/07', '06/07');

  const { body } = await operator.put(`${racePath}/stages`).send({ ...STAGE_LIST, csv });

  expect(body.error.details.validationErrors).toMatchObject([{ lineNumber: 2, code: 'stage_not_open' }]);
});

it('refuses an unknown time zone', async () => {
  const { operator, racePath } = await createImportedRace();

  const response = await operator
    .put(`${racePath}/stages`)
    .send({ ...STAGE_LIST, timeZone: 'Europe/Atlantis' });

  expect(getRefusal(response)).toEqual([400, 'invalid_request']);
});
