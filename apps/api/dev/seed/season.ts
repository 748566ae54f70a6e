import type { Context } from '../../src/dependencies.ts';
import type { Category, StageType } from '../../src/rules/enums.ts';
import type { Player } from '../../src/services/sessions.ts';
import type { Random } from '../random.ts';
import type { TEST_LOGINS } from '../testLogins.ts';
import type { DemoRider } from './peloton.ts';
import type { SimulatedResult } from './simulation.ts';

export interface DemoStage {
  id: string;
  number: number;
  type: StageType;
  deadline: Date;
  /** Null for a stage that has no result yet when the demo starts. */
  publishedAt: Date | null;
  /** The riders still racing, favourites first. */
  favorites: DemoRider[];
  result: SimulatedResult;
}

export interface DemoRace {
  id: string;
  category: Category;
  stages: DemoStage[];
}

/** What exists before the first event: the accounts and the calendar. */
export interface DemoSeason {
  now: Date;
  startTime: Date;
  random: Random;
  /** In sign-up order, test logins included. */
  players: Player[];
  logins: Record<keyof typeof TEST_LOGINS, Player>;
  /** The races that have a start list. */
  races: Record<'finished' | 'grandTour' | 'womensLive' | 'upcoming', DemoRace>;
}

/** One step of the season. `run` gets a context whose clock reads `time`. An event later than `now` is skipped. */
export interface DemoEvent {
  time: Date;
  run(context: Context): Promise<unknown>;
}
