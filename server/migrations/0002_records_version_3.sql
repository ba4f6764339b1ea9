-- Records become those of sync payload 3. Each phone does the same to its copies, so none is sent again.

-- A mission that was never started is no record.
WITH "dropped" AS (
	DELETE FROM "records"
	WHERE "key" LIKE 'mission/%' AND "record" #>> '{body,status}' IN ('pending', 'missed')
		AND "record" #> '{body,reopened}' IS NULL
	RETURNING "user_id"
)
UPDATE "users" SET "record_count" = "record_count" - "lost"."count"
FROM (SELECT "user_id", count(*) FROM "dropped" GROUP BY "user_id") AS "lost"
WHERE "id" = "lost"."user_id";
--> statement-breakpoint
-- A timestamp has at most nine decimals. Longer ones are cut to milliseconds.
UPDATE "records"
SET "record" = regexp_replace("record"::text, '((?:At|deadline)": "[^"]{23})\d{7,}Z', '\1Z', 'g')::jsonb
WHERE "record"::text ~ '\.\d{10}';
--> statement-breakpoint
-- A session no longer names a challenge. Those that did are the ones that count toward it.
UPDATE "records"
SET "record" = jsonb_set(
	"record" #- '{body,challengeId}', '{body,asPro}', to_jsonb("record" #>> '{body,challengeId}' IS NOT NULL))
WHERE "key" LIKE 'session/%';
--> statement-breakpoint
UPDATE "records" SET "record" = jsonb_set("record", '{body,joinedOn}', "record" #> '{body,weekStart}')
WHERE "key" LIKE 'challenge/%';
--> statement-breakpoint
UPDATE "records"
SET "record" = jsonb_set("record", '{body,parts}', jsonb_build_array(
	jsonb_build_object('source', split_part("key", ':', 3), 'xp', "record" #> '{body,amount}')))
WHERE "key" LIKE 'ledger/challenge:____-__-__:%';
--> statement-breakpoint
-- A challenge and its payment are keyed by its size, in place of its exercise.
UPDATE "records"
SET "key" = "sized"."new_key",
	"record" = jsonb_set("record", '{body,id}', to_jsonb(split_part("sized"."new_key", '/', 2)))
FROM (
	SELECT "user_id", min("key" COLLATE "C") AS "old_key", regexp_replace("key", '[^:]*$', "size") AS "new_key"
	FROM "records" JOIN (VALUES ('20', 'small'), ('30', 'medium'), ('50', 'large')) AS "sizes" ("xp", "size")
		ON "xp" = coalesce("record" #>> '{body,rewardXp}', "record" #>> '{body,amount}')
	WHERE "key" LIKE 'challenge/____-__-__:%' OR "key" LIKE 'ledger/challenge:____-__-__:%'
	GROUP BY "user_id", "new_key"
) AS "sized"
WHERE "records"."user_id" = "sized"."user_id" AND "key" = "sized"."old_key"
	AND NOT EXISTS (SELECT FROM "records" AS "taken" WHERE ("taken"."user_id", "taken"."key") = ("sized"."user_id", "new_key"));
