import * as Passkeys from 'react-native-passkeys';

import { authenticator, passkeysAvailable } from '@/lib/services/account/passkeys';

jest.mock('react-native-passkeys', () => ({ create: jest.fn(), isSupported: () => true }));

const failingWith = (message: string) => {
  jest.mocked(Passkeys.create).mockRejectedValue(new Error(message));
  return authenticator.create({} as never);
};

test.each([
  ['iOS', 'User cancelled the passkey interaction'],
  ['Android', 'UserCancelled'],
  ['Android', 'DomError: NotAllowedError - dismissed'],
])('a sheet dismissed on %s is no error: %s', async (_, message) => {
  await expect(failingWith(message)).resolves.toBeNull();
});

test('other failures say what to do', async () => {
  await expect(failingWith('DomError: InvalidStateError - held')).rejects.toThrow('already has a passkey');
  await expect(failingWith('NotConfigured')).rejects.toThrow('E-mail codes still work');
});

test('a phone offers no passkey without an HTTPS server', () => {
  expect(passkeysAvailable()).toBe(false);
});
