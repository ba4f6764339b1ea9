import fc from 'fast-check';
import { domainToASCII } from 'node:url';
import { z } from 'zod';

import { codeSchema, emailSchema, parseWholeNumber, readableAddress } from '@/types/input';

const SEEDED = { seed: 15, numRuns: 500 };

/** Every decimal numbering system that ICU knows, as a way to write a string of digits. */
const SCRIPTS = Intl.supportedValuesOf('numberingSystem')
  .map((numberingSystem) => new Intl.NumberFormat('en', { numberingSystem }))
  .filter((format) => /^\p{Nd}$/u.test(format.format(1)))
  .map((format) => (digits: string) => digits.replace(/\d/g, (digit) => format.format(Number(digit))));

describe('an address', () => {
  test.each([
    ['r&d@example.com', 'r&d@example.com'],
    ["a!#$%&'*+/=?^_`{|}~-z@example.com", "a!#$%&'*+/=?^_`{|}~-z@example.com"],
    ['me@münchen.de', 'me@xn--mnchen-3ya.de'],
    ['ME@MU\u0308NCHEN.DE', 'me@xn--mnchen-3ya.de'],
    ['me@xn--mnchen-3ya.de', 'me@xn--mnchen-3ya.de'],
    ['почта@пример.рф', 'почта@xn--e1afmkfd.xn--p1ai'],
    ['Jose\u0301@example.com', 'josé@example.com'],
    ['\u202Ame@example.com\u202C', 'me@example.com'],
    ['\uFEFF\u200Fme\u200B@exam\u00ADple.com\u00A0\n', 'me@example.com'],
    ['ｍｅ＠ｅｘａｍｐｌｅ。ｃｏｍ', 'me@example.com'],
    ['o’brien@example.com', "o'brien@example.com"],
    ['me@example.com.', 'me@example.com'],
    ['mailto:me@example.com', 'me@example.com'],
    ['Doe, Jo <Me@Example.com>,', 'me@example.com'],
  ])('%j is read as %s', (typed, address) => {
    expect(emailSchema.parse(typed)).toBe(address);
  });

  test.each([
    '',
    'me',
    'me@example',
    '@example.com',
    'me@@example.com',
    'me@example..com',
    'me.@example.com',
    'jo doe@example.com',
    'me@example,com',
    'me@192.0.2.1',
    'a@example.com, b@example.com',
    'a@example.com <b@example.com>',
    'a@example.com\r\nBcc: b@example.com',
    'a\0@example.com',
    `${'a'.repeat(243)}@example.com`,
    'a'.repeat(60_000),
  ])('number %# is refused, with one reason', (typed) => {
    expect(emailSchema.safeParse(typed).error?.issues.map(({ message }) => message)).toEqual([
      'Enter an e-mail address, like name@example.com.',
    ]);
  });

  test('that the first release took keeps its spelling, and so its account', () => {
    const released = z.string().trim().toLowerCase().max(254).pipe(z.email());
    fc.assert(
      fc.property(fc.stringMatching(z.regexes.email), (typed) => {
        fc.pre(released.safeParse(typed).success);
        expect(emailSchema.parse(typed)).toBe(released.parse(typed));
      }),
      SEEDED,
    );
  });

  test('has the domain that a browser would look up, however often it is read or shown', () => {
    const label = fc.string({ unit: fc.constantFrom(...'aZüÜßéñçøΣσςЖж例えｅＡ한ก'), minLength: 2 });
    fc.assert(
      fc.property(label, label, label, (mailbox, name, ending) => {
        const address = emailSchema.parse(`${mailbox}@${name}.${ending}`);
        expect(address.split('@')[1]).toBe(domainToASCII(`${name}.${ending}`));
        expect(emailSchema.parse(address)).toBe(address);
        expect(emailSchema.parse(readableAddress(address))).toBe(address);
      }),
      SEEDED,
    );
  });

  test('is shown as its owner writes it', () => {
    expect(readableAddress('me@xn--mnchen-3ya.de')).toBe('me@münchen.de');
    expect(readableAddress('me@xn--9.de')).toBe('me@xn--9.de');
  });
});

describe('a code', () => {
  test.each([
    '012345.',
    ' 012 345\n',
    '012-345',
    '012–345',
    '٠١٢٣٤٥',
    '０１２３４５。',
    '\u200E012345\u200F',
    '012345 is your Workout Blocker code',
    'Your sign-in code is 012345.\n\nIt works once, for 10 minutes.',
  ])('is found in %j', (typed) => {
    expect(codeSchema.parse(typed)).toBe('012345');
  });

  test.each(['', '01234', '0123456', '012a345', '012345 or 543210'])('is not found in %j', (typed) => {
    expect(codeSchema.safeParse(typed).error?.issues.map(({ message }) => message)).toEqual([
      'Enter the six digits from the e-mail.',
    ]);
  });
});

test("codes and numbers take every script's digits", () => {
  expect(SCRIPTS.length).toBeGreaterThan(50);
  for (const write of SCRIPTS) {
    expect(codeSchema.parse(write('012345'))).toBe('012345');
    expect(parseWholeNumber(write('6789'))).toBe(6789);
  }
});

test.each([
  [' 34 ', 34],
  ['\u200F٣٤', 34],
  ['34.', 34],
  ['', NaN],
  ['34.5', NaN],
  ['-34', NaN],
  ['3 4', NaN],
  ['3e1', NaN],
])('the whole number in %j is %d', (typed, number) => {
  expect(parseWholeNumber(typed)).toBe(number);
});
