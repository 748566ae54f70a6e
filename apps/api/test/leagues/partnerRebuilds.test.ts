import { describe, expect, it } from 'vitest';
import { createContext } from '../../src/dependencies.ts';
import { enqueueOutdatedLeagues } from '../../src/services/leagues/rebuilds.ts';
import { scoreRace } from '../../src/services/scoring/scoreRace.ts';
import { setUpTestContext } from '../support/context.ts';
import { runJobs, runScheduledTasks } from '../support/jobs.ts';
import {
  createLeagueWithRace,
  createScoredLeague,
  getLeagueRanking,
  getOwnLeaguePoints,
  insertMembers,
  joinLeague,
  leaveLeague,
} from '../support/leagues.ts';
import { signInPlayer } from '../support/players.ts';
import { createOpenStage, passDeadline } from '../support/races.ts';

const context = setUpTestContext();

const SEASON = { season: 2030 };

describe('a new member of a partner league', () => {
  it('sees their total at once, and their rank after the rebuild', async () => {
    const { league } = await createScoredLeague(context, { type: 'partner' });
    const newMember = await signInPlayer(context);
    await joinLeague(newMember, league);

    const before = await getLeagueRanking(newMember, league, SEASON);
    await runJobs(context);
    const after = await getLeagueRanking(newMember, league, SEASON);

    expect(before.ownEntry).toMatchObject({ rank: null, totalPoints: 8 });
    expect(after.ownEntry).toMatchObject({ rank: 3, totalPoints: 8 });
  });

  it('keeps the median of an earlier race when another is scored before the rebuild', async () => {
    const { league } = await createScoredLeague(context, { type: 'partner' });
    const { race, stage, riders, operator } = await createOpenStage(context);
    const newMember = await signInPlayer(context);
    await joinLeague(newMember, league);
    passDeadline(context, stage);
    const riderIds = riders.map(({ id }) => id);
    await operator.put(`/operator/stages/${stage.id}/result`).send({ riderIds }).expect(202);

    await scoreRace(createContext(context), race.id);

    expect(await getOwnLeaguePoints(newMember, league, SEASON)).toBe(58);
  });

  it('is ranked in the season when a later race has no result yet', async () => {
    const { league } = await createScoredLeague(context, { type: 'partner' });
    await createOpenStage(context);
    await runJobs(context);
    const newMember = await signInPlayer(context);

    await joinLeague(newMember, league);
    await runJobs(context);

    expect((await getLeagueRanking(newMember, league, SEASON)).ownEntry.rank).toBe(3);
  });

  it('is ranked last on 0 in a large league before any stage is scored', async () => {
    const { league, race } = await createLeagueWithRace(context, { type: 'partner' });
    await insertMembers(context, league, 200);
    const newMember = await signInPlayer(context);
    await joinLeague(newMember, league);
    await runJobs(context);

    const ranking = await getLeagueRanking(newMember, league, race);

    expect(ranking.ownEntry).toMatchObject({ rank: 204, totalPoints: 0 });
  });
});

describe('a lost rebuild job', () => {
  async function dropQueuedJobs() {
    await context.pool.query(
      'select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))',
    );
  }

  it('is recovered after a departure', async () => {
    const { league, anna, boris } = await createScoredLeague(context, { type: 'partner' });
    await leaveLeague(boris, league);
    await dropQueuedJobs();

    await runScheduledTasks(context);

    expect((await getLeagueRanking(anna, league, SEASON)).ownEntry.rank).toBe(1);
  });

  it('is recovered when the member count is unchanged', async () => {
    const { league, boris } = await createScoredLeague(context, { type: 'partner' });
    await leaveLeague(boris, league);
    await joinLeague(boris, league);
    await dropQueuedJobs();

    await runScheduledTasks(context);

    expect((await getLeagueRanking(boris, league, SEASON)).ownEntry.rank).toBe(2);
  });
});

it('enqueues no rebuild for a league whose rankings are current', async () => {
  await createScoredLeague(context, { type: 'partner' });

  await enqueueOutdatedLeagues(context.db);

  const { rowCount } = await context.pool.query(
    `select from graphile_worker.jobs where task_identifier = 'rebuild_league'`,
  );
  expect(rowCount).toBe(0);
});
