import { awardBadges } from '../services/badges/awardBadges.ts';
import { checkLeagueBadgeJob } from '../services/badges/badgeRequests.ts';
import { checkLeagueBadge } from '../services/badges/leagueBadge.ts';
import { awardBadgesJob } from '../services/scoring/followUpJobs.ts';
import { defineTask } from './defineTask.ts';

export const raceBadgeTasks = [
  defineTask(awardBadgesJob, (context, { raceId }) => awardBadges(context, raceId)),
];

export const leagueBadgeTasks = [
  defineTask(checkLeagueBadgeJob, (context, { playerKey }) => checkLeagueBadge(context, playerKey)),
];
