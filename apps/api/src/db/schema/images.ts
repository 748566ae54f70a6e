import { pgTable, uuid } from 'drizzle-orm/pg-core';
import { bytea } from '../columns.ts';

/** Avatars and league logos. A row never changes, so its URL can be cached forever. */
export const images = pgTable('images', {
  id: uuid().primaryKey().defaultRandom(),
  content: bytea().notNull(),
});
