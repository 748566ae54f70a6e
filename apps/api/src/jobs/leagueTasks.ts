import { rebuildLeagueJob, runRebuildStep } from '../services/leagues/rebuilds.ts';
import { defineTask } from './defineTask.ts';

export const leagueTasks = [defineTask(rebuildLeagueJob, runRebuildStep)];
