DROP INDEX "users_live_by_company";--> statement-breakpoint
CREATE INDEX "invitations_open_to_staff" ON "invitations" USING btree ("email") WHERE "invitations"."company_id" is null and "invitations"."status" = 'pending';--> statement-breakpoint
CREATE INDEX "users_by_company" ON "users" USING btree ("company_id","role","deleted_at");--> statement-breakpoint
CREATE INDEX "users_staff_by_email" ON "users" USING btree ("email") WHERE "users"."company_id" is null;