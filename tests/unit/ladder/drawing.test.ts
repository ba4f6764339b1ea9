import fc from 'fast-check';

import { DESIGNS, MOST_STARS_DRAWN, starredMaster } from '@/components/ladder/insignia/designs';
import { chartLines } from '@/components/progress/chart-scale';
import { monthBefore, weeksOfMonth } from '@/components/progress/month-grid';
import { RANKS, rankSpanOf } from '@/lib/rules/ladder/ranks';

test('each rank and row of stars has an insignia of its own, which stays inside its square with its edge', () => {
  const starred = Array.from({ length: MOST_STARS_DRAWN }, (_, i) => starredMaster(i + 1));
  const shapes = [...DESIGNS, ...starred].map((pieces) =>
    pieces.flatMap(({ facets }) => facets.flatMap(({ points }) => points)),
  );
  expect(new Set(shapes.map(String)).size).toBe(RANKS.length + MOST_STARS_DRAWN);
  expect(shapes.flat().filter(([x, y]) => Math.max(Math.abs(x), Math.abs(y - 48)) > 46.75)).toEqual([]);
});

test("the chart shows the next rank's line, and no two labels overlap", () => {
  fc.assert(
    fc.property(fc.oneof(fc.nat(15_000), fc.nat(600_000)), (totalXp) => {
      const lines = chartLines(totalXp, 168, 16);
      const ceilingXp = lines[0].xp;
      const heightsPx = lines.map(({ xp }) => (168 * xp) / ceilingXp);

      expect(ceilingXp).toBeGreaterThan(totalXp);
      expect(lines).toContain(rankSpanOf(totalXp).next ?? RANKS.at(-1));
      heightsPx.slice(1).forEach((px, i) => expect(heightsPx[i] - px).toBeGreaterThanOrEqual(15.99));
    }),
    { seed: 4 },
  );
});

test('a month is laid out from Monday, in as many rows as it needs', () => {
  expect(weeksOfMonth('2027-02')).toHaveLength(4);
  expect(weeksOfMonth('2027-08')).toHaveLength(6);
  expect(weeksOfMonth('2027-08')[0]).toEqual([...Array(6).fill(null), '2027-08-01']);
  expect(weeksOfMonth('2028-02').flat().filter(Boolean)).toHaveLength(29);
});

test('stepping back from the 31st skips no month', () => {
  expect([0, 1, 2, 3].map((back) => monthBefore('2027-03-31', back))).toEqual([
    '2027-03',
    '2027-02',
    '2027-01',
    '2026-12',
  ]);
});
