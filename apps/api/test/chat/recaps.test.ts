import { describe, expect, it } from 'vitest';
import { enqueueJob } from '../../src/db/jobQueue.ts';
import { scoreLeagueBatch } from '../../src/services/leagues/batchScores.ts';
import { planRecapsJob } from '../../src/services/scoring/followUpJobs.ts';
import { loadOverallScores } from '../../src/services/scoring/overallScores.ts';
import { getChanges, getHistory, joinChat } from '../support/chat.ts';
import { setUpTestContext } from '../support/context.ts';
import { runJobs } from '../support/jobs.ts';
import { createLeagueWithRace, createPrivateLeague, joinLeague, spendMalus } from '../support/leagues.ts';
import { signInPlayer } from '../support/players.ts';
import { cancelStage, pickRider, scoreStage } from '../support/races.ts';

const context = setUpTestContext();

/** Anna picks the first rider and Boris the second, on every stage. */
async function createLeagueWithPicks(options) {
  const fixture = await createLeagueWithRace(context, options);
  const [firstRider, secondRider, ...otherRiders] = fixture.riders;
  for (const stage of fixture.stages) {
    await pickRider(fixture.anna, stage, firstRider);
    await pickRider(fixture.boris, stage, secondRider);
  }
  return {
    ...fixture,
    annaWinningOrder: fixture.riders,
    borisWinningOrder: [secondRider, ...otherRiders, firstRider],
  };
}

async function getLatestRecap(player, league) {
  return (await getHistory(player, league)).entries[0].recap;
}

describe('recaps', () => {
  it.each(['private', 'partner'])('summarizes a scored stage in a %s league', async (type) => {
    const { league, stage, annaWinningOrder, anna, chloe } = await createLeagueWithPicks({ type });
    await spendMalus(chloe, league, stage, anna);

    await scoreStage(context, stage, annaWinningOrder);

    expect(await getLatestRecap(chloe, league)).toMatchObject({
      raceName: 'Tour de Test',
      stageNumber: 1,
      winnerNames: ['Alpha'],
      exactWinnerCount: 1,
      exactWinners: [{ pseudo: 'Anna' }],
      leader: { pseudo: 'Boris' },
      isNewLeader: true,
      malusCount: 1,
      maluses: [{ sender: { pseudo: 'Chloe' }, target: { pseudo: 'Anna' } }],
    });
  });

  it('says that the leader keeps the lead', async () => {
    const { league, stages, annaWinningOrder, anna } = await createLeagueWithPicks({ stageCount: 2 });

    for (const stage of stages) await scoreStage(context, stage, annaWinningOrder);

    expect(await getLatestRecap(anna, league)).toMatchObject({
      stageNumber: 2,
      leader: { pseudo: 'Anna' },
      isNewLeader: false,
    });
  });

  it('names the team that wins a team time trial', async () => {
    const { league, stage, riders, anna } = await createLeagueWithRace(context, {
      stageTypes: ['team_time_trial'],
    });

    await scoreStage(context, stage, riders);

    expect((await getLatestRecap(anna, league)).winnerNames).toEqual(['Team Alpha']);
  });

  it('names the team once a scored stage becomes a team time trial', async () => {
    const { league, stage, riders, anna, operator } = await createLeagueWithRace(context);
    await scoreStage(context, stage, riders);

    await operator.patch(`/operator/stages/${stage.id}`).send({ type: 'team_time_trial' }).expect(204);
    await runJobs(context);

    expect((await getLatestRecap(anna, league)).winnerNames).toEqual(['Team Alpha']);
  });

  it('tells connected members to catch up', async () => {
    const { league, stage, riders, anna } = await createLeagueWithRace(context);
    const socket = await joinChat(context, anna, league);

    await scoreStage(context, stage, riders);

    expect(await socket.waitForEvents('changed')).toEqual([{ leagueId: league.id }]);
  });

  it('updates the same card after a correction', async () => {
    const { league, stage, annaWinningOrder, borisWinningOrder, anna } = await createLeagueWithPicks();
    await scoreStage(context, stage, annaWinningOrder);
    const { entries, revision } = await getHistory(anna, league);

    await scoreStage(context, stage, borisWinningOrder, { reason: 'Relegation' });

    expect((await getChanges(anna, league, { cursor: revision })).entries).toMatchObject([
      { id: entries[0].id, sequenceNumber: 1, recap: { exactWinners: [{ pseudo: 'Boris' }] } },
    ]);
  });

  it('updates the leader of later stages after a correction', async () => {
    const { league, stages, annaWinningOrder, borisWinningOrder, anna } = await createLeagueWithPicks({
      stageCount: 2,
    });
    for (const stage of stages) await scoreStage(context, stage, annaWinningOrder);

    await scoreStage(context, stages[0], borisWinningOrder, { reason: 'Relegation' });

    expect(await getLatestRecap(anna, league)).toMatchObject({ stageNumber: 2, leader: { pseudo: 'Boris' } });
  });

  it('removes the card of a cancelled stage', async () => {
    const { league, stage, riders, anna } = await createLeagueWithRace(context);
    await scoreStage(context, stage, riders);

    await cancelStage(context, stage);

    expect((await getHistory(anna, league)).entries).toMatchObject([
      { kind: 'recap', isDeleted: true, recap: null },
    ]);
  });

  it('changes nothing when the job runs again', async () => {
    const { league, race, stage, riders, anna } = await createLeagueWithRace(context);
    await scoreStage(context, stage, riders);

    await enqueueJob(context.db, planRecapsJob, { raceId: race.id });
    await runJobs(context);

    expect((await getHistory(anna, league)).revision).toBe(1);
  });

  it('posts no card for a stage published before the league existed', async () => {
    const { stage, annaWinningOrder, borisWinningOrder, anna } = await createLeagueWithPicks();
    await scoreStage(context, stage, annaWinningOrder);
    const newLeague = await createPrivateLeague([anna]);

    await scoreStage(context, stage, borisWinningOrder, { reason: 'Relegation' });

    expect((await getHistory(anna, newLeague)).entries).toEqual([]);
  });

  it('leaves out a member who signed up after the scores were loaded', async () => {
    const { league, race, stage, riders } = await createLeagueWithRace(context);
    await scoreStage(context, stage, riders);
    const overallScores = await loadOverallScores(context.db, race);
    await joinLeague(await signInPlayer(context), league);

    const { value } = await scoreLeagueBatch(context.db, [league.id], overallScores).next();

    expect(value.roster.playerKeys).toHaveLength(3);
  });

  it('reaches every league when they span several batches', async () => {
    const { stage, riders, anna } = await createLeagueWithRace(context);
    await context.pool.query(
      `with created as (
         insert into leagues (type, name, code, member_count, created_at)
         select 'private', 'League', 'L' || number, 1, $2 from generate_series(1, 600) as number returning id)
       insert into memberships (league_id, player_key, role, joined_at) select id, $1, 'owner', $2 from created`,
      [anna.playerKey, context.clock.getTime()],
    );

    await scoreStage(context, stage, riders);

    expect((await context.pool.query('select distinct league_id from messages')).rowCount).toBe(601);
  });
});
