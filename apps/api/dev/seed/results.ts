import { addMilliseconds, HOUR_MS } from '../../src/rules/time.ts';
import { enterJerseyWinners } from '../../src/services/operator/jerseyWinners.ts';
import { publishResult } from '../../src/services/operator/results.ts';
import { runJobs } from '../jobs.ts';
import { getItem } from '../random.ts';
import type { DemoEvent, DemoRace, DemoSeason } from './season.ts';
import { drawJerseyRiders, listResultRows } from './simulation.ts';

export const JERSEY_WINNER_CONTENDER_COUNT = 3;

function listRaceEvents({ logins, random }: DemoSeason, race: DemoRace): DemoEvent[] {
  const operatorId = logins.operator.id;
  const events: DemoEvent[] = [];
  for (const { id, publishedAt, result } of race.stages) {
    if (!publishedAt) continue;
    events.push({
      time: publishedAt,
      async run(context) {
        await publishResult(context, operatorId, id, { rows: listResultRows(result) });
        await runJobs(context);
      },
    });
  }

  const lastStage = getItem(race.stages, -1);
  if (!lastStage.publishedAt) return events;
  const winners = drawJerseyRiders(lastStage.result.finishers, JERSEY_WINNER_CONTENDER_COUNT, random);
  events.push({
    time: addMilliseconds(lastStage.publishedAt, HOUR_MS),
    async run(context) {
      await enterJerseyWinners(context, operatorId, race.id, winners);
      await runJobs(context);
    },
  });
  return events;
}

export function listResultEvents(season: DemoSeason): DemoEvent[] {
  return Object.values(season.races).flatMap((race) => listRaceEvents(season, race));
}
