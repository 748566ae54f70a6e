// Each test stores rows after the last ANALYZE, as happens for the current stage in production.
import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { createTotals } from '../../src/rules/ranking.ts';
import { listJerseyPicks } from '../../src/services/jerseyPicks.ts';
import { findRanking, listRankedPlayers } from '../../src/services/rankings/rankingReader.ts';
import { storeRanking } from '../../src/services/rankings/rankingWriter.ts';
import { createRoster } from '../../src/services/rankings/roster.ts';
import { listPickGroups, loadJokerIndexes } from '../../src/services/scoring/raceScores.ts';
import { setUpTestContext } from '../support/context.ts';
import { createLeagueWithRace, insertMembers } from '../support/leagues.ts';
import { createOpenStage } from '../support/races.ts';

const context = setUpTestContext();

const PLAYER_COUNT = 5000;
/** A look-up by key fetches about three pages. A scan fetches more than thirty. */
const MAX_PAGE_COUNT = 20;

/** Returns how many pages of `tableName` and its indexes PostgreSQL fetches during `read`. */
function countFetchedPages(tableName, read) {
  const counterQuery = sql`
    select sum(pg_stat_get_xact_blocks_fetched(oid))::int as page_count from pg_class
    where oid = ${tableName}::regclass
      or oid in (select indexrelid from pg_index where indrelid = ${tableName}::regclass)`;
  return context.db.transaction(async (tx) => {
    const before = await tx.execute(counterQuery);
    await read(tx);
    const after = await tx.execute(counterQuery);
    return after.rows[0].page_count - before.rows[0].page_count;
  });
}

/** Runs `insertRows` for a past race, collects statistics, then runs it for a new race, which it returns. */
async function createUnanalyzedRace(insertRows) {
  const pastFixture = await createLeagueWithRace(context);
  await insertMembers(context, pastFixture.league, PLAYER_COUNT);
  await insertRows(pastFixture);
  await context.pool.query('vacuum analyze picks, jokers, jersey_picks');
  const fixture = await createOpenStage(context);
  await insertRows(fixture);
  return fixture;
}

it("finds a league's picks without a scan of the stage", async () => {
  const { stage } = await createUnanalyzedRace((fixture) =>
    context.db.execute(sql`
      insert into picks (player_key, stage_id, rider_id, edited_at, updated_at)
      select player_key, ${fixture.stage.id}, ${fixture.rider.id}, now(), now() from profiles`),
  );

  const pageCount = await countFetchedPages('picks', (tx) =>
    listPickGroups(tx, createRoster([2, 3]), [stage.id]),
  );

  expect(pageCount).toBeLessThan(MAX_PAGE_COUNT);
});

it("finds a league's jokers without a scan of the stage", async () => {
  const { race, stage } = await createUnanalyzedRace((fixture) =>
    context.db.execute(sql`
      insert into jokers (player_key, race_id, stage_id)
      select player_key, ${fixture.race.id}, ${fixture.stage.id} from profiles`),
  );

  const pageCount = await countFetchedPages('jokers', (tx) =>
    loadJokerIndexes(tx, createRoster([2, 3]), { raceId: race.id, stages: [stage] }),
  );

  expect(pageCount).toBeLessThan(MAX_PAGE_COUNT);
});

it("finds a player's jersey picks without a scan of the race", async () => {
  const { race } = await createUnanalyzedRace((fixture) =>
    context.db.execute(sql`
      insert into jersey_picks (player_key, race_id, jersey, rider_id)
      select player_key, ${fixture.race.id}, 'gc', ${fixture.rider.id} from profiles`),
  );

  const pageCount = await countFetchedPages('jersey_picks', (tx) => listJerseyPicks(tx, 2, race, new Map()));

  expect(pageCount).toBeLessThan(MAX_PAGE_COUNT);
});

it("finds a player's entry without a scan of the ranking", async () => {
  const header = { season: 2030, raceId: null, leagueId: null, defaultPoints: 0, scoredStageCount: 0 };
  const roster = createRoster(Array.from({ length: 100_000 }, (_, index) => index + 1));
  const standings = { current: createTotals(100_000), previous: null };
  await storeRanking(context.db, header, roster, standings);
  await context.pool.query('vacuum analyze entry_blocks');
  await storeRanking(context.db, header, roster, standings);
  const ranking = await findRanking(context.db, header);

  const pageCount = await countFetchedPages('entry_blocks', (tx) =>
    listRankedPlayers(tx, ranking.id, [2, 900, 50_000]),
  );

  expect(pageCount).toBeLessThan(MAX_PAGE_COUNT);
});
