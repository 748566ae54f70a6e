import { DAY_MS, HOUR_MS } from '../../src/rules/time.ts';
import { runJobs } from './jobs.ts';
import { signInOperator } from './players.ts';

const TEAMS = [
  'Alpha',
  'Bravo',
  'Charlie',
  'Delta',
  'Echo',
  'Foxtrot',
  'Golf',
  'Hotel',
  'India',
  'Juliett',
  'Kilo',
  'Lima',
  'Mike',
  'November',
  'Oscar',
  'Papa',
];
const GIVEN_NAMES = ['Anton', 'Bruno', 'Carlos', 'Dylan'];

/** Returns a start list with bibs 1 to `riderCount`, in teams of four: Anton Alpha, Bruno Alpha and so on. */
function createStartListCsv(riderCount) {
  const lines = Array.from({ length: riderCount }, (_, index) => {
    const team = TEAMS[Math.floor(index / GIVEN_NAMES.length)];
    return `${index + 1},${GIVEN_NAMES[index % GIVEN_NAMES.length]} ${team},Team ${team},${team.slice(0, 3).toUpperCase()},FR`;
  });
  return ['bib,rider,team,team_code,nationality', ...lines].join('\n');
}

/**
 * Creates a race whose first deadline is 4 hours ahead, with one stage a day.
 * Returns `{ race, stages, riders, teams, operator }`; `riders` is in bib order.
 */
export async function createRace(
  context,
  { stageCount = 1, riderCount = 12, stageTypes = [], ...raceFields } = {},
) {
  const operator = await signInOperator(context);
  const raceInput = { name: 'Tour de Test', category: 'men', year: 2030, jerseys: [], ...raceFields };
  const { body: race } = await operator.post('/operator/races').send(raceInput).expect(201);

  const stages = [];
  for (let index = 0; index < stageCount; index += 1) {
    const deadline = new Date(context.clock.getTime().getTime() + 4 * HOUR_MS + index * DAY_MS);
    const stageInput = {
      number: index + 1,
      date: deadline.toISOString().slice(0, 10),
      type: stageTypes[index] ?? 'flat',
      distanceKm: 180,
      deadline,
    };
    const { body } = await operator.post(`/operator/races/${race.id}/stages`).send(stageInput).expect(201);
    stages.push({ ...stageInput, id: body.id, raceId: race.id });
  }

  await operator
    .put(`/operator/races/${race.id}/start-list`)
    .send({ csv: createStartListCsv(riderCount) })
    .expect(assertSuccess);
  const { body: startList } = await operator.get(`/races/${race.id}/start-list`).expect(200);
  const riders = startList.entries.map((entry) => ({ ...entry, id: entry.riderId }));
  return { race: { ...raceInput, id: race.id }, stages, riders, teams: startList.teams, operator };
}

/** As `createRace`, with its first `stage` and first `rider`. */
export async function createOpenStage(context, options) {
  const fixture = await createRace(context, options);
  return { ...fixture, stage: fixture.stages[0], rider: fixture.riders[0] };
}

/** For supertest's `expect`: fails a set-up request with the server's error. */
export function assertSuccess(response) {
  if (!response.ok) throw new Error(`Expected 2xx, received ${response.status}: ${response.text}`);
}

export async function pickRider(player, stage, rider) {
  await player.put(`/stages/${stage.id}/pick`).send({ riderId: rider.id }).expect(assertSuccess);
}

export async function setJoker(player, stage) {
  await player.put(`/races/${stage.raceId}/joker`).send({ stageId: stage.id }).expect(assertSuccess);
}

/** Moves the clock one second past the stage's deadline, or one second on if it is later already. */
export function passDeadline(context, stage) {
  context.clock.setTime(Math.max(stage.deadline, context.clock.getTime()) + 1000);
}

/** Passes the deadline, publishes `finishers` in order and runs the jobs. */
export async function scoreStage(context, stage, finishers, resultFields = {}) {
  passDeadline(context, stage);
  const operator = await signInOperator(context);
  await operator
    .put(`/operator/stages/${stage.id}/result`)
    .send({ riderIds: finishers.map(({ id }) => id), ...resultFields })
    .expect(assertSuccess);
  await runJobs(context);
}

export async function markAbandon(context, race, rider, abandonedAtStage) {
  const operator = await signInOperator(context);
  await operator
    .patch(`/operator/races/${race.id}/start-list/${rider.id}`)
    .send({ abandonedAtStage })
    .expect(assertSuccess);
}

/** Cancels `stage` and runs the jobs. */
export async function cancelStage(context, stage) {
  const operator = await signInOperator(context);
  await operator.post(`/operator/stages/${stage.id}/cancel`).expect(assertSuccess);
  await runJobs(context);
}

/** Enters `riderIds`, such as `{ gc: rider.id }`, and runs the jobs. */
export async function enterJerseyWinners(context, race, riderIds) {
  const operator = await signInOperator(context);
  await operator.put(`/operator/races/${race.id}/jersey-winners`).send(riderIds).expect(assertSuccess);
  await runJobs(context);
}
