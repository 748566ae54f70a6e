import { z } from 'zod';
import { MAX_ROW_COUNT } from '../rules/constants.ts';
import { isTimeZone } from '../rules/timeZones.ts';
import { idSchema } from './common.ts';
import { operatorRiderSchema } from './operatorRiders.ts';
import { stageSchema } from './races.ts';
import { selectionSchema, teamSchema } from './startLists.ts';

export const lineNumberSchema = z.int().min(1);

const validationCodeSchema = z
  .enum([
    'no_rows',
    'columns_not_found',
    'extra_cells',
    'invalid_position',
    'unknown_rider',
    'ambiguous_rider',
    'duplicate_rider',
    'unknown_bib',
    'bib_name_mismatch',
    'rider_abandoned',
    'unknown_team',
    'ambiguous_team',
    'duplicate_team',
    'invalid_bib',
    'duplicate_bib',
    'invalid_name',
    'invalid_team',
    'invalid_team_code',
    'team_code_conflict',
    'invalid_nationality',
    'team_change_after_result',
    'invalid_stage_number',
    'duplicate_stage_number',
    'invalid_date',
    'date_out_of_sequence',
    'invalid_stage_type',
    'invalid_distance',
    'invalid_time',
    'invalid_town',
    'stage_not_open',
    'deadline_in_past',
  ])
  .meta({ id: 'ValidationCode', description: '`no_rows` and `columns_not_found` concern the whole text' });
export type ValidationCode = z.infer<typeof validationCodeSchema>;

export const sourceLineSchema = z
  .object({ lineNumber: z.int(), text: z.string() })
  .meta({ id: 'SourceLine' });
export type SourceLine = z.infer<typeof sourceLineSchema>;

export const validationErrorSchema = sourceLineSchema
  .extend({ code: validationCodeSchema })
  .meta({ id: 'ValidationError' });
export type ValidationError = z.infer<typeof validationErrorSchema>;

const importActionSchema = z.enum(['create', 'update', 'none']).meta({ id: 'ImportAction' });
export type ImportAction = z.infer<typeof importActionSchema>;

export const stageListInputSchema = z.object({
  csv: z.string(),
  timeZone: z.string().refine(isTimeZone, 'Expected an IANA time zone, such as Europe/Paris'),
  deadlineTime: z.iso
    .time({ precision: -1 })
    .meta({ description: 'HH:MM in timeZone, for rows without a time' }),
  shouldResetDeadlines: z
    .boolean()
    .optional()
    .meta({ description: 'Also sets the deadline of open stages whose date is unchanged' }),
});
export type StageListInput = z.infer<typeof stageListInputSchema>;

const stageListRowSchema = stageSchema
  .pick({
    number: true,
    date: true,
    type: true,
    distanceKm: true,
    startTown: true,
    finishTown: true,
    deadline: true,
  })
  .extend({ lineNumber: z.int(), action: importActionSchema })
  .meta({ id: 'StageListRow' });
export type StageListRow = z.infer<typeof stageListRowSchema>;

export const stageListPreviewSchema = z
  .object({
    rows: z.array(stageListRowSchema),
    validationErrors: z.array(validationErrorSchema),
    ignoredLines: z.array(sourceLineSchema),
  })
  .meta({ id: 'StageListPreview' });
export type StageListPreview = z.infer<typeof stageListPreviewSchema>;

const nameOrderSchema = z.enum(['given_name_first', 'surname_first']).meta({ id: 'NameOrder' });
export type NameOrder = z.infer<typeof nameOrderSchema>;

export const startListInputSchema = z.object({
  csv: z.string(),
  nameOrder: nameOrderSchema.optional(),
  riderChoices: z
    .array(z.object({ lineNumber: lineNumberSchema, riderId: idSchema.nullable() }))
    .max(MAX_ROW_COUNT)
    .optional()
    .meta({ description: 'States who a line is: a known rider or, with null, a new one' }),
});
export type StartListOptions = Omit<z.infer<typeof startListInputSchema>, 'csv'>;

const startListRowSchema = sourceLineSchema
  .extend({
    action: importActionSchema,
    bib: z.int(),
    riderId: z.string().nullable().meta({ description: 'Null for a new rider' }),
    name: z.string(),
    surname: z.string(),
    pastedName: z.string().nullable().meta({ description: 'Set when the known rider has another name' }),
    nationality: z.string().nullable(),
    team: teamSchema.omit({ id: true }).extend({ isNew: z.boolean() }),
    candidates: z.array(operatorRiderSchema).meta({ description: 'Known riders who may be this new rider' }),
  })
  .meta({ id: 'StartListRow' });
export type StartListRow = z.infer<typeof startListRowSchema>;

export const startListPreviewSchema = z
  .object({
    rows: z.array(startListRowSchema),
    validationErrors: z.array(validationErrorSchema),
    ignoredLines: z.array(sourceLineSchema),
    removedRiders: z.array(selectionSchema).meta({ description: 'Entered riders whom the text omits' }),
    nameOrder: nameOrderSchema,
  })
  .meta({ id: 'StartListPreview' });
export type StartListPreview = z.infer<typeof startListPreviewSchema>;
