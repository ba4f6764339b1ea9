import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { test } from 'node:test';

const simulate = (options: Record<string, string>, ...flags: string[]) => {
  const values = { level: 'beginner', age: '30', start: '2027-01-04', days: 'C', ...options };
  const args = Object.entries(values).map(([name, value]) => `--${name}=${value}`);
  return spawnSync('npm', ['run', '-s', 'simulate', '--', ...flags, ...args], { encoding: 'utf8' });
};

test('simulate --json prints each day as it ended, and a refused joker is a miss', () => {
  const { stdout } = simulate({ level: ' Beginner', days: 'cj j' }, '--json');
  const days = stdout
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  assert.deepEqual(days[0], {
    date: '2027-01-04',
    status: 'completed',
    difficulty: 4,
    targets: [
      { exerciseId: 'squat', target: 20 },
      { exerciseId: 'jumping_jack', target: 32 },
      { exerciseId: 'pushup', target: 10 },
    ],
    xpEarned: 44,
    totalXp: 44,
    rank: 'Recruit',
    streak: 1,
  });
  assert.deepEqual(
    days.slice(1).map(({ status, streak, xpEarned }) => [status, streak, xpEarned]),
    [
      ['joker', 2, 0],
      ['missed', 0, 0],
    ],
  );
});

test('simulate prints the day each rank was reached', () => {
  const { stdout } = simulate({ days: 'C'.repeat(90) });
  assert.match(stdout, /Trainee +200 XP +day 4 \(2027-01-07\)/);
  assert.match(stdout, /Master .* not reached/);
});

test('simulate --pro plays all nine exercises, in another mission each day for eight weeks', () => {
  const missions = simulate({ days: 'C'.repeat(56) }, '--json', '--pro')
    .stdout.trim()
    .split('\n')
    .map((line) => JSON.parse(line).targets.map(({ exerciseId }) => exerciseId));
  assert.equal(new Set(missions.flat()).size, 9);
  assert.equal(new Set(missions.map(String)).size, 56);
});

for (const [name, value] of Object.entries({ level: 'expert', age: '12', start: '2027-02-30', days: 'CX' })) {
  test(`simulate refuses --${name} ${value} in one line`, () => {
    const { status, stdout, stderr } = simulate({ [name]: value });
    assert.deepEqual([status, stdout], [2, '']);
    assert.match(stderr, new RegExp(`^simulate: --${name} .*\\n$`));
  });
}
