import type { JerseyKey, RaceDetail, Selection, Stage } from '@/api/schema.generated';
import { isEligible, isStageOpen } from './stages';

export type JerseyChoices = Partial<Record<JerseyKey, Selection>>;

/** A change that can wait on the device for a connection. */
export type Save =
  | { kind: 'pick'; raceId: string; stageId: string; selection: Selection; editedAt: string }
  | { kind: 'jerseys'; raceId: string; choices: JerseyChoices };

export function getSaveKey(save: Save): string {
  return save.kind === 'pick' ? save.stageId : save.raceId;
}

/** True when the server's `race` already holds `save`, as after a request whose response was lost. */
export function isSaveStored(save: Save, race: RaceDetail): boolean {
  if (save.kind === 'jerseys')
    return race.jerseyPicks.every(({ jersey, rider }) => rider?.id === save.choices[jersey]?.id);
  return race.stages.some(({ id, pick }) => id === save.stageId && pick?.selection.id === save.selection.id);
}

export type PickState =
  | { status: 'none'; selection?: undefined }
  | { status: 'saved' | 'queued' | 'ineligible'; selection: Selection };

export function getPickState(stage: Stage, saves: Save[]): PickState {
  const save = saves.find((queued) => getSaveKey(queued) === stage.id);
  if (save?.kind === 'pick') return { status: 'queued', selection: save.selection };
  if (!stage.pick) return { status: 'none' };
  const { selection } = stage.pick;
  return { status: isEligible(selection, stage.number) ? 'saved' : 'ineligible', selection };
}

export function getJerseyState(
  race: RaceDetail,
  saves: Save[],
): { choices: JerseyChoices; isQueued: boolean } {
  const save = saves.find((queued) => getSaveKey(queued) === race.id);
  if (save?.kind === 'jerseys') return { choices: save.choices, isQueued: true };
  return {
    choices: Object.fromEntries(
      race.jerseyPicks.flatMap(({ jersey, rider }) => (rider ? [[jersey, rider]] : [])),
    ),
    isQueued: false,
  };
}

/** Returns the first open stage without a pick after `current`, or else the first one before it. */
export function findNextUnpickedStage(
  stages: Stage[],
  current: Stage,
  saves: Save[],
  time: number,
): Stage | undefined {
  const candidates = stages.filter(
    (stage) =>
      stage.id !== current.id && isStageOpen(stage, time) && getPickState(stage, saves).status === 'none',
  );
  return candidates.find(({ number }) => number > current.number) ?? candidates[0];
}
