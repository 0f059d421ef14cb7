DROP INDEX "users_staff";--> statement-breakpoint
CREATE INDEX "users_staff" ON "users" USING btree ("role","id") WHERE "users"."company_id" is null;