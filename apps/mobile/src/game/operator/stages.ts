import type { OperatorStage, StageType } from '@/api/schema.generated';
import { DAY_MS, formatLocalDate, formatLocalTime, parseLocalDate } from '../localTime';
import { isStageOpen } from '../stages';

export type StageState = 'open' | 'awaitingResult' | 'scoring' | 'provisional' | 'scored' | 'cancelled';

export function getStageState(stage: OperatorStage, time: number): StageState {
  if (stage.status === 'cancelled') return 'cancelled';
  if (isStageOpen(stage, time)) return 'open';
  if (!stage.hasResult) return 'awaitingResult';
  if (stage.status !== 'scored') return 'scoring';
  return stage.isProvisional ? 'provisional' : 'scored';
}

/** Returns the number of the stage being raced or next to start, or of the last one after the finish. */
export function findCurrentStageNumber(stages: OperatorStage[]): number {
  const currentStage = stages.find(({ hasResult, status }) => !hasResult && status !== 'cancelled');
  return (currentStage ?? stages.at(-1))?.number ?? 1;
}

export interface StageValues {
  number: string;
  type: StageType;
  date: string;
  distance: string;
  startTown: string;
  finishTown: string;
  deadline: string;
}

export function getStageValues(stage: OperatorStage): StageValues {
  return {
    number: String(stage.number),
    type: stage.type,
    date: stage.date,
    distance: String(stage.distanceKm),
    startTown: stage.startTown ?? '',
    finishTown: stage.finishTown ?? '',
    deadline: stage.deadline,
  };
}

/** Keeps the time of day in the phone's time zone, across a clock change too. */
function addDays(date: Date, dayCount: number): Date {
  const result = new Date(date);
  result.setDate(date.getDate() + dayCount);
  return result;
}

/** Proposes the day after `previousStage` with the same closing time or, without one, tomorrow at noon. */
export function proposeStageValues(previousStage: OperatorStage | undefined, time: number): StageValues {
  const date = formatLocalDate(
    addDays(previousStage ? parseLocalDate(previousStage.date) : new Date(time), 1),
  );
  const closingTime = previousStage && formatLocalTime(new Date(previousStage.deadline));
  return {
    number: String((previousStage?.number ?? 0) + 1),
    type: 'flat',
    date,
    distance: '',
    startTown: '',
    finishTown: '',
    deadline: parseLocalDate(date, closingTime).toISOString(),
  };
}

/** Returns `deadline` moved by as many days as there are from `date` to `newDate`. */
export function shiftDeadline(
  { date, deadline }: Pick<StageValues, 'date' | 'deadline'>,
  newDate: string,
): string {
  return addDays(new Date(deadline), (Date.parse(newDate) - Date.parse(date)) / DAY_MS).toISOString();
}
