import { isDeepStrictEqual } from 'node:util';
import { eq } from 'drizzle-orm';
import { type Database, readSnapshot } from '../../db/client.ts';
import { type RaceRow, type StageRow, stages } from '../../db/schema/races.ts';
import type { Context } from '../../dependencies.ts';
import { parseStageListText, type StageLine } from '../../import/stageListText.ts';
import { checkLines, mergeErrors, type ParsedRows, requireValidRows } from '../../import/validation.ts';
import { getStageStatus } from '../../rules/schedule.ts';
import { convertLocalTime } from '../../rules/timeZones.ts';
import type { ImportAction, StageListInput, StageListPreview } from '../../schemas/imports.ts';
import type { StageInput } from '../../schemas/operator.ts';
import { getRaceRow } from '../races.ts';
import { acquireRaceLock } from './locks.ts';
import { applyStageChanges, hasOpenJerseyPicks, insertStage } from './stages.ts';

interface PlannedStage {
  lineNumber: number;
  action: ImportAction;
  fields: Required<StageInput>;
  storedStage?: StageRow;
}

/** A stored stage keeps what the line omits: its towns and, while its date is unchanged, its deadline. */
function mergeStage(
  { details, time }: StageLine,
  stage: StageRow | undefined,
  input: StageListInput,
  now: Date,
): Required<StageInput> {
  const deadline = convertLocalTime(details.date, time ?? input.deadlineTime, input.timeZone);
  if (!stage) return { ...details, deadline };
  const resetsDeadline =
    (time !== null || input.shouldResetDeadlines) && getStageStatus(stage, now) === 'open';
  return {
    ...details,
    startTown: details.startTown ?? stage.startTown,
    finishTown: details.finishTown ?? stage.finishTown,
    deadline: resetsDeadline || details.date !== stage.date ? deadline : stage.deadline,
  };
}

async function planStageList(
  tx: Database,
  now: Date,
  race: RaceRow,
  input: StageListInput,
): Promise<ParsedRows<PlannedStage>> {
  const parsed = parseStageListText(input.csv, race.year);
  const storedStages = await tx.select().from(stages).where(eq(stages.raceId, race.id));
  const needsFutureDeadlines = await hasOpenJerseyPicks(tx, now, race.id);

  const { rows, validationErrors } = checkLines<StageLine, PlannedStage>(parsed.rows, (line) => {
    const { lineNumber } = line;
    const storedStage = storedStages.find(({ number }) => number === line.details.number);
    const fields = mergeStage(line, storedStage, input, now);
    const isPast = fields.deadline <= now;
    if (!storedStage)
      return isPast && needsFutureDeadlines ? 'deadline_in_past' : { lineNumber, action: 'create', fields };

    const movesDeadline = fields.deadline.getTime() !== storedStage.deadline.getTime();
    if (movesDeadline && getStageStatus(storedStage, now) !== 'open') return 'stage_not_open';
    if (movesDeadline && isPast) return 'deadline_in_past';
    const isUnchanged = isDeepStrictEqual({ ...storedStage, ...fields }, storedStage);
    return { lineNumber, action: isUnchanged ? 'none' : 'update', fields, storedStage };
  });
  return { ...parsed, rows, validationErrors: mergeErrors(parsed.validationErrors, validationErrors) };
}

export async function previewStageList(
  { db, now }: Context,
  raceId: string,
  input: StageListInput,
): Promise<StageListPreview> {
  const plan = await readSnapshot(db, async (tx) =>
    planStageList(tx, now, await getRaceRow(tx, raceId), input),
  );
  return {
    ...plan,
    rows: plan.rows.map(({ lineNumber, action, fields }) => ({ lineNumber, action, ...fields })),
  };
}

/** Adds or updates the pasted stages, by number. Stages that the text omits stay. */
export async function importStageList(
  { db, now }: Context,
  operatorId: string,
  raceId: string,
  input: StageListInput,
): Promise<void> {
  await db.transaction(async (tx) => {
    const race = await acquireRaceLock(tx, raceId);
    const { rows, validationErrors } = await planStageList(tx, now, race, input);
    requireValidRows(validationErrors);
    for (const { action, fields, storedStage } of rows) {
      if (!storedStage) await insertStage(tx, now, race, fields);
      else if (action === 'update') await applyStageChanges(tx, now, operatorId, storedStage, fields);
    }
  });
}
