import { lessonOf } from '@/components/workout/lesson/forms';
import { projectPicture } from '@/components/workout/stage/layout';

const SCREENS = { upright: { width: 390, height: 844 }, 'on its side': { width: 844, height: 390 } };

test.each([
  ['squat', 'squat', 'upright', 'cover'],
  ['squat', 'squat', 'on its side', 'contain'],
  ['jumping_jack', 'jumping_jack', 'upright', 'contain'],
  ['pushup', 'pushup', 'on its side', 'cover'],
  ['pushup', 'wall_pushup', 'on its side', 'contain'],
  ['pushup', 'head_on_pushup', 'upright', 'contain'],
] as const)('%s as %s, with the phone %s: %s, before the first frame too', (exerciseId, formId, way, fit) => {
  const picture = way === 'upright' ? { width: 480, height: 640 } : { width: 640, height: 480 };
  const { form } = lessonOf(exerciseId, true, formId);
  for (const known of [picture, null])
    expect(projectPicture(known, SCREENS[way], exerciseId, form).fit).toBe(fit);
});
