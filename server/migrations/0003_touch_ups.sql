ALTER TABLE "items" ADD COLUMN "touch_ups" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "items" ADD COLUMN "set_by_owner" text[] DEFAULT '{}' NOT NULL;