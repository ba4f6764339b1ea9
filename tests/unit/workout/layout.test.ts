import { previewInsets } from '@/components/workout/layout';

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
