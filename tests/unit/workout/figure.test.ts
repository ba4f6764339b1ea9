import { MOVEMENTS } from '@/components/workout/figure/movements';

const pointsAt = (id, share: number) => {
  const { head, arms, legs } = MOVEMENTS[id].at(share);
  return [head, ...arms.flat(), ...legs.flat()];
};

test.each(Object.keys(MOVEMENTS))(
  'the %s figure moves, loops without a jump and stays above the floor',
  (id) => {
    // One step is a frame of the screen.
    const length = Math.round(MOVEMENTS[id].periodMs / 16);
    const steps = Array.from({ length }, (_, step) => {
      const [from, to] = [pointsAt(id, step / length), pointsAt(id, ((step + 1) % length) / length)];
      expect(Math.max(...from.map(([, y]) => y))).toBeLessThan(2);
      return Math.max(...from.map(([x, y], joint) => Math.hypot(x - to[joint][0], y - to[joint][1])));
    });
    expect(Math.max(...steps)).toBeGreaterThan(0);
    expect(Math.max(...steps)).toBeLessThan(6);
  },
);
