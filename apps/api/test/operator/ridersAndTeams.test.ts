import { describe, expect, it } from 'vitest';
import { setUpTestContext } from '../support/context.ts';
import { getRefusal } from '../support/operator.ts';
import { signInOperator } from '../support/players.ts';
import { createRace } from '../support/races.ts';

const context = setUpTestContext();

const TEAM = { category: 'men', name: 'Nordbank', code: 'NB1' };

/** Creates a team with one rider per surname, on no start list. */
async function createTeam(surnames = []) {
  const operator = await signInOperator(context);
  const { body: team } = await operator.post('/operator/teams').send(TEAM).expect(201);
  const riders = [];
  for (const surname of surnames) {
    const { body } = await operator
      .post('/operator/riders')
      .send({ givenName: 'Tilen', surname, teamId: team.id })
      .expect(201);
    riders.push(body);
  }
  return { operator, teamPath: `/operator/teams/${team.id}`, riders };
}

describe('teams', () => {
  it('stores a code and a colour in capitals', async () => {
    const { operator, teamPath } = await createTeam();

    await operator.patch(teamPath).send({ code: 'ef1', color: '#ff66aa' });

    expect((await operator.get(teamPath)).body).toMatchObject({ code: 'EF1', color: '#FF66AA' });
  });

  it('refuses a code that is not three letters or digits', async () => {
    const { operator, teamPath } = await createTeam();

    expect(getRefusal(await operator.patch(teamPath).send({ code: 'N-B' }))).toEqual([
      400,
      'invalid_request',
    ]);
  });

  it('refuses the same team twice', async () => {
    const { operator } = await createTeam();

    expect(getRefusal(await operator.post('/operator/teams').send(TEAM))).toEqual([422, 'team_code_taken']);
  });

  it('refuses the code of another team of the same race', async () => {
    const { operator, teams } = await createRace(context, { riderCount: 5 });

    const response = await operator.patch(`/operator/teams/${teams[1].id}`).send({ code: 'ALP' });

    expect(getRefusal(response)).toEqual([422, 'team_code_taken']);
  });

  it('deletes a team without riders', async () => {
    const { operator, teamPath } = await createTeam();

    await operator.delete(teamPath);

    expect((await operator.get('/operator/teams')).body.teams).toEqual([]);
  });

  it('keeps a team that has a rider', async () => {
    const { operator, teamPath } = await createTeam(['Kovačič']);

    expect(getRefusal(await operator.delete(teamPath))).toEqual([422, 'team_has_riders']);
  });
});

describe('riders', () => {
  it('finds a rider by parts of the name, without accents', async () => {
    const { operator } = await createTeam(['Kovačič', 'Zupan']);

    const { body } = await operator.get('/operator/riders').query({ search: 'KOVAC til' });

    expect(body.riders).toMatchObject([{ name: 'Tilen Kovačič', givenName: 'Tilen' }]);
  });

  it('pages by surname', async () => {
    const { operator } = await createTeam(['Zupan', 'van der Molen', 'Kovačič']);
    const { nextCursor } = (await operator.get('/operator/riders?limit=2')).body;

    const { body } = await operator.get(`/operator/riders?limit=2&cursor=${nextCursor}`);

    expect(body).toMatchObject({ riders: [{ surname: 'Zupan' }], nextCursor: null });
  });

  it('deletes a rider who is on no start list', async () => {
    const { operator, riders } = await createTeam(['Kovačič']);

    await operator.delete(`/operator/riders/${riders[0].id}`);

    expect((await operator.get('/operator/riders')).body.riders).toEqual([]);
  });
});

it.each(['riders', 'teams'])('keeps %s that are on a start list', async (resource) => {
  const fixture = await createRace(context, { riderCount: 1 });

  const response = await fixture.operator.delete(`/operator/${resource}/${fixture[resource][0].id}`);

  expect(getRefusal(response)).toEqual([422, 'has_start_entries']);
});
