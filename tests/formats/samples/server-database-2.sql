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
INSERT INTO public.challenges VALUES ('T3u_YhcN6nT1zbEFVzee2G09ypqNor49Br5XJ_Vaf3w', NULL, '2027-01-06 22:05:00+00');
INSERT INTO public.deleted_accounts VALUES ('vla4GWL8wzMvtTcAP7A4iSFJhy5sQvjTf4EZMl_6R60');
INSERT INTO public.generated VALUES ('secret', 'Qo7r-n6PFoG9MbNkacVr3UsO_TqUglzibISk5goTDQA');
INSERT INTO public.passkeys VALUES ('sb1d28oOHh7SPdhcVxLZkw', '2ae2f1c4-f93a-4b62-8282-e15d208346de', 'pQECAyYgASFYIPrPsEJOpimfmwd3GYy6FcXTLM9pMVtT5W3Djx9R6FQrIlggMJaEwGm4IqFstlYmEcRsorLxR_A-vTB1ORWyP7ChKr8', 0);
INSERT INTO public.rate_limits VALUES ('gWxS87edBfYfKA0355j-uKBhyQHl-HcHMVMUwMdPxFA', 'codesFromNetwork', 2, '2027-01-06 23:00:00+00');
INSERT INTO public.rate_limits VALUES ('uDXSQanbpFWt8j7-e2AOvtNYV7DIuhjBeRcXDgeewfE', 'codesToAddress', 1, '2027-01-06 22:15:00+00');
INSERT INTO public.rate_limits VALUES ('uDXSQanbpFWt8j7-e2AOvtNYV7DIuhjBeRcXDgeewfE', 'dailyCodesToAddress', 1, '2027-01-07 22:00:00+00');
INSERT INTO public.rate_limits VALUES ('gWxS87edBfYfKA0355j-uKBhyQHl-HcHMVMUwMdPxFA', 'guessesFromNetwork', 2, '2027-01-06 23:00:00+00');
INSERT INTO public.rate_limits VALUES ('uDXSQanbpFWt8j7-e2AOvtNYV7DIuhjBeRcXDgeewfE', 'guessesAtAddress', 1, '2027-01-06 22:15:00+00');
INSERT INTO public.rate_limits VALUES ('gWxS87edBfYfKA0355j-uKBhyQHl-HcHMVMUwMdPxFA', 'passkeyChallenges', 2, '2027-01-06 23:00:00+00');
INSERT INTO public.receipts VALUES ('2ae2f1c4-f93a-4b62-8282-e15d208346de', '37a934fb-579b-4834-a95d-c07e64b24990');
INSERT INTO public.receipts VALUES ('2ae2f1c4-f93a-4b62-8282-e15d208346de', 'c6e400fb-6f40-4af1-84b6-0e9bbd74592f');
INSERT INTO public.receipts VALUES ('2ae2f1c4-f93a-4b62-8282-e15d208346de', '005d40d1-4611-4e95-97ea-83aa4b8fde8c');
INSERT INTO public.receipts VALUES ('2ae2f1c4-f93a-4b62-8282-e15d208346de', 'bc0f7a93-7067-4f70-ba28-6c653b9461f8');
INSERT INTO public.receipts VALUES ('2ae2f1c4-f93a-4b62-8282-e15d208346de', '9f9ccafb-c7dd-435d-ae2c-d2e20aac026a');
INSERT INTO public.receipts VALUES ('2ae2f1c4-f93a-4b62-8282-e15d208346de', '8d35d1a6-524f-4693-853c-bfd5c50f1b28');
INSERT INTO public.receipts VALUES ('2ae2f1c4-f93a-4b62-8282-e15d208346de', '9d5790d3-b6cc-4d64-be96-24ae2d444af7');
INSERT INTO public.receipts VALUES ('2ae2f1c4-f93a-4b62-8282-e15d208346de', '15e92c8c-2151-4f36-b2ec-e87ea7041b9a');
INSERT INTO public.receipts VALUES ('2ae2f1c4-f93a-4b62-8282-e15d208346de', '498a0157-d936-4ba4-8759-a99d86b128d5');
INSERT INTO public.receipts VALUES ('2ae2f1c4-f93a-4b62-8282-e15d208346de', '7177f074-988d-48ea-9219-2bf6a3e2f8b4');
INSERT INTO public.receipts VALUES ('2ae2f1c4-f93a-4b62-8282-e15d208346de', '7e11a99b-803d-4c81-8dbb-51451f17ddf6');
INSERT INTO public.receipts VALUES ('2ae2f1c4-f93a-4b62-8282-e15d208346de', 'a6bb1f3d-c0a5-450b-9ff1-0a73531e7ed6');
INSERT INTO public.receipts VALUES ('2ae2f1c4-f93a-4b62-8282-e15d208346de', '7e734c45-9b5c-4070-bd8e-678f595a9264');
INSERT INTO public.receipts VALUES ('2ae2f1c4-f93a-4b62-8282-e15d208346de', 'c59f2d04-fce3-43f6-8e6b-5e2ca67f8331');
INSERT INTO public.records VALUES ('2ae2f1c4-f93a-4b62-8282-e15d208346de', 'profile/2026-12-26', 1, '{"body": {"id": "id2", "goal": "general", "level": "beginner", "ageYears": 30, "deviceId": "id1", "editedAt": "2026-12-26T20:00:00.000Z", "timezone": "America/Los_Angeles", "createdAt": "2026-12-26T20:00:00.000Z", "appliesFrom": "2026-12-26", "reminderTime": null}, "kind": "profile"}');
INSERT INTO public.records VALUES ('2ae2f1c4-f93a-4b62-8282-e15d208346de', 'session/session1.1', 2, '{"body": {"id": "session1.1", "date": "2026-12-26", "count": 20, "missionId": "2026-12-26.id1", "startedAt": "2026-12-26T19:58:20.000Z", "exerciseId": "squat", "challengeId": null, "durationSec": 100, "avgConfidence": 0.8}, "kind": "session"}');
INSERT INTO public.records VALUES ('2ae2f1c4-f93a-4b62-8282-e15d208346de', 'session/session2.1', 3, '{"body": {"id": "session2.1", "date": "2026-12-26", "count": 32, "missionId": "2026-12-26.id1", "startedAt": "2026-12-26T19:58:20.000Z", "exerciseId": "jumping_jack", "challengeId": null, "durationSec": 100, "avgConfidence": 0.8}, "kind": "session"}');
INSERT INTO public.records VALUES ('2ae2f1c4-f93a-4b62-8282-e15d208346de', 'session/session3.1', 4, '{"body": {"id": "session3.1", "date": "2026-12-26", "count": 10, "missionId": "2026-12-26.id1", "startedAt": "2026-12-26T19:58:20.000Z", "exerciseId": "pushup", "challengeId": null, "durationSec": 100, "avgConfidence": 0.8}, "kind": "session"}');
INSERT INTO public.records VALUES ('2ae2f1c4-f93a-4b62-8282-e15d208346de', 'ledger/mission:2026-12-26', 5, '{"body": {"id": "mission:2026-12-26", "date": "2026-12-26", "cause": "mission", "parts": [{"xp": 13, "source": "squat"}, {"xp": 13, "source": "jumping_jack"}, {"xp": 13, "source": "pushup"}, {"xp": 5, "source": "streak"}], "amount": 44}, "kind": "ledger"}');
INSERT INTO public.records VALUES ('2ae2f1c4-f93a-4b62-8282-e15d208346de', 'mission/2026-12-26', 6, '{"body": {"id": "2026-12-26.id1", "date": "2026-12-26", "status": "completed", "targets": [{"done": 20, "target": 20, "exerciseId": "squat"}, {"done": 32, "target": 32, "exerciseId": "jumping_jack"}, {"done": 10, "target": 10, "exerciseId": "pushup"}], "deadline": "2026-12-27T08:00:00.000Z", "revision": 3, "timeZone": "America/Los_Angeles", "workedAt": "2026-12-26T20:00:00.000Z", "xpEarned": 44, "activeSec": 300, "programId": "2026-12-21", "difficulty": 4, "completedAt": "2026-12-26T20:00:00.000Z"}, "kind": "mission"}');
INSERT INTO public.records VALUES ('2ae2f1c4-f93a-4b62-8282-e15d208346de', 'badge/missions-1', 7, '{"body": {"badgeId": "missions-1", "awardedAt": "2026-12-26T20:00:00.000Z", "awardedOn": "2026-12-26"}, "kind": "badge"}');
INSERT INTO public.records VALUES ('2ae2f1c4-f93a-4b62-8282-e15d208346de', 'session/session4.1', 8, '{"body": {"id": "session4.1", "date": "2026-12-27", "count": 10, "missionId": "2026-12-27.id1", "startedAt": "2026-12-27T19:58:20.000Z", "exerciseId": "breathing", "challengeId": null, "durationSec": 100, "avgConfidence": 0.8}, "kind": "session"}');
INSERT INTO public.records VALUES ('2ae2f1c4-f93a-4b62-8282-e15d208346de', 'session/session5.1', 9, '{"body": {"id": "session5.1", "date": "2026-12-27", "count": 16, "missionId": "2026-12-27.id1", "startedAt": "2026-12-27T19:58:20.000Z", "exerciseId": "crunch", "challengeId": null, "durationSec": 100, "avgConfidence": 0.8}, "kind": "session"}');
INSERT INTO public.records VALUES ('2ae2f1c4-f93a-4b62-8282-e15d208346de', 'session/session6.1', 10, '{"body": {"id": "session6.1", "date": "2026-12-27", "count": 32, "missionId": "2026-12-27.id1", "startedAt": "2026-12-27T19:58:20.000Z", "exerciseId": "plank", "challengeId": null, "durationSec": 100, "avgConfidence": 0.8}, "kind": "session"}');
INSERT INTO public.records VALUES ('2ae2f1c4-f93a-4b62-8282-e15d208346de', 'ledger/mission:2026-12-27', 11, '{"body": {"id": "mission:2026-12-27", "date": "2026-12-27", "cause": "mission", "parts": [{"xp": 13, "source": "breathing"}, {"xp": 13, "source": "crunch"}, {"xp": 13, "source": "plank"}, {"xp": 10, "source": "streak"}], "amount": 49}, "kind": "ledger"}');
INSERT INTO public.records VALUES ('2ae2f1c4-f93a-4b62-8282-e15d208346de', 'mission/2026-12-27', 12, '{"body": {"id": "2026-12-27.id1", "date": "2026-12-27", "status": "completed", "targets": [{"done": 10, "target": 10, "exerciseId": "breathing"}, {"done": 16, "target": 16, "exerciseId": "crunch"}, {"done": 32, "target": 32, "exerciseId": "plank"}], "deadline": "2026-12-28T08:00:00.000Z", "revision": 3, "timeZone": "America/Los_Angeles", "workedAt": "2026-12-27T20:00:00.000Z", "xpEarned": 49, "activeSec": 300, "programId": "2026-12-21", "difficulty": 4, "completedAt": "2026-12-27T20:00:00.000Z"}, "kind": "mission"}');
INSERT INTO public.records VALUES ('2ae2f1c4-f93a-4b62-8282-e15d208346de', 'session/session7.1', 13, '{"body": {"id": "session7.1", "date": "2026-12-28", "count": 28, "missionId": "2026-12-28.id1", "startedAt": "2026-12-28T19:58:20.000Z", "exerciseId": "wall_sit", "challengeId": null, "durationSec": 100, "avgConfidence": 0.8}, "kind": "session"}');
INSERT INTO public.records VALUES ('2ae2f1c4-f93a-4b62-8282-e15d208346de', 'session/session8.1', 14, '{"body": {"id": "session8.1", "date": "2026-12-28", "count": 56, "missionId": "2026-12-28.id1", "startedAt": "2026-12-28T19:58:20.000Z", "exerciseId": "shadow_boxing", "challengeId": null, "durationSec": 100, "avgConfidence": 0.8}, "kind": "session"}');
INSERT INTO public.records VALUES ('2ae2f1c4-f93a-4b62-8282-e15d208346de', 'session/session9.1', 15, '{"body": {"id": "session9.1", "date": "2026-12-28", "count": 28, "missionId": "2026-12-28.id1", "startedAt": "2026-12-28T19:58:20.000Z", "exerciseId": "mountain_climber", "challengeId": null, "durationSec": 100, "avgConfidence": 0.8}, "kind": "session"}');
INSERT INTO public.records VALUES ('2ae2f1c4-f93a-4b62-8282-e15d208346de', 'ledger/mission:2026-12-28', 16, '{"body": {"id": "mission:2026-12-28", "date": "2026-12-28", "cause": "mission", "parts": [{"xp": 12, "source": "wall_sit"}, {"xp": 11, "source": "shadow_boxing"}, {"xp": 11, "source": "mountain_climber"}, {"xp": 15, "source": "streak"}], "amount": 49}, "kind": "ledger"}');
INSERT INTO public.records VALUES ('2ae2f1c4-f93a-4b62-8282-e15d208346de', 'mission/2026-12-28', 17, '{"body": {"id": "2026-12-28.id1", "date": "2026-12-28", "status": "completed", "targets": [{"done": 28, "target": 28, "exerciseId": "wall_sit"}, {"done": 56, "target": 56, "exerciseId": "shadow_boxing"}, {"done": 28, "target": 28, "exerciseId": "mountain_climber"}], "deadline": "2026-12-29T08:00:00.000Z", "revision": 3, "timeZone": "America/Los_Angeles", "workedAt": "2026-12-28T20:00:00.000Z", "xpEarned": 49, "activeSec": 300, "programId": "2026-12-28", "difficulty": 2, "completedAt": "2026-12-28T20:00:00.000Z"}, "kind": "mission"}');
INSERT INTO public.records VALUES ('2ae2f1c4-f93a-4b62-8282-e15d208346de', 'badge/streak-3', 18, '{"body": {"badgeId": "streak-3", "awardedAt": "2026-12-28T20:00:00.000Z", "awardedOn": "2026-12-28"}, "kind": "badge"}');
INSERT INTO public.records VALUES ('2ae2f1c4-f93a-4b62-8282-e15d208346de', 'badge/all-exercises', 19, '{"body": {"badgeId": "all-exercises", "awardedAt": "2026-12-28T20:00:00.000Z", "awardedOn": "2026-12-28"}, "kind": "badge"}');
INSERT INTO public.records VALUES ('2ae2f1c4-f93a-4b62-8282-e15d208346de', 'joker/2026-12-29', 20, '{"body": {"usedOn": "2026-12-29", "weekStart": "2026-12-28"}, "kind": "joker"}');
INSERT INTO public.records VALUES ('2ae2f1c4-f93a-4b62-8282-e15d208346de', 'mission/2026-12-29', 21, '{"body": {"id": "2026-12-29.id1", "date": "2026-12-29", "status": "joker", "targets": [{"done": 0, "target": 18, "exerciseId": "squat"}, {"done": 0, "target": 8, "exerciseId": "breathing"}, {"done": 0, "target": 8, "exerciseId": "pushup"}], "deadline": "2026-12-30T08:00:00.000Z", "revision": 1, "timeZone": "America/Los_Angeles", "workedAt": "2026-12-29T20:00:00.000Z", "xpEarned": 0, "activeSec": 0, "programId": "2026-12-28", "difficulty": 2, "completedAt": null}, "kind": "mission"}');
INSERT INTO public.records VALUES ('2ae2f1c4-f93a-4b62-8282-e15d208346de', 'session/session10.1', 22, '{"body": {"id": "session10.1", "date": "2026-12-30", "count": 28, "missionId": "2026-12-30.id1", "startedAt": "2026-12-30T19:58:20.000Z", "exerciseId": "jumping_jack", "challengeId": null, "durationSec": 100, "avgConfidence": 0.8}, "kind": "session"}');
INSERT INTO public.records VALUES ('2ae2f1c4-f93a-4b62-8282-e15d208346de', 'session/session11.1', 23, '{"body": {"id": "session11.1", "date": "2026-12-30", "count": 14, "missionId": "2026-12-30.id1", "startedAt": "2026-12-30T19:58:20.000Z", "exerciseId": "crunch", "challengeId": null, "durationSec": 100, "avgConfidence": 0.8}, "kind": "session"}');
INSERT INTO public.records VALUES ('2ae2f1c4-f93a-4b62-8282-e15d208346de', 'session/session12.1', 24, '{"body": {"id": "session12.1", "date": "2026-12-30", "count": 28, "missionId": "2026-12-30.id1", "startedAt": "2026-12-30T19:58:20.000Z", "exerciseId": "plank", "challengeId": null, "durationSec": 100, "avgConfidence": 0.8}, "kind": "session"}');
INSERT INTO public.records VALUES ('2ae2f1c4-f93a-4b62-8282-e15d208346de', 'ledger/mission:2026-12-30', 25, '{"body": {"id": "mission:2026-12-30", "date": "2026-12-30", "cause": "mission", "parts": [{"xp": 12, "source": "jumping_jack"}, {"xp": 11, "source": "crunch"}, {"xp": 11, "source": "plank"}, {"xp": 25, "source": "streak"}], "amount": 59}, "kind": "ledger"}');
INSERT INTO public.records VALUES ('2ae2f1c4-f93a-4b62-8282-e15d208346de', 'mission/2026-12-30', 26, '{"body": {"id": "2026-12-30.id1", "date": "2026-12-30", "status": "completed", "targets": [{"done": 28, "target": 28, "exerciseId": "jumping_jack"}, {"done": 14, "target": 14, "exerciseId": "crunch"}, {"done": 28, "target": 28, "exerciseId": "plank"}], "deadline": "2026-12-31T08:00:00.000Z", "revision": 3, "timeZone": "America/Los_Angeles", "workedAt": "2026-12-30T20:00:00.000Z", "xpEarned": 59, "activeSec": 300, "programId": "2026-12-28", "difficulty": 2, "completedAt": "2026-12-30T20:00:00.000Z"}, "kind": "mission"}');
INSERT INTO public.records VALUES ('2ae2f1c4-f93a-4b62-8282-e15d208346de', 'session/session13.1', 27, '{"body": {"id": "session13.1", "date": "2027-01-01", "count": 8, "missionId": "2027-01-01.id1", "startedAt": "2027-01-01T19:58:20.000Z", "exerciseId": "breathing", "challengeId": null, "durationSec": 100, "avgConfidence": 0.8}, "kind": "session"}');
INSERT INTO public.records VALUES ('2ae2f1c4-f93a-4b62-8282-e15d208346de', 'session/session14.1', 28, '{"body": {"id": "session14.1", "date": "2027-01-01", "count": 56, "missionId": "2027-01-01.id1", "startedAt": "2027-01-01T19:58:20.000Z", "exerciseId": "shadow_boxing", "challengeId": null, "durationSec": 100, "avgConfidence": 0.8}, "kind": "session"}');
INSERT INTO public.records VALUES ('2ae2f1c4-f93a-4b62-8282-e15d208346de', 'session/session15.1', 29, '{"body": {"id": "session15.1", "date": "2027-01-01", "count": 8, "missionId": "2027-01-01.id1", "startedAt": "2027-01-01T19:58:20.000Z", "exerciseId": "pushup", "challengeId": null, "durationSec": 100, "avgConfidence": 0.8}, "kind": "session"}');
INSERT INTO public.records VALUES ('2ae2f1c4-f93a-4b62-8282-e15d208346de', 'ledger/mission:2027-01-01', 30, '{"body": {"id": "mission:2027-01-01", "date": "2027-01-01", "cause": "mission", "parts": [{"xp": 11, "source": "breathing"}, {"xp": 11, "source": "shadow_boxing"}, {"xp": 11, "source": "pushup"}, {"xp": 5, "source": "streak"}], "amount": 38}, "kind": "ledger"}');
INSERT INTO public.records VALUES ('2ae2f1c4-f93a-4b62-8282-e15d208346de', 'mission/2027-01-01', 31, '{"body": {"id": "2027-01-01.id1", "date": "2027-01-01", "status": "completed", "targets": [{"done": 8, "target": 8, "exerciseId": "breathing"}, {"done": 56, "target": 56, "exerciseId": "shadow_boxing"}, {"done": 8, "target": 8, "exerciseId": "pushup"}], "deadline": "2027-01-02T08:00:00.000Z", "revision": 3, "timeZone": "America/Los_Angeles", "workedAt": "2027-01-01T20:00:00.000Z", "xpEarned": 38, "activeSec": 300, "programId": "2026-12-28", "difficulty": 2, "completedAt": "2027-01-01T20:00:00.000Z"}, "kind": "mission"}');
INSERT INTO public.records VALUES ('2ae2f1c4-f93a-4b62-8282-e15d208346de', 'session/session16.1', 32, '{"body": {"id": "session16.1", "date": "2027-01-02", "count": 28, "missionId": "2027-01-02.id1", "startedAt": "2027-01-02T19:58:20.000Z", "exerciseId": "jumping_jack", "challengeId": null, "durationSec": 100, "avgConfidence": 0.8}, "kind": "session"}');
INSERT INTO public.records VALUES ('2ae2f1c4-f93a-4b62-8282-e15d208346de', 'session/session17.1', 33, '{"body": {"id": "session17.1", "date": "2027-01-02", "count": 14, "missionId": "2027-01-02.id1", "startedAt": "2027-01-02T19:58:20.000Z", "exerciseId": "crunch", "challengeId": null, "durationSec": 100, "avgConfidence": 0.8}, "kind": "session"}');
INSERT INTO public.records VALUES ('2ae2f1c4-f93a-4b62-8282-e15d208346de', 'session/session18.1', 34, '{"body": {"id": "session18.1", "date": "2027-01-02", "count": 28, "missionId": "2027-01-02.id1", "startedAt": "2027-01-02T19:58:20.000Z", "exerciseId": "mountain_climber", "challengeId": null, "durationSec": 100, "avgConfidence": 0.8}, "kind": "session"}');
INSERT INTO public.records VALUES ('2ae2f1c4-f93a-4b62-8282-e15d208346de', 'ledger/mission:2027-01-02', 35, '{"body": {"id": "mission:2027-01-02", "date": "2027-01-02", "cause": "mission", "parts": [{"xp": 12, "source": "jumping_jack"}, {"xp": 11, "source": "crunch"}, {"xp": 11, "source": "mountain_climber"}, {"xp": 10, "source": "streak"}], "amount": 44}, "kind": "ledger"}');
INSERT INTO public.records VALUES ('2ae2f1c4-f93a-4b62-8282-e15d208346de', 'mission/2027-01-02', 36, '{"body": {"id": "2027-01-02.id1", "date": "2027-01-02", "status": "completed", "targets": [{"done": 28, "target": 28, "exerciseId": "jumping_jack"}, {"done": 14, "target": 14, "exerciseId": "crunch"}, {"done": 28, "target": 28, "exerciseId": "mountain_climber"}], "deadline": "2027-01-03T08:00:00.000Z", "revision": 3, "timeZone": "America/Los_Angeles", "workedAt": "2027-01-02T20:00:00.000Z", "xpEarned": 44, "activeSec": 300, "programId": "2026-12-28", "difficulty": 2, "completedAt": "2027-01-02T20:00:00.000Z"}, "kind": "mission"}');
INSERT INTO public.records VALUES ('2ae2f1c4-f93a-4b62-8282-e15d208346de', 'session/session19.1', 37, '{"body": {"id": "session19.1", "date": "2027-01-03", "count": 18, "missionId": "2027-01-03.id1", "startedAt": "2027-01-03T19:58:20.000Z", "exerciseId": "squat", "challengeId": null, "durationSec": 100, "avgConfidence": 0.8}, "kind": "session"}');
INSERT INTO public.records VALUES ('2ae2f1c4-f93a-4b62-8282-e15d208346de', 'session/session20.1', 38, '{"body": {"id": "session20.1", "date": "2027-01-03", "count": 28, "missionId": "2027-01-03.id1", "startedAt": "2027-01-03T19:58:20.000Z", "exerciseId": "wall_sit", "challengeId": null, "durationSec": 100, "avgConfidence": 0.8}, "kind": "session"}');
INSERT INTO public.records VALUES ('2ae2f1c4-f93a-4b62-8282-e15d208346de', 'session/session21.1', 39, '{"body": {"id": "session21.1", "date": "2027-01-03", "count": 28, "missionId": "2027-01-03.id1", "startedAt": "2027-01-03T19:58:20.000Z", "exerciseId": "plank", "challengeId": null, "durationSec": 100, "avgConfidence": 0.8}, "kind": "session"}');
INSERT INTO public.records VALUES ('2ae2f1c4-f93a-4b62-8282-e15d208346de', 'ledger/mission:2027-01-03', 40, '{"body": {"id": "mission:2027-01-03", "date": "2027-01-03", "cause": "mission", "parts": [{"xp": 12, "source": "squat"}, {"xp": 11, "source": "wall_sit"}, {"xp": 11, "source": "plank"}, {"xp": 15, "source": "streak"}], "amount": 49}, "kind": "ledger"}');
INSERT INTO public.records VALUES ('2ae2f1c4-f93a-4b62-8282-e15d208346de', 'mission/2027-01-03', 41, '{"body": {"id": "2027-01-03.id1", "date": "2027-01-03", "status": "completed", "targets": [{"done": 18, "target": 18, "exerciseId": "squat"}, {"done": 28, "target": 28, "exerciseId": "wall_sit"}, {"done": 28, "target": 28, "exerciseId": "plank"}], "deadline": "2027-01-04T08:00:00.000Z", "revision": 3, "timeZone": "America/Los_Angeles", "workedAt": "2027-01-03T20:00:00.000Z", "xpEarned": 49, "activeSec": 300, "programId": "2026-12-28", "difficulty": 2, "completedAt": "2027-01-03T20:00:00.000Z"}, "kind": "mission"}');
INSERT INTO public.records VALUES ('2ae2f1c4-f93a-4b62-8282-e15d208346de', 'ceremony/1', 42, '{"body": {"rankIndex": 1}, "kind": "ceremony"}');
INSERT INTO public.records VALUES ('2ae2f1c4-f93a-4b62-8282-e15d208346de', 'reminder/daily', 43, '{"body": {"time": "07:30", "deviceId": "id1", "editedAt": "2027-01-03T20:00:00.000Z"}, "kind": "reminder"}');
INSERT INTO public.records VALUES ('2ae2f1c4-f93a-4b62-8282-e15d208346de', 'profile/2027-01-04', 44, '{"body": {"id": "id2", "goal": "strength", "level": "beginner", "ageYears": 30, "deviceId": "id1", "editedAt": "2027-01-03T20:00:00.000Z", "timezone": "America/Los_Angeles", "createdAt": "2026-12-26T20:00:00.000Z", "appliesFrom": "2027-01-04", "reminderTime": "07:30", "excludedExercises": ["crunch"]}, "kind": "profile"}');
INSERT INTO public.records VALUES ('2ae2f1c4-f93a-4b62-8282-e15d208346de', 'session/session22.1', 45, '{"body": {"id": "session22.1", "date": "2027-01-05", "count": 104, "missionId": null, "startedAt": "2027-01-04T20:58:20.000Z", "exerciseId": "wall_sit", "challengeId": "2027-01-04:wall_sit", "durationSec": 100, "avgConfidence": 0.8}, "kind": "session"}');
INSERT INTO public.records VALUES ('2ae2f1c4-f93a-4b62-8282-e15d208346de', 'skip/2027-01-04', 46, '{"body": {"date": "2027-01-04"}, "kind": "skip"}');
INSERT INTO public.records VALUES ('2ae2f1c4-f93a-4b62-8282-e15d208346de', 'challenge/2027-01-04:wall_sit', 47, '{"body": {"id": "2027-01-04:wall_sit", "goal": 104, "rewardXp": 20, "weekStart": "2027-01-04", "exerciseId": "wall_sit", "completedAt": "2027-01-04T21:00:00.000Z", "completedOn": "2027-01-05"}, "kind": "challenge"}');
INSERT INTO public.records VALUES ('2ae2f1c4-f93a-4b62-8282-e15d208346de', 'ledger/challenge:2027-01-04:wall_sit', 48, '{"body": {"id": "challenge:2027-01-04:wall_sit", "date": "2027-01-05", "cause": "challenge", "parts": [], "amount": 20}, "kind": "ledger"}');
INSERT INTO public.records VALUES ('2ae2f1c4-f93a-4b62-8282-e15d208346de', 'badge/challenge-1', 49, '{"body": {"badgeId": "challenge-1", "awardedAt": "2027-01-04T21:00:00.000Z", "awardedOn": "2027-01-05"}, "kind": "badge"}');
INSERT INTO public.records VALUES ('2ae2f1c4-f93a-4b62-8282-e15d208346de', 'badge/comeback', 55, '{"body": {"badgeId": "comeback", "awardedAt": "2027-02-03T21:00:00.000Z", "awardedOn": "2027-02-04"}, "kind": "badge"}');
INSERT INTO public.records VALUES ('2ae2f1c4-f93a-4b62-8282-e15d208346de', 'ledger/mission:2027-02-04', 56, '{"body": {"id": "mission:2027-02-04", "date": "2027-01-05", "cause": "mission", "parts": [{"xp": 11, "source": "squat"}, {"xp": 10, "source": "jumping_jack"}, {"xp": 11, "source": "pushup"}, {"xp": 5, "source": "streak"}], "amount": 37}, "kind": "ledger"}');
INSERT INTO public.records VALUES ('2ae2f1c4-f93a-4b62-8282-e15d208346de', 'session/session23.1', 57, '{"body": {"id": "session23.1", "date": "2027-01-05", "count": 16, "missionId": "2027-02-04.id1", "startedAt": "2027-02-03T20:58:20.000Z", "exerciseId": "squat", "challengeId": null, "durationSec": 100, "avgConfidence": 0.8}, "kind": "session"}');
INSERT INTO public.records VALUES ('2ae2f1c4-f93a-4b62-8282-e15d208346de', 'session/session24.1', 58, '{"body": {"id": "session24.1", "date": "2027-01-05", "count": 26, "missionId": "2027-02-04.id1", "startedAt": "2027-02-03T20:58:20.000Z", "exerciseId": "jumping_jack", "challengeId": null, "durationSec": 100, "avgConfidence": 0.8}, "kind": "session"}');
INSERT INTO public.records VALUES ('2ae2f1c4-f93a-4b62-8282-e15d208346de', 'session/session25.1', 59, '{"body": {"id": "session25.1", "date": "2027-01-05", "count": 8, "missionId": "2027-02-04.id1", "startedAt": "2027-02-03T20:58:20.000Z", "exerciseId": "pushup", "challengeId": null, "durationSec": 100, "avgConfidence": 0.8}, "kind": "session"}');
INSERT INTO public.records VALUES ('2ae2f1c4-f93a-4b62-8282-e15d208346de', 'mission/2027-02-04', 60, '{"body": {"id": "2027-02-04.id1", "date": "2027-02-04", "status": "pending", "targets": [{"done": 0, "target": 16, "exerciseId": "squat"}, {"done": 0, "target": 26, "exerciseId": "jumping_jack"}, {"done": 0, "target": 8, "exerciseId": "pushup"}], "deadline": "2027-02-04T13:00:00.000Z", "reopened": 1, "revision": 4, "timeZone": "Australia/Sydney", "workedAt": "2027-02-03T21:00:00.000Z", "xpEarned": 0, "activeSec": 0, "programId": "2027-02-01", "difficulty": 1, "completedAt": null}, "kind": "mission"}');
INSERT INTO public.records VALUES ('2ae2f1c4-f93a-4b62-8282-e15d208346de', 'mission/2027-01-05', 61, '{"body": {"id": "2027-01-05.id1", "date": "2027-01-05", "status": "completed", "targets": [{"done": 16, "target": 16, "exerciseId": "squat"}, {"done": 26, "target": 26, "exerciseId": "jumping_jack"}, {"done": 8, "target": 8, "exerciseId": "pushup"}], "deadline": "2027-01-05T13:00:00.000Z", "revision": 1, "timeZone": "Australia/Sydney", "workedAt": "2027-01-04T21:00:00.000Z", "xpEarned": 37, "activeSec": 300, "programId": "2027-01-04", "difficulty": 1, "completedAt": "2027-01-04T21:00:00.000Z"}, "kind": "mission"}');
INSERT INTO public.records VALUES ('2ae2f1c4-f93a-4b62-8282-e15d208346de', 'session/session26.1', 62, '{"body": {"id": "session26.1", "date": "2027-01-06", "count": 26, "missionId": "2027-01-06.id1", "startedAt": "2027-01-05T20:58:20.000Z", "exerciseId": "wall_sit", "challengeId": "2027-01-04:wall_sit", "durationSec": 100, "avgConfidence": 0.8}, "kind": "session"}');
INSERT INTO public.records VALUES ('2ae2f1c4-f93a-4b62-8282-e15d208346de', 'session/session27.1', 63, '{"body": {"id": "session27.1", "date": "2027-01-06", "count": 8, "missionId": "2027-01-06.id1", "startedAt": "2027-01-05T20:58:20.000Z", "exerciseId": "pushup", "challengeId": null, "durationSec": 100, "avgConfidence": 0.8}, "kind": "session"}');
INSERT INTO public.records VALUES ('2ae2f1c4-f93a-4b62-8282-e15d208346de', 'session/session28.1', 64, '{"body": {"id": "session28.1", "date": "2027-01-06", "count": 26, "missionId": "2027-01-06.id1", "startedAt": "2027-01-05T20:58:20.000Z", "exerciseId": "mountain_climber", "challengeId": null, "durationSec": 100, "avgConfidence": 0.8}, "kind": "session"}');
INSERT INTO public.records VALUES ('2ae2f1c4-f93a-4b62-8282-e15d208346de', 'ledger/mission:2027-01-06', 65, '{"body": {"id": "mission:2027-01-06", "date": "2027-01-06", "cause": "mission", "parts": [{"xp": 11, "source": "wall_sit"}, {"xp": 11, "source": "pushup"}, {"xp": 10, "source": "mountain_climber"}, {"xp": 25, "source": "streak"}], "amount": 57}, "kind": "ledger"}');
INSERT INTO public.records VALUES ('2ae2f1c4-f93a-4b62-8282-e15d208346de', 'mission/2027-01-06', 66, '{"body": {"id": "2027-01-06.id1", "date": "2027-01-06", "status": "completed", "targets": [{"done": 26, "target": 26, "exerciseId": "wall_sit"}, {"done": 8, "target": 8, "exerciseId": "pushup"}, {"done": 26, "target": 26, "exerciseId": "mountain_climber"}], "deadline": "2027-01-06T13:00:00.000Z", "revision": 3, "timeZone": "Australia/Sydney", "workedAt": "2027-01-05T21:00:00.000Z", "xpEarned": 57, "activeSec": 300, "programId": "2027-01-04", "difficulty": 1, "completedAt": "2027-01-05T21:00:00.000Z"}, "kind": "mission"}');
INSERT INTO public.records VALUES ('2ae2f1c4-f93a-4b62-8282-e15d208346de', 'session/session29.1', 67, '{"body": {"id": "session29.1", "date": "2027-01-07", "count": 4, "missionId": "2027-01-07.id1", "startedAt": "2027-01-06T20:58:40.000Z", "exerciseId": "squat", "challengeId": null, "durationSec": 100, "avgConfidence": 0.8}, "kind": "session"}');
INSERT INTO public.records VALUES ('2ae2f1c4-f93a-4b62-8282-e15d208346de', 'profile/2027-01-08', 68, '{"body": {"id": "id2", "goal": "strength", "level": "beginner", "ageYears": 41, "deviceId": "id1", "editedAt": "2027-01-06T21:00:20.000Z", "timezone": "Australia/Sydney", "createdAt": "2026-12-26T20:00:00.000Z", "appliesFrom": "2027-01-08", "reminderTime": "07:30", "excludedExercises": ["crunch"]}, "kind": "profile"}');
INSERT INTO public.records VALUES ('2ae2f1c4-f93a-4b62-8282-e15d208346de', 'mission/2027-01-07', 69, '{"body": {"id": "2027-01-07.id1", "date": "2027-01-07", "status": "in_progress", "targets": [{"done": 4, "target": 16, "exerciseId": "squat"}, {"done": 0, "target": 26, "exerciseId": "jumping_jack"}, {"done": 0, "target": 26, "exerciseId": "plank"}], "deadline": "2027-01-07T13:00:00.000Z", "revision": 1, "timeZone": "Australia/Sydney", "workedAt": "2027-01-06T21:00:20.000Z", "xpEarned": 0, "activeSec": 100, "programId": "2027-01-04", "difficulty": 1, "completedAt": null}, "kind": "mission"}');
INSERT INTO public.sessions VALUES ('64ef1870-b058-4535-9cde-8a40d8bdd7bd', '2ae2f1c4-f93a-4b62-8282-e15d208346de', 11, '2027-07-05 22:00:00+00');
INSERT INTO public.sessions VALUES ('010f6a6b-2b9b-44af-be17-4e4728a8a734', '2ae2f1c4-f93a-4b62-8282-e15d208346de', 0, '2027-07-05 22:00:00+00');
INSERT INTO public.users VALUES ('2ae2f1c4-f93a-4b62-8282-e15d208346de', 'member@example.com', 69, 64, 'c59f2d04-fce3-43f6-8e6b-5e2ca67f8331');
SELECT pg_catalog.setval('drizzle.__drizzle_migrations_id_seq', 2, true);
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
