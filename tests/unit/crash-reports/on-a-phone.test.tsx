import { flush } from '@sentry/react-native';
import { NativeModules } from 'react-native';

import { setCrashUser, startCrashReports } from '@/lib/services/crash';

jest.mock('react-native', () => {
  const native = jest.requireActual('react-native');
  native.NativeModules.RNSentry = { initNativeSdk: jest.fn(), captureEnvelope: jest.fn() };
  return native;
});

test('on a phone, an uncaught error is sent from JavaScript, and the native SDK, which caches, never starts', async () => {
  jest.useFakeTimers({ advanceTimers: true });
  const fetch = (globalThis.fetch = jest.fn().mockResolvedValue({ status: 200, headers: new Map() }));
  let onUncaught = jest.fn();
  globalThis.ErrorUtils = {
    getGlobalHandler: () => onUncaught,
    setGlobalHandler: (next) => (onUncaught = next),
  };

  startCrashReports('http://key@127.0.0.1/1');
  setCrashUser('member-1');
  await onUncaught(new Error('No account for sam@example.com'), true);
  await flush();

  expect(fetch).toHaveBeenCalledTimes(1);
  expect(JSON.parse(fetch.mock.calls[0][1].body.split('\n')[2])).toMatchObject({
    level: 'fatal',
    tags: { os: 'ios' },
    user: { id: 'member-1' },
    exception: { values: [{ value: 'No account for [removed]' }] },
  });
  expect(NativeModules.RNSentry.initNativeSdk).not.toHaveBeenCalled();
  expect(NativeModules.RNSentry.captureEnvelope).not.toHaveBeenCalled();
});
