ALTER TABLE "users" ADD COLUMN "recovery_code_number" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "fresh_starts" integer DEFAULT 0 NOT NULL;