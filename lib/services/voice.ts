import * as Speech from 'expo-speech';

export interface Voice {
  /** Speaks at once, and to the end: whatever is said meanwhile waits. */
  alert(text: string): void;
  /** Speaks at once, cutting off whatever is being said, other than an alert. */
  say(text: string): void;
  /** Speaks after whatever is being said. */
  sayNext(text: string): void;
  isSpeaking(): Promise<boolean>;
  hush(): void;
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

/** Long enough for a phone's engine to have started on an alert. */
const ALERT_CHECK_MS = 700;

/** Silent while muted, and on a device with no such voice. */
export function createVoice(isMuted: () => boolean): Voice {
  const chosen = Speech.getAvailableVoicesAsync().then(
    (voices) => chooseVoice(voices, Intl.DateTimeFormat().resolvedOptions().locale),
    () => undefined,
  );
  // Voices can take seconds to load. What was cut off meanwhile is never said.
  let turn = 0;
  /** What waits for an alert to end, or null while there is none. */
  let afterAlert: string[] | null = null;

  const isSpeaking = () => chosen.then(Speech.isSpeakingAsync).catch(() => false);

  function speak(text: string) {
    const ownTurn = turn;
    void chosen.then((voice) => {
      if (!voice || ownTurn !== turn || isMuted()) return;
      // In its own audio session iOS lowers the member's music instead of stopping it.
      Speech.speak(text, {
        voice: voice.identifier,
        language: voice.language,
        useApplicationAudioSession: false,
      });
    });
  }

  function hush() {
    turn++;
    afterAlert = null;
    Speech.stop().catch(() => undefined);
  }

  /** Asks the engine rather than trust `onDone`, which never comes for words that were not spoken. */
  async function awaitAlert() {
    const ownTurn = turn;
    do await new Promise((resolve) => setTimeout(resolve, ALERT_CHECK_MS));
    while (ownTurn === turn && (await isSpeaking()));
    if (ownTurn !== turn) return;
    afterAlert?.forEach(speak);
    afterAlert = null;
  }

  return {
    alert(text) {
      if (!afterAlert) {
        hush();
        afterAlert = [];
        void awaitAlert();
      }
      speak(text);
    },
    say(text) {
      if (afterAlert) afterAlert = [text];
      else {
        hush();
        speak(text);
      }
    },
    sayNext(text) {
      if (afterAlert) afterAlert.push(text);
      else speak(text);
    },
    isSpeaking: async () => afterAlert !== null || isSpeaking(),
    hush,
  };
}
