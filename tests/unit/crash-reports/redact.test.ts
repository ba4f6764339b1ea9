import fc from 'fast-check';

import { redactText } from '@/lib/services/crash/redact';

test.each([
  ['No account for Sam.Lee@example.com here', 'No account for [removed] here'],
  ['GET https://api.example.com/profile?email=a%40b failed', 'GET [removed] failed'],
  ['connect 192.168.1.20 refused', 'connect [removed] refused'],
  ['Authorization: bearer secret', 'Authorization: [removed]'],
  ['Code 482913 is wrong', 'Code [removed] is wrong'],
  ['Bad pose {"x":0.51,"y":0.3}', 'Bad pose [removed]'],
  ['Bad frame 12, 200, 31, 7 given', 'Bad frame [removed] given'],
  ['Error code 13: database or disk is full', 'Error code 13: database or disk is full'],
  ["Cannot read property 'targets' of undefined", "Cannot read property 'targets' of undefined"],
])('%s', (message, sent) => expect(redactText(message)).toBe(sent));

test('no e-mail address or token survives, whatever surrounds it', () => {
  const token = fc
    .uint8Array({ minLength: 24, maxLength: 64 })
    .map((bytes) => Buffer.from(bytes).toString('base64url'));
  fc.assert(
    fc.property(
      fc.string(),
      fc.oneof(fc.emailAddress(), fc.uuid(), token),
      fc.string(),
      (before, secret, after) => {
        const sent = redactText(before + secret + after);
        return !sent.includes('@') && !sent.includes(secret.slice(0, 12));
      },
    ),
    { seed: 7, numRuns: 1000 },
  );
});

test('a long message is cut short', () => expect(redactText('word '.repeat(100_000))).toHaveLength(300));
