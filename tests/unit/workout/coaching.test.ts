import { formsOf, needsGentleForms } from '@/components/workout/forms';
import { reviewAttempts } from '@/components/workout/rep-review';

test.each([
  ['beginner', 30, ['Standard', 'Knees', 'Head-on', 'Counter', 'Wall']],
  ['advanced', 60, ['Standard', 'Knees', 'Head-on', 'Counter', 'Wall']],
  ['intermediate', 59, ['Standard', 'Knees', 'Head-on']],
] as const)('the push-ups taught to a %s of %i', (level, ageYears, labels) => {
  expect(formsOf('pushup', needsGentleForms({ level, ageYears })).map(({ label }) => label)).toEqual(labels);
});

test('a review gives the median pace of the counted reps, and the commonest refusal first', () => {
  const rep = (durationMs: number, hint = null) => ({ isCounted: true, depth: 2, durationMs, hint });
  const refused = (hint) => ({ isCounted: false, depth: 0.5, durationMs: 100, hint });
  const attempts = [
    refused('come_up'),
    rep(2000),
    refused('go_lower'),
    rep(9000, 'chest_up' as never),
    refused('go_lower'),
    rep(2400),
  ];
  expect(reviewAttempts(attempts)).toEqual({
    counted: 3,
    refused: 3,
    paceSec: 2.4,
    refusals: [
      { hint: 'go_lower', times: 2 },
      { hint: 'come_up', times: 1 },
    ],
    tips: [{ hint: 'chest_up', times: 1 }],
  });
  expect(reviewAttempts([refused('go_lower')]).paceSec).toBeNull();
});
