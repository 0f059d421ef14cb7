ALTER TABLE "conversations" ADD COLUMN "member_unread" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "conversations" ADD COLUMN "therapist_unread" integer DEFAULT 0 NOT NULL;