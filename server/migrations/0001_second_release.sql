ALTER TABLE "items" ADD COLUMN "kind_id" text;--> statement-breakpoint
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
DROP TABLE "sync_epoch";--> statement-breakpoint
ALTER TABLE "items" ADD COLUMN "touch_ups" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "items" ADD COLUMN "set_by_owner" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "calendar_entries" ADD COLUMN "used_alone" uuid[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
-- A plan catches up with an outfit that changed before its day (catchUpPlans on the phone).
UPDATE "calendar_entries" AS "plan" SET "item_ids" = "outfit"."item_ids"
FROM "outfits" AS "outfit"
WHERE "outfit"."owner_id" = "plan"."owner_id" AND "outfit"."id" = "plan"."outfit_id"
	AND "plan"."state" = 'planned'
	AND "plan"."updated_at" < "outfit"."updated_at"
	AND "plan"."date" >= ("outfit"."updated_at" AT TIME ZONE 'UTC')::date;--> statement-breakpoint
-- Completed lists and answers take their own copy of what they read from live records.
UPDATE "lists" SET "entries" = (
	SELECT jsonb_agg(
		CASE WHEN entry->>'frozen' IS NULL THEN entry ELSE jsonb_set(entry, '{frozen}', (entry->'frozen') || jsonb_build_object(
			'categoryKind', (
				SELECT min("kind") FROM "categories"
				WHERE "categories"."owner_id" = "lists"."owner_id" AND "categories"."name" = entry#>>'{frozen,category}'
			),
			'photoKeys', CASE WHEN "lists"."type" = 'moving' THEN '{}' ELSE coalesce("items"."photo_keys"[1:1], '{}') END,
			'replacementIsEstimate', entry#>>'{frozen,replacementCostMinor}' IS NULL OR "items"."replacement_confidence" IS NOT NULL
		)) END ORDER BY place)
	FROM jsonb_array_elements("lists"."entries") WITH ORDINALITY AS listed(entry, place)
	LEFT JOIN "items" ON "items"."owner_id" = "lists"."owner_id" AND "items"."id" = (entry->>'itemId')::uuid
) WHERE "completed_at" IS NOT NULL AND "entries" <> '[]';--> statement-breakpoint
UPDATE "chat_messages" SET "item_notes" = (
	SELECT jsonb_agg(note || jsonb_strip_nulls(jsonb_build_object('currency', "items"."currency")) ORDER BY place)
	FROM jsonb_array_elements("chat_messages"."item_notes") WITH ORDINALITY AS noted(note, place)
	LEFT JOIN "items" ON "items"."owner_id" = "chat_messages"."owner_id" AND "items"."id" = (note->>'itemId')::uuid
) WHERE "item_notes" <> '[]';--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "figure" jsonb;--> statement-breakpoint
ALTER TABLE "items" ADD COLUMN "place" text;--> statement-breakpoint
ALTER TABLE "items" ADD COLUMN "quantity" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "items" ADD COLUMN "lent_to" text;--> statement-breakpoint
ALTER TABLE "items" ADD COLUMN "lent_until" date;--> statement-breakpoint
ALTER TABLE "items" ADD COLUMN "papers" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "lists" ADD COLUMN "policy" jsonb;--> statement-breakpoint
ALTER TABLE "items" ADD COLUMN "lot_id" uuid;--> statement-breakpoint
ALTER TABLE "media" ADD COLUMN "is_pdf" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "lists" ADD COLUMN "forecast" jsonb;--> statement-breakpoint
ALTER TABLE "lists" ADD COLUMN "looks" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "items" ADD COLUMN "tier" text;--> statement-breakpoint
ALTER TABLE "items" ADD COLUMN "new_around" date;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "row_counts" jsonb DEFAULT '{}'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "media" ADD COLUMN "byte_count" integer;--> statement-breakpoint
ALTER TABLE "users" DROP COLUMN "item_count";--> statement-breakpoint
ALTER TABLE "chat_messages" ADD COLUMN "more_refs" uuid[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "chat_messages" ADD COLUMN "looks" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "chat_messages" ADD COLUMN "suggestions" text[] DEFAULT '{}' NOT NULL;
