import {
  rebuildRace,
  rebuildRaceJob,
  rebuildSeason,
  rebuildSeasonJob,
} from '../services/rankings/rebuilds.ts';
import { scoreRace } from '../services/scoring/scoreRace.ts';
import { enqueueOutdatedRaces, scoreRaceJob } from '../services/scoring/scoringRequests.ts';
import { defineScheduledTask, defineTask, EVERY_MINUTE } from './defineTask.ts';

export const scoringTasks = [
  defineTask(scoreRaceJob, (context, { raceId }) => scoreRace(context, raceId)),
  defineScheduledTask('enqueue_outdated_races', EVERY_MINUTE, ({ db }) => enqueueOutdatedRaces(db)),
];

export const rebuildTasks = [
  defineTask(rebuildRaceJob, (context, { raceId }) => rebuildRace(context, raceId)),
  defineTask(rebuildSeasonJob, (context, { season }) => rebuildSeason(context, season)),
];
