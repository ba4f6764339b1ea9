import { MOVEMENTS } from '@/components/workout/figure/movements';

const pointsAt = (id, share: number) => {
  const { head, arms, legs } = MOVEMENTS[id].at(share);
  return [head, ...arms.flat(), ...legs.flat()];
};

test.each(Object.keys(MOVEMENTS))(
  'the %s figure moves, loops without a jump and stays above the floor',
  (id) => {
    const steps = Array.from({ length: 100 }, (_, step) => {
      const [from, to] = [pointsAt(id, step / 100), pointsAt(id, ((step + 1) % 100) / 100)];
      expect(Math.max(...from.map(([, y]) => y))).toBeLessThan(2);
      return Math.max(...from.map(([x, y], joint) => Math.hypot(x - to[joint][0], y - to[joint][1])));
    });
    expect(Math.max(...steps)).toBeGreaterThan(0);
    expect(Math.max(...steps)).toBeLessThan(6);
  },
);
