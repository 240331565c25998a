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
) WHERE "item_notes" <> '[]';
