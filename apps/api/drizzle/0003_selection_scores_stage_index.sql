DROP INDEX "selection_scores_selection_id_index";--> statement-breakpoint
CREATE INDEX "selection_scores_selection_id_stage_id_index" ON "selection_scores" USING btree ("selection_id","stage_id");