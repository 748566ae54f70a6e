import { expect, it } from 'vitest';
import { createRandom } from '../../dev/random.ts';
import { setUpTestContext } from '../support/context.ts';
import { runJobs } from '../support/jobs.ts';
import { createPartnerLeague, createScoredLeague, spendBonus } from '../support/leagues.ts';
import { operations } from '../support/openApi.ts';
import { createClient } from '../support/players.ts';
import { createRequestGenerator } from './requestGenerator.ts';

// For a longer search: FUZZ_SEED=2 FUZZ_REQUEST_COUNT=300 npx vitest run malformedInput
const SEED = Number(process.env.FUZZ_SEED ?? 1);
const REQUESTS_PER_ROUTE = Number(process.env.FUZZ_REQUEST_COUNT ?? 15);

/** A success on one of these takes away what the other routes need. */
const DESTRUCTIVE_ROUTE_PATTERN = /^delete .*(account|{id})$|\/(cancel|lock|leave|owner|signout)$/;

const CSV_EXAMPLES = [
  'position,bib\n1,1\n99999999999,2\nDNF,3',
  'position,rider\n1,Anton Alpha\n2,"\0',
  'bib,rider,team,team_code,nationality\n1,Anton Alpha,Team Alpha,ALP,FR',
  'bib,rider,team,team_code,nationality\n99999999999,\0,\ud800,%,FRANCE',
  'number,date,type,distance_km\n9,2030-07-20,flat,180\n10,0000-13-40,flat,1e400',
];

const context = setUpTestContext();

async function createFixture() {
  const { race, stages, riders, teams, league, operator, anna, boris, chloe } = await createScoredLeague(
    context,
    {
      stageCount: 3,
      jerseys: ['gc', 'points'],
    },
  );
  const partnerLeague = await createPartnerLeague(context, [operator, anna, boris]);
  await operator.post('/leagues/join').send({ code: league.code });
  await anna.put(`/leagues/${league.id}/owner`).send({ userId: operator.id });
  const bonus = await spendBonus(operator, league, stages[1]);

  const recordsByNames = {
    'races raceId': [race],
    'stages stageId': stages,
    'riders riderId riderIds gc points kom youth': riders,
    'teams teamId': teams,
    'leagues leagueId': [league, partnerLeague],
    'players userId managerId targetUserId targetId': [anna, boris, chloe],
    tokenId: [bonus],
  };
  const examples = {
    code: [league.code, 'ABC'],
    season: [2030],
    year: [2030],
    csv: CSV_EXAMPLES,
    color: ['#112233'],
    nationality: ['FR'],
    timeZone: ['Europe/Paris', 'Europe'],
    deadlineTime: ['12:30'],
  };
  for (const [names, records] of Object.entries(recordsByNames)) {
    for (const name of names.split(' ')) examples[name] = records.map(({ id }) => id);
  }
  return { operator, examples };
}

/** Returns the routes of `method`, with the destructive ones last and a resource after its parts. */
function listOperations(method) {
  const sortedOperations = operations
    .filter((operation) => operation.method === method)
    .sort((a, b) => b.path.length - a.path.length);
  const destructiveOperations = sortedOperations.filter(({ path }) =>
    DESTRUCTIVE_ROUTE_PATTERN.test(`${method} ${path}`),
  );
  return [
    ...sortedOperations.filter((operation) => !destructiveOperations.includes(operation)),
    ...destructiveOperations,
  ];
}

it.each(['get', 'post', 'put', 'patch', 'delete'])(
  'never answers 500 to a malformed %s request',
  { timeout: REQUESTS_PER_ROUTE * 8000 },
  async (method) => {
    const { operator, examples } = await createFixture();
    const generateRequest = createRequestGenerator(createRandom(SEED), examples);
    const failures = [];

    for (const operation of listOperations(method)) {
      for (let requestIndex = 0; requestIndex < REQUESTS_PER_ROUTE; requestIndex += 1) {
        const { url, body } = generateRequest(operation);
        const response = await operator[method](url).type('json').send(body);
        if (response.status === 500)
          failures.push({ url, body, error: context.logLines.findLast(({ err }) => err).err.message });
      }
    }
    await runJobs(context);

    expect(failures).toEqual([]);
  },
);

it.each(['{"email":', '\0', 'null', '['.repeat(100_000)])(
  'answers 400 to malformed JSON %#',
  async (body) => {
    const response = await createClient(context).post('/auth/code/request').type('json').send(body);

    expect(response.body.error.code).toBe('invalid_request');
  },
);

it('answers 400 to a malformed percent-encoding in a path', async () => {
  const response = await createClient(context).get('/stages/%E0%A4%A');

  expect(response.status).toBe(400);
});
