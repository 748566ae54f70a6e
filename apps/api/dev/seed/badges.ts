import { playerBadges } from '../../src/db/schema/statistics.ts';
import type { Context } from '../../src/dependencies.ts';
import { runJobs } from '../jobs.ts';
import type { DemoEvent, DemoSeason } from './season.ts';

async function markAllCelebrated(context: Context): Promise<void> {
  await runJobs(context);
  await context.db.update(playerBadges).set({ isCelebrated: true });
}

/** The demo's players have already seen the badges of the season so far. */
export function listBadgeEvents({ now }: DemoSeason): DemoEvent[] {
  return [{ time: now, run: markAllCelebrated }];
}
