-- The stage and the race that players are on are usually newer than a table's statistics. The planner then
-- expects one row for them, and scans every player's rows to find one player's. Without statistics on these
-- columns it expects a fixed share of the table, and looks players up by key.
-- SET DATA TYPE changes no data; it discards the statistics that were already collected.
ALTER TABLE "picks"
	ALTER COLUMN "stage_id" SET DATA TYPE uuid, ALTER COLUMN "stage_id" SET STATISTICS 0;--> statement-breakpoint
ALTER TABLE "jokers"
	ALTER COLUMN "stage_id" SET DATA TYPE uuid, ALTER COLUMN "stage_id" SET STATISTICS 0;--> statement-breakpoint
ALTER TABLE "jersey_picks"
	ALTER COLUMN "race_id" SET DATA TYPE uuid, ALTER COLUMN "race_id" SET STATISTICS 0;--> statement-breakpoint
ALTER TABLE "tokens"
	ALTER COLUMN "stage_id" SET DATA TYPE uuid, ALTER COLUMN "stage_id" SET STATISTICS 0,
	ALTER COLUMN "race_id" SET DATA TYPE uuid, ALTER COLUMN "race_id" SET STATISTICS 0;--> statement-breakpoint
-- Scoring reads vacuumed picks from the index alone, which is about twice as fast. By default a vacuum waits for the
-- table to grow by a fifth, which after one season is a whole Grand Tour.
ALTER TABLE "picks" SET (autovacuum_vacuum_insert_scale_factor = 0.01);
