import { enqueueOutdatedLeagues, rebuildLeagueJob, runRebuildStep } from '../services/leagues/rebuilds.ts';
import { defineScheduledTask, defineTask, EVERY_MINUTE } from './defineTask.ts';

export const leagueTasks = [
  defineTask(rebuildLeagueJob, runRebuildStep),
  defineScheduledTask('enqueue_outdated_leagues', EVERY_MINUTE, ({ db }) => enqueueOutdatedLeagues(db)),
];
