CREATE EXTENSION IF NOT EXISTS btree_gist;
--> statement-breakpoint
-- The backstop behind the row locks. Times are taken in UTC because only that sum is immutable.
ALTER TABLE "appointments" ADD CONSTRAINT "appointments_no_overlap" EXCLUDE USING gist (
  "psychologist_id" WITH =,
  tsrange("start" AT TIME ZONE 'UTC', ("start" AT TIME ZONE 'UTC') + make_interval(mins => "duration_min")) WITH &&
) WHERE ("status" <> 'cancelled' OR "slot_closed");
