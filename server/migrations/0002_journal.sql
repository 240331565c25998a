CREATE TABLE "erased_sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"erased_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "media" ADD COLUMN "stand_in_side" integer;--> statement-breakpoint
ALTER TABLE "applied_edits" ADD COLUMN "made_at" bigint;--> statement-breakpoint
ALTER TABLE "applied_edits" ADD COLUMN "revision" bigint;--> statement-breakpoint
ALTER TABLE "applied_edits" ADD COLUMN "mark" uuid;--> statement-breakpoint
ALTER TABLE "applied_edits" ADD COLUMN "edit" text;--> statement-breakpoint
ALTER TABLE "ledger" ADD COLUMN "merged_into" uuid;--> statement-breakpoint
CREATE INDEX "media_lacking_index" ON "media" USING btree ("owner_id") WHERE stand_in_side is not null;--> statement-breakpoint
CREATE INDEX "applied_edits_owner_id_revision_index" ON "applied_edits" USING btree ("owner_id","revision");--> statement-breakpoint
-- The cursors that phones hold begin with the epoch, which so becomes each owner's first mark.
INSERT INTO "applied_edits" ("owner_id", "id", "revision", "mark")
SELECT "id", gen_random_uuid(), "revision", coalesce((SELECT "id" FROM "sync_epoch"), gen_random_uuid()) FROM "users";--> statement-breakpoint
DROP TABLE "sync_epoch";
