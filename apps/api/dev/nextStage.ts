import { eq } from 'drizzle-orm';
import { stages } from '../src/db/schema/races.ts';
import type { Context } from '../src/dependencies.ts';
import { isEligible } from '../src/rules/eligibility.ts';
import { enterJerseyWinners } from '../src/services/operator/jerseyWinners.ts';
import { publishResult } from '../src/services/operator/results.ts';
import { closePicks } from '../src/services/operator/stages.ts';
import { getRaceRow } from '../src/services/races.ts';
import { signInVerifiedEmail } from '../src/services/signIn.ts';
import { createRandom } from './random.ts';
import { loadDemoRiders } from './seed/peloton.ts';
import { JERSEY_WINNER_CONTENDER_COUNT } from './seed/results.ts';
import { drawJerseyRiders, listResultRows, simulateResult } from './seed/simulation.ts';
import { TEST_LOGINS } from './testLogins.ts';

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
  const result = simulateResult(
    riders.filter((rider) => isEligible(rider, stage.number)),
    stage.type,
    random,
  );
  await closePicks(context, operator.id, stage.id);
  await publishResult(context, operator.id, stage.id, { rows: listResultRows(result) });
  if (laterStages.length > 0) return;

  const winners = drawJerseyRiders(result.finishers, JERSEY_WINNER_CONTENDER_COUNT, random);
  const awardedWinners = Object.fromEntries(race.jerseys.map((jersey) => [jersey, winners[jersey]]));
  await enterJerseyWinners(context, operator.id, raceId, awardedWinners);
}
