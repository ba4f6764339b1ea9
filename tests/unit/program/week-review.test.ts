import { adjustmentSentence, targetChange } from '@/components/home/wording';
import { shiftDate } from '@/lib/rules/time/dates';
import { historyBefore } from '@/tests/support/history';
import { completeMission, createPhone } from '@/tests/support/training-rig';

const MONDAY = '2027-03-08';

async function morningAfter(days: string, date = MONDAY) {
  const phone = createPhone(`${date}T08:00:00Z`);
  return { phone, today: await phone.training.openAccount('member', historyBefore(date, days)) };
}

test.each([
  ['CCCCCCC', 'You completed 7 of 7 missions last week, so difficulty rises from 4 to 6.'],
  ['CCCJCCC', 'You completed 6 of 6 missions last week, so difficulty rises from 4 to 6.'],
  ['CCCCMMC', 'You completed 5 of 7 missions last week, so difficulty eases from 4 to 3.'],
  ['MMMMMMM', 'No mission was completed last week, so difficulty eases from 4 to 2.'],
  ['M'.repeat(21), 'No mission was completed last week, and difficulty stays at 1, the gentlest.'],
  ['C'.repeat(63), 'You completed 7 of 7 missions last week, and difficulty stays at 20, the top.'],
  ['', null],
])("Monday's card after %s", async (days, sentence) => {
  expect(adjustmentSentence((await morningAfter(days)).today)).toBe(sentence);
});

test.each([
  ['CCCCCC', 'You completed 6 of 6 missions last week, so difficulty rises from 4 to 6.'],
  ['CCMCMC', 'You completed 4 of 6 missions since joining and missed 2, so difficulty eases from 4 to 3.'],
  ['MMMMMM', 'No mission was completed last week, so difficulty eases from 4 to 2.'],
  ['CMM', 'You completed 1 of 3 missions since joining and missed 2, so difficulty eases from 4 to 2.'],
  [
    'CMCMCM',
    'You completed 3 of 6 missions since joining and missed 3. That was also a short week, so difficulty eases from 4 to 2.',
  ],
  [
    'CCJCCC',
    'You completed 5 of 5 missions since joining. That was a short week, so difficulty eases from 4 to 3.',
  ],
  [
    'C',
    'You completed 1 of 1 mission since joining. That was a short week, so difficulty eases from 4 to 2.',
  ],
])('a short first week of %s is blamed only for what it changed', async (days, sentence) => {
  expect(adjustmentSentence((await morningAfter(days)).today)).toBe(sentence);
});

test('the card says what the change means for a target', async () => {
  const { today } = await morningAfter('CCCCCCC');
  const targets = [{ exerciseId: 'squat', target: 23, done: 0 }];
  expect(targetChange({ ...today, mission: { ...today.mission, targets } })).toBe(
    'Squats: 23 reps in place of 20',
  );
  expect(targetChange((await morningAfter('C'.repeat(63))).today)).toBeNull();
});

test('the card stays past Monday until a mission of the new week is done', async () => {
  const { phone, today } = await morningAfter('CCCCCCCM', shiftDate(MONDAY, 1));
  expect(adjustmentSentence(today)).toMatch(/rises from 4 to 6/);
  expect(adjustmentSentence(await completeMission(phone.training))).toBeNull();
});

test.each([
  [{ level: 'advanced' }, 12],
  [{ easier: true }, 4],
])('the card names the edit %j when that set the difficulty', async (edit, difficulty) => {
  const { phone } = await morningAfter('C'.repeat(13), shiftDate(MONDAY, -1));
  await phone.training.editProfile(edit);
  phone.passTo(`${MONDAY}T08:00:00Z`);
  expect(adjustmentSentence(await phone.today())).toBe(
    `Difficulty is now ${difficulty}, after your change to the program.`,
  );
});
