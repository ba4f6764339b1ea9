import { previewInsets, projectPicture } from '@/components/workout/layout';

// Turned a quarter clockwise, the content's left is the screen's top.
test.each([
  [0, { width: 390, height: 844 }, { width: 390, height: 600 }, { top: 244 }],
  [180, { width: 390, height: 844 }, { width: 390, height: 600 }, { bottom: 244 }],
  [90, { width: 844, height: 390 }, { width: 520, height: 350 }, { top: 324, right: 40 }],
  [-90, { width: 844, height: 390 }, { width: 520, height: 350 }, { bottom: 324, left: 40 }],
  [270, { width: 844, height: 390 }, { width: 520, height: 350 }, { bottom: 324, left: 40 }],
])(
  'the preview lies under the picture when the content is turned by %i°',
  (degrees, content, view, insets) => {
    expect(previewInsets(content, view, degrees)).toEqual({
      top: 0,
      right: 0,
      bottom: 0,
      left: 0,
      ...insets,
    });
  },
);

test('a picture is cropped only across the way that every form of the exercise lies', () => {
  const fitOf = (exerciseId, height: number) =>
    projectPicture({ width: 480, height: 640 }, { width: 390, height }, exerciseId).fit;
  expect([fitOf('squat', 620), fitOf('squat', 400)]).toEqual(['cover', 'contain']);
  expect([fitOf('crunch', 620), fitOf('crunch', 400)]).toEqual(['contain', 'cover']);
  expect([fitOf('pushup', 620), fitOf('pushup', 400)]).toEqual(['contain', 'contain']);
});
