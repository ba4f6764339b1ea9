CREATE SCHEMA drizzle;
CREATE TABLE drizzle.__drizzle_migrations (
    id integer NOT NULL,
    hash text NOT NULL,
    created_at bigint
);
CREATE SEQUENCE drizzle.__drizzle_migrations_id_seq
    AS integer
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE drizzle.__drizzle_migrations_id_seq OWNED BY drizzle.__drizzle_migrations.id;
CREATE TABLE public.challenges (
    digest text NOT NULL,
    user_id uuid,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.codes (
    address_digest text NOT NULL,
    code_digest text NOT NULL,
    tries integer NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.deleted_accounts (
    id_digest text NOT NULL
);
CREATE TABLE public.generated (
    name text NOT NULL,
    value text NOT NULL
);
CREATE TABLE public.passkeys (
    id text NOT NULL,
    user_id uuid NOT NULL,
    public_key text NOT NULL,
    counter bigint NOT NULL
);
CREATE TABLE public.rate_limits (
    subject_digest text NOT NULL,
    rule text NOT NULL,
    count integer NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.receipts (
    user_id uuid NOT NULL,
    id uuid NOT NULL
);
CREATE TABLE public.records (
    user_id uuid NOT NULL,
    key text NOT NULL,
    sequence bigint NOT NULL,
    record jsonb NOT NULL
);
CREATE TABLE public.sessions (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    user_id uuid NOT NULL,
    generation integer DEFAULT 0 NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.users (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    email text NOT NULL,
    sequence bigint DEFAULT 0 NOT NULL,
    record_count integer DEFAULT 0 NOT NULL,
    receipt uuid
);
ALTER TABLE ONLY drizzle.__drizzle_migrations ALTER COLUMN id SET DEFAULT nextval('drizzle.__drizzle_migrations_id_seq'::regclass);
INSERT INTO drizzle.__drizzle_migrations VALUES (1, 'b226898199a66e55690e70e6cb7b9bb541def23f6f3cde7c6c7bb2b92d9398b4', 1799218967209);
INSERT INTO drizzle.__drizzle_migrations VALUES (2, '8721c3ac307f9dad5a12cb8695192e38002f659d0357a6ff4f8f1b4f1c380c2f', 1799236324165);
INSERT INTO drizzle.__drizzle_migrations VALUES (3, 'a35092f04f8cdab2a7d55155e42f58a6811fd0c5a25ef46971d33bb4f1b36c54', 1799281732868);
INSERT INTO public.challenges VALUES ('INEeTAsrxr7qUu5RNMu7_6UAw9eXkScTksyFWtbYlKA', NULL, '2027-01-06 22:05:00+00');
INSERT INTO public.deleted_accounts VALUES ('O84GX1gso6d03HHrIzXWQ0_TGw_jZUx1EIqQ1Vp-QbM');
INSERT INTO public.generated VALUES ('secret', 'wmkjuhSB-Qkiov5HG6YIJBQgu9LPnT5yCbKXgBE3mm0');
INSERT INTO public.passkeys VALUES ('rfaePdtUOIgmxD8OWxQkJA', '8eaa162e-ad4c-4b36-b8e1-2b83ff5dcb0b', 'pQECAyYgASFYIB4A3u1I5vNWDY-FySvDPVw7S6WBsT7p-VCAU7ob-l6_Ilgg3OSSvmVlfq3rnTX6daNbbZPK1srubMmqH-iHCPMPnlU', 0);
INSERT INTO public.rate_limits VALUES ('1RM7a4LTZsFSf9eifAyuwbslxAPUfXKp85ge9Ch6IAQ', 'codesToAddress', 1, '2027-01-06 22:15:00+00');
INSERT INTO public.rate_limits VALUES ('1RM7a4LTZsFSf9eifAyuwbslxAPUfXKp85ge9Ch6IAQ', 'dailyCodesToAddress', 1, '2027-01-07 22:00:00+00');
INSERT INTO public.rate_limits VALUES ('1RM7a4LTZsFSf9eifAyuwbslxAPUfXKp85ge9Ch6IAQ', 'guessesAtAddress', 1, '2027-01-06 22:15:00+00');
INSERT INTO public.rate_limits VALUES ('q7fb-0K0VjE3dgpW6IIPrbyIhfB8yJMKBTJeaYAma6Y', 'passkeyChallenges', 2, '2027-01-06 23:00:00+00');
INSERT INTO public.rate_limits VALUES ('q7fb-0K0VjE3dgpW6IIPrbyIhfB8yJMKBTJeaYAma6Y', 'codesFromNetwork', 2, '2027-01-06 23:00:00+00');
INSERT INTO public.rate_limits VALUES ('q7fb-0K0VjE3dgpW6IIPrbyIhfB8yJMKBTJeaYAma6Y', 'guessesFromNetwork', 2, '2027-01-06 23:00:00+00');
INSERT INTO public.receipts VALUES ('8eaa162e-ad4c-4b36-b8e1-2b83ff5dcb0b', '3bfed0c6-c8ba-4af8-b186-2076334e5214');
INSERT INTO public.receipts VALUES ('8eaa162e-ad4c-4b36-b8e1-2b83ff5dcb0b', 'a8a65d3f-c782-490a-86e8-5c5ccf12c3b3');
INSERT INTO public.receipts VALUES ('8eaa162e-ad4c-4b36-b8e1-2b83ff5dcb0b', '63931600-22ae-4847-b8b4-027e4d85cdd4');
INSERT INTO public.receipts VALUES ('8eaa162e-ad4c-4b36-b8e1-2b83ff5dcb0b', 'b683e210-562b-4d5c-9e2d-09e2a6038720');
INSERT INTO public.receipts VALUES ('8eaa162e-ad4c-4b36-b8e1-2b83ff5dcb0b', 'd495b26b-cbc0-47ba-849a-69c23dc9d051');
INSERT INTO public.receipts VALUES ('8eaa162e-ad4c-4b36-b8e1-2b83ff5dcb0b', 'ae714874-cc7f-4ffc-a51b-3eec4b5ee6fc');
INSERT INTO public.receipts VALUES ('8eaa162e-ad4c-4b36-b8e1-2b83ff5dcb0b', '1269bfd0-e860-4619-b3b3-8b9898ce555a');
INSERT INTO public.receipts VALUES ('8eaa162e-ad4c-4b36-b8e1-2b83ff5dcb0b', '2ceaaa07-3fbe-4d49-8943-da6115ddcbe0');
INSERT INTO public.receipts VALUES ('8eaa162e-ad4c-4b36-b8e1-2b83ff5dcb0b', '56e257a6-6c80-4e7b-b729-d7003593cb04');
INSERT INTO public.receipts VALUES ('8eaa162e-ad4c-4b36-b8e1-2b83ff5dcb0b', 'c00579a3-8784-430d-9fdc-dc81b0013677');
INSERT INTO public.receipts VALUES ('8eaa162e-ad4c-4b36-b8e1-2b83ff5dcb0b', 'de207ea5-1eb8-482c-a00a-883dd7ce1d0d');
INSERT INTO public.receipts VALUES ('8eaa162e-ad4c-4b36-b8e1-2b83ff5dcb0b', '33222b4c-40d8-4677-8b31-353b881b5885');
INSERT INTO public.receipts VALUES ('8eaa162e-ad4c-4b36-b8e1-2b83ff5dcb0b', '7012b503-f582-46eb-996d-9d70e6b8702e');
INSERT INTO public.receipts VALUES ('8eaa162e-ad4c-4b36-b8e1-2b83ff5dcb0b', '410d42f5-e6d6-4f4a-bb2d-5f580b8c2eff');
INSERT INTO public.records VALUES ('8eaa162e-ad4c-4b36-b8e1-2b83ff5dcb0b', 'profile/2026-12-26', 1, '{"body": {"id": "id2", "goal": "general", "level": "beginner", "ageYears": 30, "deviceId": "id1", "editedAt": "2026-12-26T20:00:00.000Z", "timezone": "America/Los_Angeles", "createdAt": "2026-12-26T20:00:00.000Z", "appliesFrom": "2026-12-26", "reminderTime": null, "excludedExercises": ["crunch"]}, "kind": "profile"}');
INSERT INTO public.records VALUES ('8eaa162e-ad4c-4b36-b8e1-2b83ff5dcb0b', 'session/session1.1', 2, '{"body": {"id": "session1.1", "date": "2026-12-26", "asPro": true, "count": 20, "missionId": "2026-12-26.id1", "startedAt": "2026-12-26T19:58:20.000Z", "exerciseId": "squat", "durationSec": 100, "avgConfidence": 0.8}, "kind": "session"}');
INSERT INTO public.records VALUES ('8eaa162e-ad4c-4b36-b8e1-2b83ff5dcb0b', 'session/session2.1', 3, '{"body": {"id": "session2.1", "date": "2026-12-26", "asPro": true, "count": 32, "missionId": "2026-12-26.id1", "startedAt": "2026-12-26T19:58:20.000Z", "exerciseId": "jumping_jack", "durationSec": 100, "avgConfidence": 0.8}, "kind": "session"}');
INSERT INTO public.records VALUES ('8eaa162e-ad4c-4b36-b8e1-2b83ff5dcb0b', 'session/session3.1', 4, '{"body": {"id": "session3.1", "date": "2026-12-26", "asPro": true, "count": 10, "missionId": "2026-12-26.id1", "startedAt": "2026-12-26T19:58:20.000Z", "exerciseId": "pushup", "durationSec": 100, "avgConfidence": 0.8}, "kind": "session"}');
INSERT INTO public.records VALUES ('8eaa162e-ad4c-4b36-b8e1-2b83ff5dcb0b', 'ledger/mission:2026-12-26', 5, '{"body": {"id": "mission:2026-12-26", "date": "2026-12-26", "cause": "mission", "parts": [{"xp": 13, "source": "squat"}, {"xp": 13, "source": "jumping_jack"}, {"xp": 13, "source": "pushup"}, {"xp": 5, "source": "streak"}], "amount": 44}, "kind": "ledger"}');
INSERT INTO public.records VALUES ('8eaa162e-ad4c-4b36-b8e1-2b83ff5dcb0b', 'mission/2026-12-26', 6, '{"body": {"id": "2026-12-26.id1", "date": "2026-12-26", "status": "completed", "targets": [{"done": 20, "target": 20, "exerciseId": "squat"}, {"done": 32, "target": 32, "exerciseId": "jumping_jack"}, {"done": 10, "target": 10, "exerciseId": "pushup"}], "deadline": "2026-12-27T08:00:00.000Z", "revision": 3, "timeZone": "America/Los_Angeles", "workedAt": "2026-12-26T20:00:00.000Z", "xpEarned": 44, "activeSec": 300, "programId": "2026-12-21", "difficulty": 4, "completedAt": "2026-12-26T20:00:00.000Z"}, "kind": "mission"}');
INSERT INTO public.records VALUES ('8eaa162e-ad4c-4b36-b8e1-2b83ff5dcb0b', 'badge/missions-1', 7, '{"body": {"badgeId": "missions-1", "awardedAt": "2026-12-26T20:00:00.000Z", "awardedOn": "2026-12-26"}, "kind": "badge"}');
INSERT INTO public.records VALUES ('8eaa162e-ad4c-4b36-b8e1-2b83ff5dcb0b', 'session/session4.1', 8, '{"body": {"id": "session4.1", "date": "2026-12-27", "asPro": true, "count": 10, "missionId": "2026-12-27.id1", "startedAt": "2026-12-27T19:58:20.000Z", "exerciseId": "breathing", "durationSec": 100, "avgConfidence": 0.8}, "kind": "session"}');
INSERT INTO public.records VALUES ('8eaa162e-ad4c-4b36-b8e1-2b83ff5dcb0b', 'session/session5.1', 9, '{"body": {"id": "session5.1", "date": "2026-12-27", "asPro": true, "count": 32, "missionId": "2026-12-27.id1", "startedAt": "2026-12-27T19:58:20.000Z", "exerciseId": "plank", "durationSec": 100, "avgConfidence": 0.8}, "kind": "session"}');
INSERT INTO public.records VALUES ('8eaa162e-ad4c-4b36-b8e1-2b83ff5dcb0b', 'session/session6.1', 10, '{"body": {"id": "session6.1", "date": "2026-12-27", "asPro": true, "count": 32, "missionId": "2026-12-27.id1", "startedAt": "2026-12-27T19:58:20.000Z", "exerciseId": "mountain_climber", "durationSec": 100, "avgConfidence": 0.8}, "kind": "session"}');
INSERT INTO public.records VALUES ('8eaa162e-ad4c-4b36-b8e1-2b83ff5dcb0b', 'ledger/mission:2026-12-27', 11, '{"body": {"id": "mission:2026-12-27", "date": "2026-12-27", "cause": "mission", "parts": [{"xp": 13, "source": "breathing"}, {"xp": 13, "source": "plank"}, {"xp": 13, "source": "mountain_climber"}, {"xp": 10, "source": "streak"}], "amount": 49}, "kind": "ledger"}');
INSERT INTO public.records VALUES ('8eaa162e-ad4c-4b36-b8e1-2b83ff5dcb0b', 'mission/2026-12-27', 12, '{"body": {"id": "2026-12-27.id1", "date": "2026-12-27", "status": "completed", "targets": [{"done": 10, "target": 10, "exerciseId": "breathing"}, {"done": 32, "target": 32, "exerciseId": "plank"}, {"done": 32, "target": 32, "exerciseId": "mountain_climber"}], "deadline": "2026-12-28T08:00:00.000Z", "revision": 3, "timeZone": "America/Los_Angeles", "workedAt": "2026-12-27T20:00:00.000Z", "xpEarned": 49, "activeSec": 300, "programId": "2026-12-21", "difficulty": 4, "completedAt": "2026-12-27T20:00:00.000Z"}, "kind": "mission"}');
INSERT INTO public.records VALUES ('8eaa162e-ad4c-4b36-b8e1-2b83ff5dcb0b', 'session/session7.1', 13, '{"body": {"id": "session7.1", "date": "2026-12-28", "asPro": true, "count": 18, "missionId": "2026-12-28.id1", "startedAt": "2026-12-28T19:58:20.000Z", "exerciseId": "squat", "durationSec": 100, "avgConfidence": 0.8}, "kind": "session"}');
INSERT INTO public.records VALUES ('8eaa162e-ad4c-4b36-b8e1-2b83ff5dcb0b', 'session/session8.1', 14, '{"body": {"id": "session8.1", "date": "2026-12-28", "asPro": true, "count": 28, "missionId": "2026-12-28.id1", "startedAt": "2026-12-28T19:58:20.000Z", "exerciseId": "wall_sit", "durationSec": 100, "avgConfidence": 0.8}, "kind": "session"}');
INSERT INTO public.records VALUES ('8eaa162e-ad4c-4b36-b8e1-2b83ff5dcb0b', 'session/session9.1', 15, '{"body": {"id": "session9.1", "date": "2026-12-28", "asPro": true, "count": 56, "missionId": "2026-12-28.id1", "startedAt": "2026-12-28T19:58:20.000Z", "exerciseId": "shadow_boxing", "durationSec": 100, "avgConfidence": 0.8}, "kind": "session"}');
INSERT INTO public.records VALUES ('8eaa162e-ad4c-4b36-b8e1-2b83ff5dcb0b', 'ledger/mission:2026-12-28', 16, '{"body": {"id": "mission:2026-12-28", "date": "2026-12-28", "cause": "mission", "parts": [{"xp": 12, "source": "squat"}, {"xp": 11, "source": "wall_sit"}, {"xp": 11, "source": "shadow_boxing"}, {"xp": 15, "source": "streak"}], "amount": 49}, "kind": "ledger"}');
INSERT INTO public.records VALUES ('8eaa162e-ad4c-4b36-b8e1-2b83ff5dcb0b', 'mission/2026-12-28', 17, '{"body": {"id": "2026-12-28.id1", "date": "2026-12-28", "status": "completed", "targets": [{"done": 18, "target": 18, "exerciseId": "squat"}, {"done": 28, "target": 28, "exerciseId": "wall_sit"}, {"done": 56, "target": 56, "exerciseId": "shadow_boxing"}], "deadline": "2026-12-29T08:00:00.000Z", "revision": 3, "timeZone": "America/Los_Angeles", "workedAt": "2026-12-28T20:00:00.000Z", "xpEarned": 49, "activeSec": 300, "programId": "2026-12-28", "difficulty": 2, "completedAt": "2026-12-28T20:00:00.000Z"}, "kind": "mission"}');
INSERT INTO public.records VALUES ('8eaa162e-ad4c-4b36-b8e1-2b83ff5dcb0b', 'badge/streak-3', 18, '{"body": {"badgeId": "streak-3", "awardedAt": "2026-12-28T20:00:00.000Z", "awardedOn": "2026-12-28"}, "kind": "badge"}');
INSERT INTO public.records VALUES ('8eaa162e-ad4c-4b36-b8e1-2b83ff5dcb0b', 'joker/2026-12-29', 19, '{"body": {"usedOn": "2026-12-29", "weekStart": "2026-12-28"}, "kind": "joker"}');
INSERT INTO public.records VALUES ('8eaa162e-ad4c-4b36-b8e1-2b83ff5dcb0b', 'session/session20.1', 38, '{"body": {"id": "session20.1", "date": "2027-01-02", "asPro": true, "count": 56, "missionId": "2027-01-02.id1", "startedAt": "2027-01-02T19:58:20.000Z", "exerciseId": "shadow_boxing", "durationSec": 100, "avgConfidence": 0.8}, "kind": "session"}');
INSERT INTO public.records VALUES ('8eaa162e-ad4c-4b36-b8e1-2b83ff5dcb0b', 'mission/2026-12-29', 20, '{"body": {"id": "2026-12-29.id1", "date": "2026-12-29", "status": "joker", "targets": [{"done": 0, "target": 28, "exerciseId": "jumping_jack"}, {"done": 0, "target": 8, "exerciseId": "breathing"}, {"done": 0, "target": 8, "exerciseId": "pushup"}], "deadline": "2026-12-30T08:00:00.000Z", "revision": 1, "timeZone": "America/Los_Angeles", "workedAt": "2026-12-29T20:00:00.000Z", "xpEarned": 0, "activeSec": 0, "programId": "2026-12-28", "difficulty": 2, "completedAt": null}, "kind": "mission"}');
INSERT INTO public.records VALUES ('8eaa162e-ad4c-4b36-b8e1-2b83ff5dcb0b', 'session/session10.1', 21, '{"body": {"id": "session10.1", "date": "2026-12-30", "asPro": true, "count": 28, "missionId": "2026-12-30.id1", "startedAt": "2026-12-30T19:58:20.000Z", "exerciseId": "wall_sit", "durationSec": 100, "avgConfidence": 0.8}, "kind": "session"}');
INSERT INTO public.records VALUES ('8eaa162e-ad4c-4b36-b8e1-2b83ff5dcb0b', 'session/session11.1', 22, '{"body": {"id": "session11.1", "date": "2026-12-30", "asPro": true, "count": 28, "missionId": "2026-12-30.id1", "startedAt": "2026-12-30T19:58:20.000Z", "exerciseId": "plank", "durationSec": 100, "avgConfidence": 0.8}, "kind": "session"}');
INSERT INTO public.records VALUES ('8eaa162e-ad4c-4b36-b8e1-2b83ff5dcb0b', 'session/session12.1', 23, '{"body": {"id": "session12.1", "date": "2026-12-30", "asPro": true, "count": 28, "missionId": "2026-12-30.id1", "startedAt": "2026-12-30T19:58:20.000Z", "exerciseId": "mountain_climber", "durationSec": 100, "avgConfidence": 0.8}, "kind": "session"}');
INSERT INTO public.records VALUES ('8eaa162e-ad4c-4b36-b8e1-2b83ff5dcb0b', 'ledger/mission:2026-12-30', 24, '{"body": {"id": "mission:2026-12-30", "date": "2026-12-30", "cause": "mission", "parts": [{"xp": 12, "source": "wall_sit"}, {"xp": 11, "source": "plank"}, {"xp": 11, "source": "mountain_climber"}, {"xp": 25, "source": "streak"}], "amount": 59}, "kind": "ledger"}');
INSERT INTO public.records VALUES ('8eaa162e-ad4c-4b36-b8e1-2b83ff5dcb0b', 'mission/2026-12-30', 25, '{"body": {"id": "2026-12-30.id1", "date": "2026-12-30", "status": "completed", "targets": [{"done": 28, "target": 28, "exerciseId": "wall_sit"}, {"done": 28, "target": 28, "exerciseId": "plank"}, {"done": 28, "target": 28, "exerciseId": "mountain_climber"}], "deadline": "2026-12-31T08:00:00.000Z", "revision": 3, "timeZone": "America/Los_Angeles", "workedAt": "2026-12-30T20:00:00.000Z", "xpEarned": 59, "activeSec": 300, "programId": "2026-12-28", "difficulty": 2, "completedAt": "2026-12-30T20:00:00.000Z"}, "kind": "mission"}');
INSERT INTO public.records VALUES ('8eaa162e-ad4c-4b36-b8e1-2b83ff5dcb0b', 'session/session13.1', 26, '{"body": {"id": "session13.1", "date": "2026-12-31", "asPro": true, "count": 18, "missionId": "2026-12-31.id1", "startedAt": "2026-12-31T19:58:20.000Z", "exerciseId": "squat", "durationSec": 100, "avgConfidence": 0.8}, "kind": "session"}');
INSERT INTO public.records VALUES ('8eaa162e-ad4c-4b36-b8e1-2b83ff5dcb0b', 'session/session14.1', 27, '{"body": {"id": "session14.1", "date": "2026-12-31", "asPro": true, "count": 56, "missionId": "2026-12-31.id1", "startedAt": "2026-12-31T19:58:20.000Z", "exerciseId": "shadow_boxing", "durationSec": 100, "avgConfidence": 0.8}, "kind": "session"}');
INSERT INTO public.records VALUES ('8eaa162e-ad4c-4b36-b8e1-2b83ff5dcb0b', 'session/session15.1', 28, '{"body": {"id": "session15.1", "date": "2026-12-31", "asPro": true, "count": 8, "missionId": "2026-12-31.id1", "startedAt": "2026-12-31T19:58:20.000Z", "exerciseId": "pushup", "durationSec": 100, "avgConfidence": 0.8}, "kind": "session"}');
INSERT INTO public.records VALUES ('8eaa162e-ad4c-4b36-b8e1-2b83ff5dcb0b', 'ledger/mission:2026-12-31', 29, '{"body": {"id": "mission:2026-12-31", "date": "2026-12-31", "cause": "mission", "parts": [{"xp": 12, "source": "squat"}, {"xp": 11, "source": "shadow_boxing"}, {"xp": 11, "source": "pushup"}, {"xp": 30, "source": "streak"}], "amount": 64}, "kind": "ledger"}');
INSERT INTO public.records VALUES ('8eaa162e-ad4c-4b36-b8e1-2b83ff5dcb0b', 'mission/2026-12-31', 30, '{"body": {"id": "2026-12-31.id1", "date": "2026-12-31", "status": "completed", "targets": [{"done": 18, "target": 18, "exerciseId": "squat"}, {"done": 56, "target": 56, "exerciseId": "shadow_boxing"}, {"done": 8, "target": 8, "exerciseId": "pushup"}], "deadline": "2027-01-01T08:00:00.000Z", "revision": 3, "timeZone": "America/Los_Angeles", "workedAt": "2026-12-31T20:00:00.000Z", "xpEarned": 64, "activeSec": 300, "programId": "2026-12-28", "difficulty": 2, "completedAt": "2026-12-31T20:00:00.000Z"}, "kind": "mission"}');
INSERT INTO public.records VALUES ('8eaa162e-ad4c-4b36-b8e1-2b83ff5dcb0b', 'session/session16.1', 31, '{"body": {"id": "session16.1", "date": "2027-01-01", "asPro": true, "count": 28, "missionId": "2027-01-01.id1", "startedAt": "2027-01-01T19:58:20.000Z", "exerciseId": "jumping_jack", "durationSec": 100, "avgConfidence": 0.8}, "kind": "session"}');
INSERT INTO public.records VALUES ('8eaa162e-ad4c-4b36-b8e1-2b83ff5dcb0b', 'session/session17.1', 32, '{"body": {"id": "session17.1", "date": "2027-01-01", "asPro": true, "count": 8, "missionId": "2027-01-01.id1", "startedAt": "2027-01-01T19:58:20.000Z", "exerciseId": "breathing", "durationSec": 100, "avgConfidence": 0.8}, "kind": "session"}');
INSERT INTO public.records VALUES ('8eaa162e-ad4c-4b36-b8e1-2b83ff5dcb0b', 'session/session18.1', 33, '{"body": {"id": "session18.1", "date": "2027-01-01", "asPro": true, "count": 28, "missionId": "2027-01-01.id1", "startedAt": "2027-01-01T19:58:20.000Z", "exerciseId": "plank", "durationSec": 100, "avgConfidence": 0.8}, "kind": "session"}');
INSERT INTO public.records VALUES ('8eaa162e-ad4c-4b36-b8e1-2b83ff5dcb0b', 'ledger/mission:2027-01-01', 34, '{"body": {"id": "mission:2027-01-01", "date": "2027-01-01", "cause": "mission", "parts": [{"xp": 11, "source": "jumping_jack"}, {"xp": 11, "source": "breathing"}, {"xp": 11, "source": "plank"}, {"xp": 35, "source": "streak"}], "amount": 68}, "kind": "ledger"}');
INSERT INTO public.records VALUES ('8eaa162e-ad4c-4b36-b8e1-2b83ff5dcb0b', 'mission/2027-01-01', 35, '{"body": {"id": "2027-01-01.id1", "date": "2027-01-01", "status": "completed", "targets": [{"done": 28, "target": 28, "exerciseId": "jumping_jack"}, {"done": 8, "target": 8, "exerciseId": "breathing"}, {"done": 28, "target": 28, "exerciseId": "plank"}], "deadline": "2027-01-02T08:00:00.000Z", "revision": 3, "timeZone": "America/Los_Angeles", "workedAt": "2027-01-01T20:00:00.000Z", "xpEarned": 68, "activeSec": 300, "programId": "2026-12-28", "difficulty": 2, "completedAt": "2027-01-01T20:00:00.000Z"}, "kind": "mission"}');
INSERT INTO public.records VALUES ('8eaa162e-ad4c-4b36-b8e1-2b83ff5dcb0b', 'badge/streak-7', 36, '{"body": {"badgeId": "streak-7", "awardedAt": "2027-01-01T20:00:00.000Z", "awardedOn": "2027-01-01"}, "kind": "badge"}');
INSERT INTO public.records VALUES ('8eaa162e-ad4c-4b36-b8e1-2b83ff5dcb0b', 'session/session19.1', 37, '{"body": {"id": "session19.1", "date": "2027-01-02", "asPro": true, "count": 28, "missionId": "2027-01-02.id1", "startedAt": "2027-01-02T19:58:20.000Z", "exerciseId": "wall_sit", "durationSec": 100, "avgConfidence": 0.8}, "kind": "session"}');
INSERT INTO public.records VALUES ('8eaa162e-ad4c-4b36-b8e1-2b83ff5dcb0b', 'session/session21.1', 39, '{"body": {"id": "session21.1", "date": "2027-01-02", "asPro": true, "count": 28, "missionId": "2027-01-02.id1", "startedAt": "2027-01-02T19:58:20.000Z", "exerciseId": "mountain_climber", "durationSec": 100, "avgConfidence": 0.8}, "kind": "session"}');
INSERT INTO public.records VALUES ('8eaa162e-ad4c-4b36-b8e1-2b83ff5dcb0b', 'ledger/mission:2027-01-02', 40, '{"body": {"id": "mission:2027-01-02", "date": "2027-01-02", "cause": "mission", "parts": [{"xp": 12, "source": "wall_sit"}, {"xp": 11, "source": "shadow_boxing"}, {"xp": 11, "source": "mountain_climber"}, {"xp": 40, "source": "streak"}], "amount": 74}, "kind": "ledger"}');
INSERT INTO public.records VALUES ('8eaa162e-ad4c-4b36-b8e1-2b83ff5dcb0b', 'mission/2027-01-02', 41, '{"body": {"id": "2027-01-02.id1", "date": "2027-01-02", "status": "completed", "targets": [{"done": 28, "target": 28, "exerciseId": "wall_sit"}, {"done": 56, "target": 56, "exerciseId": "shadow_boxing"}, {"done": 28, "target": 28, "exerciseId": "mountain_climber"}], "deadline": "2027-01-03T08:00:00.000Z", "revision": 3, "timeZone": "America/Los_Angeles", "workedAt": "2027-01-02T20:00:00.000Z", "xpEarned": 74, "activeSec": 300, "programId": "2026-12-28", "difficulty": 2, "completedAt": "2027-01-02T20:00:00.000Z"}, "kind": "mission"}');
INSERT INTO public.records VALUES ('8eaa162e-ad4c-4b36-b8e1-2b83ff5dcb0b', 'session/session22.1', 42, '{"body": {"id": "session22.1", "date": "2027-01-03", "asPro": true, "count": 18, "missionId": "2027-01-03.id1", "startedAt": "2027-01-03T19:58:20.000Z", "exerciseId": "squat", "durationSec": 100, "avgConfidence": 0.8}, "kind": "session"}');
INSERT INTO public.records VALUES ('8eaa162e-ad4c-4b36-b8e1-2b83ff5dcb0b', 'session/session23.1', 43, '{"body": {"id": "session23.1", "date": "2027-01-03", "asPro": true, "count": 8, "missionId": "2027-01-03.id1", "startedAt": "2027-01-03T19:58:20.000Z", "exerciseId": "breathing", "durationSec": 100, "avgConfidence": 0.8}, "kind": "session"}');
INSERT INTO public.records VALUES ('8eaa162e-ad4c-4b36-b8e1-2b83ff5dcb0b', 'session/session24.1', 44, '{"body": {"id": "session24.1", "date": "2027-01-03", "asPro": true, "count": 8, "missionId": "2027-01-03.id1", "startedAt": "2027-01-03T19:58:20.000Z", "exerciseId": "pushup", "durationSec": 100, "avgConfidence": 0.8}, "kind": "session"}');
INSERT INTO public.records VALUES ('8eaa162e-ad4c-4b36-b8e1-2b83ff5dcb0b', 'ledger/mission:2027-01-03', 45, '{"body": {"id": "mission:2027-01-03", "date": "2027-01-03", "cause": "mission", "parts": [{"xp": 11, "source": "squat"}, {"xp": 11, "source": "breathing"}, {"xp": 11, "source": "pushup"}, {"xp": 45, "source": "streak"}], "amount": 78}, "kind": "ledger"}');
INSERT INTO public.records VALUES ('8eaa162e-ad4c-4b36-b8e1-2b83ff5dcb0b', 'mission/2027-01-03', 46, '{"body": {"id": "2027-01-03.id1", "date": "2027-01-03", "status": "completed", "targets": [{"done": 18, "target": 18, "exerciseId": "squat"}, {"done": 8, "target": 8, "exerciseId": "breathing"}, {"done": 8, "target": 8, "exerciseId": "pushup"}], "deadline": "2027-01-04T08:00:00.000Z", "revision": 3, "timeZone": "America/Los_Angeles", "workedAt": "2027-01-03T20:00:00.000Z", "xpEarned": 78, "activeSec": 300, "programId": "2026-12-28", "difficulty": 2, "completedAt": "2027-01-03T20:00:00.000Z"}, "kind": "mission"}');
INSERT INTO public.records VALUES ('8eaa162e-ad4c-4b36-b8e1-2b83ff5dcb0b', 'edit/2027-01-04:goal', 47, '{"body": {"change": {"goal": "strength"}, "deviceId": "id1", "editedAt": "2027-01-03T20:00:00.000Z", "appliesFrom": "2027-01-04"}, "kind": "edit"}');
INSERT INTO public.records VALUES ('8eaa162e-ad4c-4b36-b8e1-2b83ff5dcb0b', 'reminder/daily', 48, '{"body": {"time": "07:30", "deviceId": "id1", "editedAt": "2027-01-03T20:00:00.000Z"}, "kind": "reminder"}');
INSERT INTO public.records VALUES ('8eaa162e-ad4c-4b36-b8e1-2b83ff5dcb0b', 'edit/2027-01-04:easier', 49, '{"body": {"change": {"easier": true}, "deviceId": "id1", "editedAt": "2027-01-03T20:00:00.000Z", "appliesFrom": "2027-01-04"}, "kind": "edit"}');
INSERT INTO public.records VALUES ('8eaa162e-ad4c-4b36-b8e1-2b83ff5dcb0b', 'ceremony/1', 50, '{"body": {"rankIndex": 1}, "kind": "ceremony"}');
INSERT INTO public.records VALUES ('8eaa162e-ad4c-4b36-b8e1-2b83ff5dcb0b', 'skip/2027-01-04', 51, '{"body": {"date": "2027-01-04"}, "kind": "skip"}');
INSERT INTO public.records VALUES ('8eaa162e-ad4c-4b36-b8e1-2b83ff5dcb0b', 'session/session25.1', 52, '{"body": {"id": "session25.1", "date": "2027-01-05", "asPro": true, "count": 20, "missionId": "2027-01-05.id1", "startedAt": "2027-01-05T11:58:20.000Z", "exerciseId": "squat", "durationSec": 100, "avgConfidence": 0.8}, "kind": "session"}');
INSERT INTO public.records VALUES ('8eaa162e-ad4c-4b36-b8e1-2b83ff5dcb0b', 'session/session26.1', 53, '{"body": {"id": "session26.1", "date": "2027-01-05", "asPro": true, "count": 64, "missionId": "2027-01-05.id1", "startedAt": "2027-01-05T11:58:20.000Z", "exerciseId": "shadow_boxing", "durationSec": 100, "avgConfidence": 0.8}, "kind": "session"}');
INSERT INTO public.records VALUES ('8eaa162e-ad4c-4b36-b8e1-2b83ff5dcb0b', 'session/session27.1', 54, '{"body": {"id": "session27.1", "date": "2027-01-05", "asPro": true, "count": 32, "missionId": "2027-01-05.id1", "startedAt": "2027-01-05T11:58:20.000Z", "exerciseId": "plank", "durationSec": 100, "avgConfidence": 0.8}, "kind": "session"}');
INSERT INTO public.records VALUES ('8eaa162e-ad4c-4b36-b8e1-2b83ff5dcb0b', 'ledger/mission:2027-01-05', 55, '{"body": {"id": "mission:2027-01-05", "date": "2027-01-05", "cause": "mission", "parts": [{"xp": 13, "source": "squat"}, {"xp": 13, "source": "shadow_boxing"}, {"xp": 13, "source": "plank"}, {"xp": 50, "source": "streak"}], "amount": 89}, "kind": "ledger"}');
INSERT INTO public.records VALUES ('8eaa162e-ad4c-4b36-b8e1-2b83ff5dcb0b', 'mission/2027-01-05', 56, '{"body": {"id": "2027-01-05.id1", "date": "2027-01-05", "status": "completed", "targets": [{"done": 20, "target": 20, "exerciseId": "squat"}, {"done": 64, "target": 64, "exerciseId": "shadow_boxing"}, {"done": 32, "target": 32, "exerciseId": "plank"}], "deadline": "2027-01-05T13:00:00.000Z", "revision": 3, "timeZone": "Australia/Sydney", "workedAt": "2027-01-05T12:00:00.000Z", "xpEarned": 89, "activeSec": 300, "programId": "2027-01-04", "difficulty": 4, "completedAt": "2027-01-05T12:00:00.000Z"}, "kind": "mission"}');
INSERT INTO public.records VALUES ('8eaa162e-ad4c-4b36-b8e1-2b83ff5dcb0b', 'session/session28.1', 57, '{"body": {"id": "session28.1", "date": "2027-01-05", "asPro": true, "count": 35, "missionId": null, "startedAt": "2027-01-05T12:57:20.000Z", "exerciseId": "breathing", "longestSet": 15, "durationSec": 100, "avgConfidence": 0.8}, "kind": "session"}');
INSERT INTO public.records VALUES ('8eaa162e-ad4c-4b36-b8e1-2b83ff5dcb0b', 'session/session28.2', 58, '{"body": {"id": "session28.2", "date": "2027-01-06", "asPro": true, "count": 10, "missionId": null, "startedAt": "2027-01-05T12:59:00.000Z", "exerciseId": "breathing", "longestSet": 15, "countBefore": 35, "durationSec": 120, "avgConfidence": 0.8}, "kind": "session"}');
INSERT INTO public.records VALUES ('8eaa162e-ad4c-4b36-b8e1-2b83ff5dcb0b', 'challenge/2027-01-04:small', 59, '{"body": {"id": "2027-01-04:small", "goal": 40, "joinedOn": "2027-01-05", "rewardXp": 20, "weekStart": "2027-01-04", "exerciseId": "breathing", "completedAt": "2027-01-05T13:01:00.000Z", "completedOn": "2027-01-06"}, "kind": "challenge"}');
INSERT INTO public.records VALUES ('8eaa162e-ad4c-4b36-b8e1-2b83ff5dcb0b', 'ledger/challenge:2027-01-04:small', 60, '{"body": {"id": "challenge:2027-01-04:small", "date": "2027-01-06", "cause": "challenge", "parts": [{"xp": 20, "source": "breathing"}], "amount": 20}, "kind": "ledger"}');
INSERT INTO public.records VALUES ('8eaa162e-ad4c-4b36-b8e1-2b83ff5dcb0b', 'badge/challenge-1', 61, '{"body": {"badgeId": "challenge-1", "awardedAt": "2027-01-05T13:01:00.000Z", "awardedOn": "2027-01-06"}, "kind": "badge"}');
INSERT INTO public.records VALUES ('8eaa162e-ad4c-4b36-b8e1-2b83ff5dcb0b', 'session/session29.1', 62, '{"body": {"id": "session29.1", "date": "2027-01-06", "asPro": true, "count": 35, "missionId": "2027-01-06.id1", "startedAt": "2027-01-05T20:59:20.000Z", "exerciseId": "wall_sit", "longestSet": 7, "surplusSec": 12, "durationSec": 100, "avgConfidence": 0.8}, "kind": "session"}');
INSERT INTO public.records VALUES ('8eaa162e-ad4c-4b36-b8e1-2b83ff5dcb0b', 'session/session30.1', 63, '{"body": {"id": "session30.1", "date": "2027-01-06", "asPro": true, "count": 13, "missionId": "2027-01-06.id1", "startedAt": "2027-01-05T20:59:20.000Z", "exerciseId": "pushup", "longestSet": 7, "surplusSec": 12, "durationSec": 100, "avgConfidence": 0.8}, "kind": "session"}');
INSERT INTO public.records VALUES ('8eaa162e-ad4c-4b36-b8e1-2b83ff5dcb0b', 'session/session31.1', 64, '{"body": {"id": "session31.1", "date": "2027-01-06", "asPro": true, "count": 35, "missionId": "2027-01-06.id1", "startedAt": "2027-01-05T20:59:20.000Z", "exerciseId": "mountain_climber", "longestSet": 7, "surplusSec": 12, "durationSec": 100, "avgConfidence": 0.8}, "kind": "session"}');
INSERT INTO public.records VALUES ('8eaa162e-ad4c-4b36-b8e1-2b83ff5dcb0b', 'ledger/mission:2027-01-06', 65, '{"body": {"id": "mission:2027-01-06", "date": "2027-01-06", "cause": "mission", "parts": [{"xp": 13, "source": "wall_sit"}, {"xp": 13, "source": "pushup"}, {"xp": 13, "source": "mountain_climber"}, {"xp": 50, "source": "streak"}], "amount": 89}, "kind": "ledger"}');
INSERT INTO public.records VALUES ('8eaa162e-ad4c-4b36-b8e1-2b83ff5dcb0b', 'mission/2027-01-06', 66, '{"body": {"id": "2027-01-06.id1", "date": "2027-01-06", "status": "completed", "targets": [{"done": 32, "target": 32, "exerciseId": "wall_sit"}, {"done": 10, "target": 10, "exerciseId": "pushup"}, {"done": 32, "target": 32, "exerciseId": "mountain_climber"}], "deadline": "2027-01-06T13:00:00.000Z", "revision": 3, "timeZone": "Australia/Sydney", "workedAt": "2027-01-05T21:01:00.000Z", "xpEarned": 89, "activeSec": 264, "programId": "2027-01-04", "difficulty": 4, "completedAt": "2027-01-05T21:01:00.000Z"}, "kind": "mission"}');
INSERT INTO public.records VALUES ('8eaa162e-ad4c-4b36-b8e1-2b83ff5dcb0b', 'badge/missions-10', 67, '{"body": {"badgeId": "missions-10", "awardedAt": "2027-01-05T21:01:00.000Z", "awardedOn": "2027-01-06"}, "kind": "badge"}');
INSERT INTO public.records VALUES ('8eaa162e-ad4c-4b36-b8e1-2b83ff5dcb0b', 'edit/2027-01-08:ageYears', 68, '{"body": {"change": {"ageYears": 41}, "deviceId": "id1", "editedAt": "2027-01-06T21:00:20.000Z", "appliesFrom": "2027-01-08"}, "kind": "edit"}');
INSERT INTO public.records VALUES ('8eaa162e-ad4c-4b36-b8e1-2b83ff5dcb0b', 'session/session32.1', 69, '{"body": {"id": "session32.1", "date": "2027-01-07", "asPro": true, "count": 4, "missionId": "2027-01-07.id1", "startedAt": "2027-01-06T20:58:40.000Z", "exerciseId": "squat", "longestSet": 4, "durationSec": 100, "avgConfidence": 0.8}, "kind": "session"}');
INSERT INTO public.records VALUES ('8eaa162e-ad4c-4b36-b8e1-2b83ff5dcb0b', 'mission/2027-01-07', 70, '{"body": {"id": "2027-01-07.id1", "date": "2027-01-07", "status": "in_progress", "targets": [{"done": 4, "target": 20, "exerciseId": "squat"}, {"done": 0, "target": 32, "exerciseId": "jumping_jack"}, {"done": 0, "target": 32, "exerciseId": "plank"}], "deadline": "2027-01-07T13:00:00.000Z", "revision": 1, "timeZone": "Australia/Sydney", "workedAt": "2027-01-06T21:00:20.000Z", "xpEarned": 0, "activeSec": 100, "programId": "2027-01-04", "difficulty": 4, "completedAt": null}, "kind": "mission"}');
INSERT INTO public.sessions VALUES ('101d8e48-69d4-464f-9725-00629287fd1b', '8eaa162e-ad4c-4b36-b8e1-2b83ff5dcb0b', 11, '2027-07-05 22:00:00+00');
INSERT INTO public.sessions VALUES ('d9b21cf6-4a84-44d1-8a34-78ab8591ce62', '8eaa162e-ad4c-4b36-b8e1-2b83ff5dcb0b', 0, '2027-07-05 22:00:00+00');
INSERT INTO public.users VALUES ('8eaa162e-ad4c-4b36-b8e1-2b83ff5dcb0b', 'member@example.com', 70, 70, '410d42f5-e6d6-4f4a-bb2d-5f580b8c2eff');
SELECT pg_catalog.setval('drizzle.__drizzle_migrations_id_seq', 3, true);
ALTER TABLE ONLY drizzle.__drizzle_migrations
    ADD CONSTRAINT __drizzle_migrations_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.challenges
    ADD CONSTRAINT challenges_pkey PRIMARY KEY (digest);
ALTER TABLE ONLY public.codes
    ADD CONSTRAINT codes_pkey PRIMARY KEY (address_digest);
ALTER TABLE ONLY public.deleted_accounts
    ADD CONSTRAINT deleted_accounts_pkey PRIMARY KEY (id_digest);
ALTER TABLE ONLY public.generated
    ADD CONSTRAINT generated_pkey PRIMARY KEY (name);
ALTER TABLE ONLY public.passkeys
    ADD CONSTRAINT passkeys_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.rate_limits
    ADD CONSTRAINT rate_limits_subject_digest_rule_pk PRIMARY KEY (subject_digest, rule);
ALTER TABLE ONLY public.receipts
    ADD CONSTRAINT receipts_user_id_id_pk PRIMARY KEY (user_id, id);
ALTER TABLE ONLY public.records
    ADD CONSTRAINT records_user_id_key_pk PRIMARY KEY (user_id, key);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_email_unique UNIQUE (email);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_pkey PRIMARY KEY (id);
CREATE INDEX passkeys_by_user ON public.passkeys USING btree (user_id);
CREATE INDEX records_by_sequence ON public.records USING btree (user_id, sequence);
CREATE INDEX sessions_by_user ON public.sessions USING btree (user_id);
ALTER TABLE ONLY public.challenges
    ADD CONSTRAINT challenges_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.passkeys
    ADD CONSTRAINT passkeys_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.receipts
    ADD CONSTRAINT receipts_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.records
    ADD CONSTRAINT records_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
