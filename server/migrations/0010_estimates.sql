ALTER TABLE "items" ADD COLUMN "tier" text;--> statement-breakpoint
ALTER TABLE "items" ADD COLUMN "new_around" date;