CREATE INDEX "class_suggestions_session_id_index" ON "class_suggestions" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "favourites_session_id_index" ON "favourites" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "feedback_session_id_index" ON "feedback" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "completions_session_id_index" ON "completions" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "playback_positions_session_id_index" ON "playback_positions" USING btree ("session_id");