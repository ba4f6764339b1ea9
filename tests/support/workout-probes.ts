import type { Page } from 'playwright-core';

/**
 * Watches a page from outside, through the browser's own interfaces: the frames read for the model, React's
 * commits, speech, tones, vibration and wake locks. It must run before the app does.
 */
export const PROBES = `{
  const probes = (window.probes = { frames: 0, commits: 0, spoken: [], tones: [], taps: 0, wakeLocks: 0 });
  const { getImageData } = OffscreenCanvasRenderingContext2D.prototype;
  OffscreenCanvasRenderingContext2D.prototype.getImageData = function (...area) {
    probes.frames++;
    return getImageData.apply(this, area);
  };
  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = { supportsFiber: true, inject: () => 1, onCommitFiberRoot: () => probes.commits++ };
  window.SpeechSynthesisUtterance = class {};
  speechSynthesis.getVoices = () => [
    { voiceURI: 'remote', lang: 'en-US', localService: false },
    { voiceURI: 'local', lang: 'en-US', localService: true },
  ];
  speechSynthesis.speak = ({ voice, text }) => probes.spoken.push(voice.voiceURI + ': ' + text);
  HTMLAudioElement.prototype.play = async function () {
    probes.tones.push(/(\\w+)\\.[^/]*$/.exec(this.src)[1]);
  };
  navigator.vibrate = () => ++probes.taps;
  navigator.wakeLock.request = async () => (probes.wakeLocks++, { release: () => probes.wakeLocks-- });
}`;

export interface Probes {
  frames: number;
  commits: number;
  spoken: string[];
  tones: string[];
  taps: number;
  wakeLocks: number;
}

export const readProbes = (page: Page): Promise<Probes> => page.evaluate('window.probes');

/** Sends the app to the background, or brings it back. */
export const setHidden = (page: Page, hidden: boolean) =>
  page.evaluate((hidden) => {
    Object.defineProperty(document, 'visibilityState', {
      value: hidden ? 'hidden' : 'visible',
      configurable: true,
    });
    document.dispatchEvent(new Event('visibilitychange'));
  }, hidden);
