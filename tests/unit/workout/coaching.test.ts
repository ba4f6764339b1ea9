import { lessonOf, needsGentleForms } from '@/components/workout/lesson/forms';
import { reviewAttempts } from '@/components/workout/summary/rep-review';

test.each([
  ['beginner', 30, ['Standard', 'Knees', 'Head-on', 'Counter', 'Wall']],
  ['advanced', 60, ['Standard', 'Knees', 'Head-on', 'Counter', 'Wall']],
  ['intermediate', 59, ['Standard', 'Knees', 'Head-on']],
] as const)('the push-ups taught to a %s of %i', (level, ageYears, labels) => {
  expect(lessonOf('pushup', needsGentleForms({ level, ageYears })).forms.map(({ label }) => label)).toEqual(
    labels,
  );
});

test('a chosen form is demonstrated, gentle or not, and an unknown one gives way to the usual', () => {
  const { form, forms } = lessonOf('pushup', false, 'wall_pushup');
  expect([form.label, forms.at(-1)]).toEqual(['Wall', form]);
  expect(lessonOf('pushup', false, 'chair_squat').form.label).toBe('Standard');
});

test('a review gives the median pace, through a breather, and the commonest refusal first', () => {
  const rep = (atSec: number, hint: any = null) => ({
    isCounted: true,
    depth: 2,
    durationMs: 1000,
    hint,
    atSec,
  });
  const refused = (atSec: number, hint) => ({ ...rep(atSec, hint), isCounted: false });
  const attempts = [
    refused(3, 'come_up'),
    rep(5),
    refused(7.5, 'go_lower'),
    rep(30, 'chest_up'),
    refused(33, 'go_lower'),
    rep(35),
  ];
  expect(reviewAttempts(attempts)).toEqual({
    counted: 3,
    refused: 3,
    paceSec: 2.5,
    refusals: [
      { hint: 'go_lower', times: 2 },
      { hint: 'come_up', times: 1 },
    ],
    tips: [{ hint: 'chest_up', times: 1 }],
  });
  expect(reviewAttempts([rep(3)]).paceSec).toBeNull();
});
