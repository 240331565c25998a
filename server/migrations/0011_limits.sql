ALTER TABLE "users" ADD COLUMN "row_counts" jsonb DEFAULT '{}'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "media" ADD COLUMN "byte_count" integer;--> statement-breakpoint
ALTER TABLE "users" DROP COLUMN "item_count";