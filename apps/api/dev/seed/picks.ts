import { addMilliseconds, DAY_MS, HOUR_MS } from '../../src/rules/time.ts';
import type { PickInput } from '../../src/schemas/picks.ts';
import { saveJerseyPicks } from '../../src/services/jerseyPicks.ts';
import { setJoker } from '../../src/services/jokers.ts';
import { savePick } from '../../src/services/picks.ts';
import { getItem, type Random } from '../random.ts';
import type { DemoRider } from './peloton.ts';
import type { DemoEvent, DemoRace, DemoSeason, DemoStage } from './season.ts';
import { drawJerseyRiders } from './simulation.ts';

const PICK_LEAD_MS = 23 * HOUR_MS;
const JERSEY_PICK_LEAD_MS = 2 * DAY_MS;
const PICK_PROBABILITY = 0.94;
const TEAM_PICK_PROBABILITY = 0.1;
const JOKER_PROBABILITY = 0.85;
const STAGE_CONTENDER_COUNT = 24;
const JERSEY_CONTENDER_COUNT = 5;

/** The test player's race, written out so that her screens show every kind of stage. */
interface RaceScript {
  /** For each stage, where her rider finishes. Null is a missed stage. */
  positions: (number | null)[];
  teamPickStageNumber?: number;
  jokerStageNumber?: number;
}

function getScriptedPick({ positions, teamPickStageNumber }: RaceScript, stage: DemoStage): PickInput | null {
  const position = positions[stage.number - 1];
  if (!position) return null;
  const riders = stage.publishedAt ? stage.result.finishers : stage.favorites;
  const { riderId, teamId } = getItem(riders, position - 1);
  return stage.number === teamPickStageNumber ? { teamId } : { riderId };
}

export function drawPick(favorites: DemoRider[], random: Random): PickInput | null {
  if (!random.isDrawn(PICK_PROBABILITY)) return null;
  const { riderId, teamId } = random.pickItem(favorites.slice(0, STAGE_CONTENDER_COUNT), 2.5);
  return random.isDrawn(TEAM_PICK_PROBABILITY) ? { teamId } : { riderId };
}

function drawJokerStageNumber({ stages }: DemoRace, random: Random): number | undefined {
  return random.isDrawn(JOKER_PROBABILITY) ? random.pickItem(stages).number : undefined;
}

function listRaceEvents(
  { players, logins, random }: DemoSeason,
  race: DemoRace,
  script: RaceScript,
): DemoEvent[] {
  const firstStage = getItem(race.stages, 0);
  const plans = players.map(({ playerKey }) => {
    const isScripted = playerKey === logins.player.playerKey;
    return {
      playerKey,
      jerseyRiders: drawJerseyRiders(firstStage.favorites, JERSEY_CONTENDER_COUNT, random),
      jokerStageNumber: isScripted ? script.jokerStageNumber : drawJokerStageNumber(race, random),
      picks: race.stages.map((stage) =>
        isScripted ? getScriptedPick(script, stage) : drawPick(stage.favorites, random),
      ),
    };
  });

  const jerseyEvent: DemoEvent = {
    time: addMilliseconds(firstStage.deadline, -JERSEY_PICK_LEAD_MS),
    run: (context) =>
      Promise.all(plans.map((plan) => saveJerseyPicks(context, plan.playerKey, race.id, plan.jerseyRiders))),
  };
  const stageEvents = race.stages.map((stage, stageIndex): DemoEvent => ({
    time: addMilliseconds(stage.deadline, -PICK_LEAD_MS),
    run: (context) =>
      Promise.all(
        plans.map(async ({ playerKey, picks, jokerStageNumber }) => {
          const pick = picks[stageIndex];
          if (pick) await savePick(context, playerKey, stage.id, pick);
          if (stage.number === jokerStageNumber) await setJoker(context, playerKey, race.id, stage.id);
        }),
      ),
  }));
  return [jerseyEvent, ...stageEvents];
}

export function listPickEvents(season: DemoSeason): DemoEvent[] {
  const { finished, grandTour, womensLive } = season.races;
  return [
    ...listRaceEvents(season, finished, { positions: [1, 17, 32, 3, 12, 58, 2, 25], jokerStageNumber: 6 }),
    ...listRaceEvents(season, grandTour, {
      positions: [14, 1, 37, 19, 2, null, 1, 44, 6, 22, 3, 1],
      teamPickStageNumber: 5,
      jokerStageNumber: 8,
    }),
    ...listRaceEvents(season, womensLive, { positions: [5, 14, 1, 2] }),
  ];
}
