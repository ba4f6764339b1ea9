import * as Speech from 'expo-speech';
import { createStore } from 'zustand/vanilla';

/** Speaks one thing at a time. Only an explanation is cut off by what follows, unless that is an alert. */
export interface Voice {
  /** Speaks at once, or after another alert. */
  alert(text: string): void;
  say(text: string): void;
  /** Is dropped if there is something newer to say before its turn comes. */
  sayWhileTrue(text: string): void;
  /** Is long, and gives way to whatever follows. */
  explain(text: string): void;
  isSpeaking(): boolean;
  hush(): void;
}

interface Line {
  kind: 'alert' | 'say' | 'sayWhileTrue' | 'explain';
  text: string;
}

/** Browsers flag the voices that speak from a server; Android names them `-network`, or `-language` if they may. Those of iOS are all local. */
const isOnDevice = (voice: Speech.Voice | Speech.WebVoice): boolean =>
  'localService' in voice ? voice.localService : !/-(network|language)$/.test(voice.identifier);

/** iOS lists joke and robot voices beside its ordinary ones. */
const isNovelty = ({ identifier }: Speech.Voice): boolean => /speech\.synthesis|eloquence/.test(identifier);

/** An ordinary English voice that needs no network, in the device's own accent if there is one. */
export function chooseVoice(voices: Speech.Voice[], locale: string): Speech.Voice | undefined {
  const usable = voices.filter(
    (voice) => /^en\b/i.test(voice.language) && isOnDevice(voice) && !isNovelty(voice),
  );
  const speaking = (language: string) => usable.find((voice) => voice.language === language);
  return speaking(locale) ?? speaking('en-US') ?? usable[0];
}

/** A browser with no voices never answers. */
const SEARCH_LIMIT_MS = 3000;

/** Whether the latest search found no such voice. */
export const lacksVoice = createStore<boolean>(() => false);

export async function findVoice(): Promise<Speech.Voice | undefined> {
  const limit = setTimeout(() => lacksVoice.setState(true), SEARCH_LIMIT_MS);
  const voice = await Speech.getAvailableVoicesAsync()
    .then((voices) => chooseVoice(voices, Intl.DateTimeFormat().resolvedOptions().locale))
    .catch(() => undefined);
  clearTimeout(limit);
  lacksVoice.setState(!voice);
  return voice;
}

/** The engine is asked, because `onDone` never comes for words that were not spoken. */
const SILENCE_CHECK_MS = 100;

/** Silent while muted, and on a device with no such voice. */
export function createVoice(isMuted: () => boolean): Voice {
  const chosen = findVoice();
  /** The first is being spoken, once the voice has been found. */
  let lines: Line[] = [];

  async function speakFirst() {
    const [line] = lines;
    const voice = await chosen;
    if (!line || line !== lines[0]) return;
    if (voice && !isMuted()) {
      // In its own audio session iOS lowers the member's music instead of stopping it.
      const { identifier, language } = voice;
      Speech.speak(line.text, { voice: identifier, language, useApplicationAudioSession: false });
      do await new Promise((resolve) => setTimeout(resolve, SILENCE_CHECK_MS));
      while (line === lines[0] && (await Speech.isSpeakingAsync().catch(() => false)));
    }
    if (line !== lines[0]) return;
    lines.shift();
    void speakFirst();
  }

  function replaceLines(next: Line[]) {
    const [speaking] = lines;
    lines = next;
    if (next[0] === speaking) return;
    if (speaking) Speech.stop().catch(() => undefined);
    void speakFirst();
  }

  const adding = (kind: Line['kind'], keeps: (line: Line, index: number) => boolean) => (text: string) =>
    replaceLines([...lines.filter(keeps), { kind, text }]);
  const isOwed = ({ kind }: Line, index: number) =>
    kind === 'sayWhileTrue' ? index === 0 : kind !== 'explain';

  return {
    alert: adding('alert', ({ kind }) => kind === 'alert'),
    say: adding('say', isOwed),
    sayWhileTrue: adding('sayWhileTrue', isOwed),
    explain: adding('explain', isOwed),
    isSpeaking: () => lines.length > 0,
    hush: () => replaceLines([]),
  };
}
