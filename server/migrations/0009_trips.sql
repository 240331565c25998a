ALTER TABLE "lists" ADD COLUMN "forecast" jsonb;--> statement-breakpoint
ALTER TABLE "lists" ADD COLUMN "looks" jsonb DEFAULT '[]'::jsonb NOT NULL;