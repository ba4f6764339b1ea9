import fc from 'fast-check';

import { Refusal } from '@/lib/rules/member';
import { localDate } from '@/lib/rules/time/zones';
import { runs } from '@/tests/support/runs';
import { createWorld, DAY, HOUR, type Phone } from '@/tests/support/services-rig';

const APPS = ['Clips', 'Feed', 'Puzzles'];
const ZONES = ['UTC', 'America/New_York', 'Asia/Kathmandu', 'Pacific/Kiritimati', 'Pacific/Pago_Pago'];
const ACTIVITIES = ['day', 'check0', 'check1', 'check2', 'check3'];

const of = (kind: string, value: fc.Arbitrary<unknown> = fc.constant(null), weight = 1) => ({
  weight,
  arbitrary: fc.record({ kind: fc.constant(kind), value }),
});
const span = (min: number, max: number) => fc.noBias(fc.integer({ min, max }));

const event = fc.oneof(
  of('open', undefined, 4),
  of('complete', undefined, 3),
  of('joker'),
  of('edit', fc.subarray(APPS), 2),
  of('grant', fc.subarray(APPS, { minLength: 1 }), 2),
  of('revoke'),
  of('pass', span(1, 30 * HOUR), 5),
  of('use', undefined, 2),
  of('kill', undefined, 2),
  of('crash', span(0, 25)),
  of('reboot', span(0, 12 * HOUR), 2),
  of('lose'),
  of('repeat', fc.constantFrom(...ACTIVITIES)),
  of('skew', fc.oneof(fc.constant(0), span(-3 * DAY, 8 * DAY)), 2),
  of('zone', fc.constantFrom(...ZONES)),
  of('link', fc.constantFrom('online', 'offline'), 2),
);

/** What the test knows without asking the app. */
interface Truth {
  picked: string[];
  granted: boolean;
  earnedAtMs: number;
  provisional?: boolean;
  /** A provisional day met another reboot, so nothing can prove when its work was done. */
  undatable?: boolean;
}

const refused = (action: Promise<unknown>) =>
  action.then(
    () => false,
    (error) => (error instanceof Refusal ? true : Promise.reject(error)),
  );

async function openAndCheck(phone: Phone, truth: Truth) {
  const { mission, provisional } = await phone.open();
  truth.provisional = provisional;
  const earned = mission.status === 'completed' || mission.status === 'joker';
  const shouldBlock = earned ? [] : truth.picked;
  expect(APPS.filter((app) => phone.blocks(app))).toEqual(shouldBlock);
  expect(phone.status()).toMatchObject({ blocking: shouldBlock.length > 0, failure: null });
  expect(phone.status().selection?.apps ?? 0).toBe(truth.picked.length);

  const { trueMs } = phone.world;
  if (phone.link === 'online') {
    if (truth.undatable) Object.assign(truth, { earnedAtMs: trueMs, undatable: false });
    expect(Date.parse(mission.deadline)).toBeGreaterThan(trueMs);
    // Travel can skip a date of which under twelve hours are left.
    expect(mission.date <= localDate(trueMs + 12 * HOUR, 'Pacific/Kiritimati')).toBe(true);
    if (earned) expect(trueMs - truth.earnedAtMs).toBeLessThanOrEqual(36 * HOUR);
  }
  return earned;
}

/** The app dies in the middle of a reconcile. */
async function crash(phone: Phone, callsLeft: number) {
  phone.beforeCall = () => {
    if (callsLeft-- <= 0) throw new Error('Killed');
  };
  await phone.app.shield.reconcile();
  phone.kill();
  await phone.settle();
  phone.beforeCall = undefined;
}

async function play(phone: Phone, truth: Truth, { kind, value }) {
  const { device, ios } = phone;
  if (kind === 'pass') phone.world.pass(value);
  if (kind === 'skew') device.skewMs = value;
  if (kind === 'zone') device.timeZone = value;
  if (kind === 'link') phone.link = value;
  if (kind === 'kill') phone.kill();
  if (kind === 'reboot') {
    phone.reboot(value);
    truth.undatable ||= truth.provisional;
  }
  if (kind === 'crash' && phone.isRunning) await crash(phone, value);
  if (kind === 'use') await phone.use();
  if (kind === 'repeat')
    phone.system.callbacks.push({ activityName: value, callbackName: 'intervalDidStart' });
  if (kind === 'lose') {
    ios.queueCallbacks();
    phone.system.callbacks = [];
  }
  if (kind === 'revoke') {
    ios.revoke();
    Object.assign(truth, { picked: [], granted: false });
  }
  if (!['open', 'complete', 'joker', 'edit', 'grant'].includes(kind)) return;

  const earned = await openAndCheck(phone, truth);
  if (kind === 'complete' && !earned) {
    await phone.complete();
    truth.earnedAtMs = phone.world.trueMs;
  }
  if (kind === 'joker' && !(await refused(phone.spendJoker()))) truth.earnedAtMs = phone.world.trueMs;
  if (kind === 'grant') {
    await phone.app.shield.requestPermission();
    truth.granted = true;
  }
  if ((kind === 'edit' || kind === 'grant') && truth.granted) {
    const wasRefused = await refused(phone.select({ apps: value }));
    const { confirmed } = await phone.app.clock.read();
    if (String(value) !== String(truth.picked))
      expect(wasRefused).toBe(!(earned && confirmed) && truth.picked.length > 0);
    if (!wasRefused) truth.picked = value;
  }
  await openAndCheck(phone, truth);
}

test("once the app is opened, apps are open exactly when today's mission is completed or jokered", async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.boolean(),
      fc.array(event, { maxLength: 60, size: 'max' }),
      async (hasBootId, events) => {
        const phone = await createWorld('2026-03-04T12:00:00Z').newPhone({ hasBootId }).setUp();
        const truth = { picked: ['Clips', 'Feed'], granted: true, earnedAtMs: -Infinity };
        try {
          for (const next of events) {
            const blockedBefore = APPS.filter((app) => phone.blocks(app));
            const killed = !phone.isRunning;
            await play(phone, truth, next);
            // Only the running app, or Settings, ever lifts a block.
            if (killed && !phone.isRunning && truth.granted) {
              expect(blockedBefore.filter((app) => !phone.blocks(app))).toEqual([]);
            }
          }
          await openAndCheck(phone, truth);
        } finally {
          phone.kill();
        }
      },
    ),
    { seed: 5, numRuns: runs({ quick: 30, all: 100 }) },
  );
}, 600_000);
