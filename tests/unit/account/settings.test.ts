import { readSettings } from '@/server/settings';

test('with nothing set, the server stays on loopback and trusts no proxy', () => {
  expect(readSettings({ PORT: ' ', SMTP_URL: '' })).toMatchObject({
    production: false,
    host: '127.0.0.1',
    port: 8787,
    smtpUrl: undefined,
    proxyHops: 0,
  });
});

test.each([
  [{ PORT: 'eighty' }, 'PORT: must be a port number'],
  [{ AUTH_SECRET: 'short' }, 'AUTH_SECRET: must have at least 32 characters'],
  [{ SMTP_URL: 'mail.example.com' }, 'SMTP_URL: must be an smtp://'],
  [{ DATABASE_URL: 'mysql://localhost' }, 'DATABASE_URL: must start with postgres://'],
  [{ OPERATOR_EMAIL: 'example.com/help' }, 'OPERATOR_EMAIL: must be an e-mail address'],
  [{ ANDROID_CERT_SHA256: 'AB:CD' }, 'ANDROID_CERT_SHA256: must be fingerprints'],
  [{ NODE_ENV: 'production', SMTP_URL: 'smtp://localhost' }, 'In production, set AUTH_SECRET.'],
  [{ NODE_ENV: 'production', AUTH_SECRET: 's'.repeat(32) }, 'In production, set SMTP_URL.'],
])('%j is refused by name', (environment, message) => {
  expect(() => readSettings(environment)).toThrow(message);
});
