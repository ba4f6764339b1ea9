import type * as Speech from 'expo-speech';

import { chooseVoice, createVoice, lacksVoice } from '@/lib/services/voice';

import { engine } from './speech-engine';

jest.mock('expo-speech', () => jest.requireActual('./speech-engine').engine);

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
  beforeEach(() => jest.useFakeTimers());

  async function spoken(voices: Promise<Speech.Voice[]> | Speech.Voice[], muted = false) {
    engine.getAvailableVoicesAsync.mockReturnValueOnce(Promise.resolve(voices));
    const speaker = createVoice(() => muted);
    speaker.explain('A long way round');
    await jest.advanceTimersByTimeAsync(100);
    for (const count of ['1', '2', '3']) speaker.sayWhileTrue(count);
    await jest.advanceTimersByTimeAsync(500);
    speaker.say('Go lower');
    speaker.sayWhileTrue('4');
    await jest.advanceTimersByTimeAsync(5000);
    return { heard: engine.take(), lacksVoice: lacksVoice.getState() };
  }

  test('cuts off only an explanation, and drops a count that a later one has overtaken', async () => {
    expect(await spoken([voice('Samantha')])).toEqual({
      heard: ['cut off: A long way round', '1', '3', 'Go lower', '4'],
      lacksVoice: false,
    });
  });

  test('tells that there is no voice rather than use one on a network', async () => {
    expect(await spoken([voice('Cloud', 'en-US', { localService: false })])).toEqual({
      heard: [],
      lacksVoice: true,
    });
  });

  test('says nothing while muted', async () => {
    expect(await spoken([voice('Samantha')], true)).toEqual({ heard: [], lacksVoice: false });
  });

  test('tells that there is no voice when the list never comes', async () => {
    expect(await spoken(new Promise(() => {}))).toEqual({ heard: [], lacksVoice: true });
  });
});
