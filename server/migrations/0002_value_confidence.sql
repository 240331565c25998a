ALTER TABLE "value_points" ADD COLUMN "confidence" text;--> statement-breakpoint
-- The current estimate takes its item's confidence (keepConfidences on the phone).
UPDATE "value_points" AS "point" SET "confidence" = "item"."est_confidence"
FROM "items" AS "item"
WHERE "item"."owner_id" = "point"."owner_id" AND "item"."id" = "point"."item_id"
	AND "point"."source" = 'ai' AND "point"."value_minor" = "item"."est_value_minor";
