import { z } from 'zod';
import { createLineSchema, pageQuerySchema } from './common.ts';

const MAX_SEARCH_LENGTH = 100;

export const searchSchema = createLineSchema(0, MAX_SEARCH_LENGTH).optional();

export const searchQuerySchema = pageQuerySchema.extend({ search: searchSchema });
export type SearchQuery = z.infer<typeof searchQuerySchema>;

export function createPageSchema<Entry extends z.ZodType>(entrySchema: Entry) {
  return z.object({ entries: z.array(entrySchema), nextCursor: z.string().nullable() });
}

export interface Page<Entry> {
  entries: Entry[];
  nextCursor: string | null;
}
