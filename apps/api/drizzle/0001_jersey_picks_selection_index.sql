DROP INDEX "jersey_picks_race_id_rider_id_jersey_index";--> statement-breakpoint
CREATE INDEX "jersey_picks_selection_index" ON "jersey_picks" USING btree ("race_id","rider_id","jersey","player_key");