import type { RaceStatus, StageStatus } from './enums.ts';

/** Returns a stage's status at `now`: the stored status stays `open` until something needs the lock. */
export function getStageStatus(stage: { status: StageStatus; deadline: Date }, now: Date): StageStatus {
  return stage.status === 'open' && now >= stage.deadline ? 'locked' : stage.status;
}

export function getRaceStatus(
  race: { firstDeadline: Date | null; finishedAt: Date | null },
  now: Date,
): RaceStatus {
  if (race.finishedAt !== null) return 'finished';
  return race.firstDeadline !== null && now >= race.firstDeadline ? 'live' : 'upcoming';
}

/** Returns the race on which screens open. `races` is in calendar order. */
export function findCurrentRace<Race extends { status: RaceStatus }>(races: Race[]): Race | undefined {
  return (
    races.find(({ status }) => status === 'live') ??
    races.findLast(({ status }) => status === 'finished') ??
    races[0]
  );
}
