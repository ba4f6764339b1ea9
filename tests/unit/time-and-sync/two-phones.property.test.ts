import fc from 'fast-check';

import { runs } from '@/tests/support/runs';
import { DAY, HOUR, MINUTE } from '@/tests/support/services-rig';

import { live, ZONES } from './two-phones';

const RUNS = runs({ quick: 10, all: 100 });

const span = (min: number, max: number) => fc.noBias(fc.integer({ min, max }));
const of = (weight: number, kind: string, value: fc.Arbitrary<unknown> = fc.constant(null)) => ({
  weight,
  arbitrary: fc.record({ kind: fc.constant(kind), value, phone: fc.constantFrom(0, 1), syncs: fc.boolean() }),
});

const edit = fc.oneof(
  ...Object.entries({
    ageYears: [25, 50, 65],
    level: ['beginner', 'intermediate', 'advanced'],
    goal: ['strength', 'endurance', 'general'],
    excludedExercises: [[], ['squat'], ['pushup']],
    reminderTime: [null, '07:00', '19:30'],
  }).map(([field, values]) => fc.constantFrom<unknown>(...values).map((value) => ({ [field]: value }))),
);

const event = fc.oneof(
  of(10, 'complete'),
  of(3, 'split', fc.constantFrom(1, 2)),
  of(3, 'some', fc.constantFrom(0, 1, 2)),
  of(2, 'joker'),
  of(1, 'extra'),
  of(4, 'edit', edit),
  of(2, 'editList'),
  of(4, 'open'),
  of(3, 'signIn', fc.constantFrom(0, 0, 0, 1, 'new')),
  of(1, 'signOut'),
  of(10, 'pass', span(MINUTE, 26 * HOUR)),
  of(1, 'use'),
  of(2, 'kill'),
  // An iPhone cannot see a shorter restart if its uptime has grown longer again by the next launch.
  of(5, 'restart', span(6 * MINUTE, 12 * HOUR)),
  of(1, 'repeatCallback'),
  of(3, 'moveClock', fc.oneof(fc.constantFrom(0, -DAY, DAY, 365 * DAY), span(-3 * DAY, 8 * DAY))),
  of(1, 'fly', fc.constantFrom(...ZONES)),
  of(
    8,
    'link',
    fc.constantFrom('offline', 'offline', 'offline', 'no_time', 'late_time', 'late_pull', 'slow'),
  ),
);

const lifeOf = (cheats: boolean) =>
  fc.record({
    cheats: fc.constant(cheats),
    events: fc.noBias(fc.array(event, { maxLength: 120, size: 'max' })),
    travels: fc.boolean(),
    hasBootIds: fc.tuple(fc.boolean(), fc.boolean()),
  });

test.each([
  ['an honest member has all that the model owes them', false],
  ['a cheat never has more', true],
])(
  'on two phones and several accounts, %s',
  async (_, cheats) => {
    const datable: boolean[] = [];
    await fc.assert(
      fc.asyncProperty(lifeOf(cheats), async (life) => void datable.push(await live(life))),
      { seed: Number(process.env.SEED ?? 14), numRuns: RUNS, endOnFailure: true },
    );
    expect(datable.filter(Boolean).length).toBeGreaterThan(RUNS / 4);
  },
  3_600_000,
);
