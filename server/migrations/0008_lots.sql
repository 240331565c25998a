ALTER TABLE "items" ADD COLUMN "lot_id" uuid;--> statement-breakpoint
ALTER TABLE "media" ADD COLUMN "is_pdf" boolean DEFAULT false NOT NULL;