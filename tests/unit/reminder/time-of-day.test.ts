import fc from 'fast-check';

import { parseTimeOfDay } from '@/lib/services/notifier/time-of-day';

test.each([
  ['7:30', '07:30'],
  ['07.30', '07:30'],
  ['7,30', '07:30'],
  [' 7 : 30 ', '07:30'],
  ['730', '07:30'],
  ['130', '01:30'],
  ['1930', '19:30'],
  ['19h30', '19:30'],
  ['19h', '19:00'],
  ['7', '07:00'],
  ['0:00', '00:00'],
  ['7pm', '19:00'],
  ['7:05 P.M.', '19:05'],
  ['7:05\u202fPM', '19:05'],
  ['12am', '00:00'],
  ['12:15 pm', '12:15'],
])('%j is %s', (typed, time) => expect(parseTimeOfDay(typed)).toBe(time));

test.each(['', ' ', '24:00', '7:60', '7:5', '7:', '13pm', '0am', '-1', '99', 'soon', '7:30:15', '7:300'])(
  '%j is no time',
  (typed) => expect(parseTimeOfDay(typed)).toBeNull(),
);

test("every minute of the day is read back from both clocks' spelling", () => {
  const spellings = ['en-US', 'en-GB', 'fi-FI'].map(
    (locale) => new Intl.DateTimeFormat(locale, { timeStyle: 'short', timeZone: 'UTC' }),
  );
  for (let ms = 0; ms < 86_400_000; ms += 60_000) {
    const time = new Date(ms).toISOString().slice(11, 16);
    expect(spellings.map((spelling) => parseTimeOfDay(spelling.format(ms)))).toEqual([time, time, time]);
  }
});

test('whatever is accepted is a time that a profile can hold', () => {
  const typed = fc.string({ unit: fc.constantFrom(...'0123456789:., hapm'), maxLength: 7 });
  fc.assert(
    fc.property(typed, (text) => /^([01]\d|2[0-3]):[0-5]\d$/.test(parseTimeOfDay(text) ?? '00:00')),
    { seed: 7, numRuns: 5000 },
  );
});
