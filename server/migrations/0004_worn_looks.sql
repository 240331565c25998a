ALTER TABLE "calendar_entries" ADD COLUMN "used_alone" uuid[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
-- A plan catches up with an outfit that changed before its day (catchUpPlans on the phone).
UPDATE "calendar_entries" AS "plan" SET "item_ids" = "outfit"."item_ids"
FROM "outfits" AS "outfit"
WHERE "outfit"."owner_id" = "plan"."owner_id" AND "outfit"."id" = "plan"."outfit_id"
	AND "plan"."state" = 'planned'
	AND "plan"."updated_at" < "outfit"."updated_at"
	AND "plan"."date" >= ("outfit"."updated_at" AT TIME ZONE 'UTC')::date;
