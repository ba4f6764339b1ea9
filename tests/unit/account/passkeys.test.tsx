import * as Passkeys from 'react-native-passkeys';

import { Refusal } from '@/lib/rules/member';
import { authenticator, passkeysAvailable } from '@/lib/services/auth/passkeys';

jest.mock('react-native-passkeys', () => ({ create: jest.fn(), get: jest.fn(), isSupported: () => true }));

// The messages are those of ReactNativePasskeysModule.kt, and of PasskeyExceptions.swift as Expo passes them on.
const onIos = (name: string, reason: string) => `${name}: ${reason} (at ReactNativePasskeysModule.swift:445)`;
const UNKNOWN = onIos('UnknownException', 'An unknown exception occured');

function failing(call: 'create' | 'get', message: string, excludeCredentials: object[] = []) {
  jest.mocked(Passkeys[call]).mockRejectedValue(new Error(message));
  return authenticator[call]({ excludeCredentials } as never).catch((error) => error);
}

test.each([
  onIos('UserCancelledException', 'User cancelled the passkey interaction'),
  'UserCancelled',
  'DomError: NotAllowedError - dismissed',
])('a dismissed sheet is no error: %s', async (message) => {
  expect(await failing('create', message)).toBeNull();
});

test.each([
  ['get', 'NoCredentials', /no passkey.*e-mail code/],
  ['get', onIos('BiometricException', 'Biometrics must be enabled'), /Face ID/],
  ['get', 'Interrupted', /Try again/],
  ['get', 'NotConfigured', /not set up/],
  ['create', 'NotSupported', /not set up/],
  ['create', 'androidx.credentials.exceptions.CreateCredentialNoCreateOptionException', /not set up/],
  ['create', 'DomError: InvalidStateError - held', /already has a passkey/],
  ['create', UNKNOWN, /already has a passkey/],
] as const)('%s failing with "%s" is explained, and is no crash', async (call, message, advice) => {
  const error = await failing(call, message, [{ id: 'held' }]);
  expect(error).toBeInstanceOf(Refusal);
  expect(error.message).toMatch(advice);
});

test.each([
  ['create', UNKNOWN],
  ['get', UNKNOWN],
  ['get', onIos('NotConfiguredException', 'Your Apple app site association is not properly configured.')],
  ['get', 'DomError: SecurityError - The incoming request cannot be validated'],
] as const)('%s failing with "%s" is a fault to report', async (call, message) => {
  const error = await failing(call, message);
  expect(error).not.toBeInstanceOf(Refusal);
  expect(error.message).toMatch('E-mail codes still work');
});

test('a phone offers no passkey without an HTTPS server', () => {
  expect(passkeysAvailable()).toBe(false);
});
