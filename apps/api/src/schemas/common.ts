import { z } from 'zod';
import { ERROR_STATUSES } from '../errors/requestError.ts';
import * as ruleConstants from '../rules/constants.ts';

const DEFAULT_PAGE_SIZE = 50;
const MAX_PAGE_SIZE = 100;

/** PostgreSQL returns UUIDs in lower case, and services compare them as strings. */
export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const createdSchema = z.object({ id: z.string() });

const { MIN_YEAR, MAX_YEAR } = ruleConstants;
const YEAR_RANGE_MESSAGE = `The year must be from ${MIN_YEAR} to ${MAX_YEAR}`;
export const yearSchema = z.coerce.number().int().min(MIN_YEAR).max(MAX_YEAR);

function hasValidYear(isoText: string): boolean {
  return yearSchema.safeParse(isoText.slice(0, 4)).success;
}

export const dateInputSchema = z.iso.date().refine(hasValidYear, YEAR_RANGE_MESSAGE);

/** A timestamp in a request. Responses use `z.date()`, which JSON serializes in the same format. */
export const timestampInputSchema = z.iso
  .datetime({ offset: true })
  .refine(hasValidYear, YEAR_RANGE_MESSAGE)
  .transform((text) => new Date(text));

/** One trimmed line of user text. PostgreSQL cannot store NUL characters or unpaired surrogates. */
export function createLineSchema(minLength: number, maxLength: number) {
  return z
    .string()
    .trim()
    .normalize('NFC')
    .min(minLength)
    .max(maxLength)
    .refine((text) => !/[\p{Control}\p{Surrogate}]/u.test(text), 'Control characters are not allowed');
}

const limitSchema = z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE);

/** Paging for a list ordered by an integer. The cursor is that integer for the last item of the previous page. */
export const pageQuerySchema = z.object({
  limit: limitSchema,
  cursor: z
    .string()
    .regex(/^\d{1,9}$/)
    .transform(Number)
    .optional(),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

const errorCodeSchema = z.enum(Object.keys(ERROR_STATUSES)).meta({ id: 'ErrorCode' });

export const errorResponseSchema = z
  .object({
    error: z.object({
      code: errorCodeSchema,
      message: z.string(),
      details: z.record(z.string(), z.unknown()).optional(),
    }),
  })
  .meta({ id: 'ErrorResponse' });

/** The rule constants as literal types, against which the compiler checks the app's copy. */
export const ruleConstantsSchema = z.object(
  Object.fromEntries(Object.entries(ruleConstants).map(([name, value]) => [name, z.literal(value)])),
);
