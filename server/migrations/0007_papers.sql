ALTER TABLE "items" ADD COLUMN "place" text;--> statement-breakpoint
ALTER TABLE "items" ADD COLUMN "quantity" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "items" ADD COLUMN "lent_to" text;--> statement-breakpoint
ALTER TABLE "items" ADD COLUMN "lent_until" date;--> statement-breakpoint
ALTER TABLE "items" ADD COLUMN "papers" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "lists" ADD COLUMN "policy" jsonb;