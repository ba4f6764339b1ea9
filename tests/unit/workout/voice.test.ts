import * as Speech from 'expo-speech';

import { chooseVoice, createVoice } from '@/lib/services/voice';

jest.mock('expo-speech', () => ({
  getAvailableVoicesAsync: jest.fn(),
  speak: jest.fn(),
  stop: async () => {},
}));

const voice = (identifier: string, language = 'en-US', more = {}) =>
  ({ identifier, language, ...more }) as Speech.Voice;

test.each([
  [
    'a browser',
    [voice('Cloud', 'en-GB', { localService: false }), voice('Local', 'en-US', { localService: true })],
  ],
  [
    'Android',
    [voice('en-gb-x-rjs-network', 'en-GB'), voice('en-GB-language', 'en-GB'), voice('en-us-x-sfg-local')],
  ],
  ['iOS', [voice('com.apple.speech.synthesis.voice.Bells'), voice('com.apple.voice.compact.en-US.Samantha')]],
  ['a device with its own accent', [voice('Anna', 'de-DE'), voice('Samantha'), voice('Daniel', 'en-GB')]],
])('chooses an ordinary English voice that needs no network in %s', (_, voices) => {
  expect(chooseVoice(voices, 'en-GB')).toBe(voices.at(-1));
});

describe('speaking', () => {
  async function spoken(voices: Speech.Voice[], muted: boolean) {
    jest.mocked(Speech.speak).mockClear();
    jest.mocked(Speech.getAvailableVoicesAsync).mockResolvedValue(voices);
    const speaker = createVoice(() => muted);
    speaker.say('1');
    speaker.say('2');
    speaker.sayNext('Go lower');
    await new Promise((resolve) => setTimeout(resolve));
    return jest.mocked(Speech.speak).mock.calls.map(([text, options]) => `${options!.voice}: ${text}`);
  }

  test('drops a count that a later one has overtaken', async () => {
    expect(await spoken([voice('Samantha')], false)).toEqual(['Samantha: 2', 'Samantha: Go lower']);
  });

  test('says nothing while muted', async () => {
    expect(await spoken([voice('Samantha')], true)).toEqual([]);
  });

  test('says nothing rather than use a network voice', async () => {
    expect(await spoken([voice('Cloud', 'en-US', { localService: false })], false)).toEqual([]);
  });
});
