import { and, eq, inArray, isNull } from 'drizzle-orm';
import { profiles } from '../src/db/schema/accounts.ts';
import { picks } from '../src/db/schema/picks.ts';
import { stages } from '../src/db/schema/races.ts';
import type { Context } from '../src/dependencies.ts';
import { isEligible } from '../src/rules/eligibility.ts';
import { getStageStatus } from '../src/rules/schedule.ts';
import { enterJerseyWinners } from '../src/services/operator/jerseyWinners.ts';
import { publishResult } from '../src/services/operator/results.ts';
import { closePicks } from '../src/services/operator/stages.ts';
import { savePick } from '../src/services/picks.ts';
import { playerKeyColumn } from '../src/services/players.ts';
import { getRaceRow } from '../src/services/races.ts';
import { signInVerifiedEmail } from '../src/services/signIn.ts';
import { createRandom, type Random } from './random.ts';
import { type DemoRider, loadDemoRiders } from './seed/peloton.ts';
import { drawPick } from './seed/picks.ts';
import { DEMO_PSEUDOS } from './seed/players.ts';
import { JERSEY_WINNER_CONTENDER_COUNT } from './seed/results.ts';
import { drawJerseyRiders, listFavorites, listResultRows, simulateResult } from './seed/simulation.ts';
import { TEST_LOGINS } from './testLogins.ts';

/** Picks for the demo's players, other than the test logins, who have not picked yet. */
async function saveMissingPicks(
  context: Context,
  stageId: string,
  favorites: DemoRider[],
  random: Random,
): Promise<void> {
  const players = await context.db
    .select({ playerKey: playerKeyColumn })
    .from(profiles)
    .leftJoin(picks, and(eq(picks.playerKey, profiles.playerKey), eq(picks.stageId, stageId)))
    .where(and(inArray(profiles.pseudo, DEMO_PSEUDOS), isNull(picks.stageId)));
  for (const { playerKey } of players) {
    const pick = drawPick(favorites, random);
    if (pick) await savePick(context, playerKey, stageId, pick);
  }
}

/** Closes a race's first unscored stage and publishes a simulated result, with the jerseys after the last one. */
export async function scoreNextStage(context: Context, raceId: string): Promise<void> {
  const { db, now } = context;
  const race = await getRaceRow(db, raceId);
  const raceStages = await db.select().from(stages).where(eq(stages.raceId, raceId)).orderBy(stages.number);
  const [stage, ...laterStages] = raceStages.filter(({ status }) => status === 'open' || status === 'locked');
  if (!stage) return;

  const { profile: operator } = await signInVerifiedEmail(context, TEST_LOGINS.operator.email, 'en');
  const random = createRandom(now.getUTCMilliseconds());
  const riders = await loadDemoRiders(db, raceId, race.category);
  const starters = riders.filter((rider) => isEligible(rider, stage.number));
  const result = simulateResult(starters, stage.type, random);
  if (getStageStatus(stage, now) === 'open')
    await saveMissingPicks(context, stage.id, listFavorites(starters, stage.type), random);
  await closePicks(context, operator.id, stage.id);
  await publishResult(context, operator.id, stage.id, { rows: listResultRows(result) });
  if (laterStages.length > 0) return;

  const winners = drawJerseyRiders(result.finishers, JERSEY_WINNER_CONTENDER_COUNT, random);
  const awardedWinners = Object.fromEntries(race.jerseys.map((jersey) => [jersey, winners[jersey]]));
  await enterJerseyWinners(context, operator.id, raceId, awardedWinners);
}
