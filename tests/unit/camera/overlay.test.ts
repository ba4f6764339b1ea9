import fc from 'fast-check';

import { project, turn } from '@/components/camera/projection';
import { NO_SKELETON, skeletonPaths } from '@/components/camera/skeleton-paths';
import { JOINT } from '@/lib/pose';

const PHONE = { width: 390, height: 844 };
const UPRIGHT = { width: 480, height: 640 };
const TALL = { width: 0.55, height: 0.96 };
const LONG = { width: 0.96, height: 0.55 };

describe('the picture', () => {
  test("fills a phone's screen", () => {
    expect(project(UPRIGHT, PHONE, TALL)).toMatchObject({ fit: 'cover', top: 0, height: 844 });
    expect(project({ width: 640, height: 480 }, { width: 844, height: 390 }, LONG).fit).toBe('cover');
  });

  test('is shown whole when filling would cut across a lying body', () => {
    expect(project(UPRIGHT, PHONE, LONG)).toMatchObject({ fit: 'contain', left: 0, width: 390 });
  });

  test("is shown whole when it is a laptop's, in an upright window", () => {
    expect(project({ width: 1280, height: 720 }, PHONE, TALL).fit).toBe('contain');
  });

  test('is centred, undistorted and touches two edges, at any aspect ratio', () => {
    const size = fc.record({
      width: fc.integer({ min: 100, max: 3000 }),
      height: fc.integer({ min: 100, max: 3000 }),
    });
    fc.assert(
      fc.property(size, size, fc.constantFrom(LONG, TALL), (picture, view, needed) => {
        const { fit, scale, left, top } = project(picture, view, needed);
        expect(left + (picture.width / 2) * scale).toBeCloseTo(view.width / 2);
        expect(top + (picture.height / 2) * scale).toBeCloseTo(view.height / 2);
        expect(fit === 'cover' ? Math.max(left, top) : Math.min(left, top)).toBeCloseTo(0);
      }),
      { seed: 1 },
    );
  });
});

test.each([
  [0, PHONE, { top: 59, right: 0, bottom: 34, left: 0 }],
  [90, { width: 844, height: 390 }, { top: 0, right: 34, bottom: 0, left: 59 }],
  [-90, { width: 844, height: 390 }, { top: 0, right: 59, bottom: 0, left: 34 }],
  [180, PHONE, { top: 34, right: 0, bottom: 59, left: 0 }],
])('content turned by %d° stays clear of the notch and the home bar', (degrees, size, insets) => {
  expect(turn(PHONE, { top: 59, right: 0, bottom: 34, left: 0 }, degrees)).toEqual({ size, insets });
});

describe('the skeleton', () => {
  const projection = project(UPRIGHT, { width: 960, height: 1280 }, TALL);
  const body = (change: Record<number, number[]> = {}) =>
    Array.from({ length: 17 }, (_, joint) => change[joint] ?? [joint * 10, joint * 20, 0.9]).flat();
  const leg = [JOINT.leftHip, JOINT.leftKnee];

  test('draws the tracked joints and the bones between them apart from the rest', () => {
    const paths = skeletonPaths(body(), leg, projection);
    expect(paths.trackedJoints).toBe('M0 0M220 440h.1M260 520h.1');
    expect(paths.trackedBones).toBe('M0 0M220 440L260 520');
    expect(paths.bones.match(/L/g)).toHaveLength(11);
  });

  test.each([
    ['guessed', [130, 260, 0.1]],
    ['not a number', [NaN, 260, 0.9]],
  ])('leaves out a joint that is %s, with its bones', (_, knee) => {
    const paths = skeletonPaths(body({ [JOINT.leftKnee]: knee }), leg, projection);
    expect(paths).toMatchObject({ trackedJoints: 'M0 0M220 440h.1', trackedBones: 'M0 0' });
    expect(paths.bones).not.toMatch(/NaN|260 520/);
  });

  test('is not drawn on an empty room', () => {
    const stray = body().map((value, at) => (at % 3 === 2 && at > 20 ? 0.05 : value));
    expect(skeletonPaths(stray, leg, projection)).toBe(NO_SKELETON);
  });
});
