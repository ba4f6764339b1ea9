import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';

import alert from '@/assets/sounds/alert.wav';
import done from '@/assets/sounds/done.wav';
import exhale from '@/assets/sounds/exhale.wav';
import inhale from '@/assets/sounds/inhale.wav';
import tick from '@/assets/sounds/tick.wav';

const FILES = { tick, done, alert, inhale, exhale };

export type Tone = keyof typeof FILES;

/** Made at a tone's first use, and kept for the life of the app. */
const players: Partial<Record<Tone, AudioPlayer>> = {};

async function play(tone: Tone) {
  let player = players[tone];
  if (!player) {
    // Otherwise iOS shuts its audio session after each tone, and is slow to start the next.
    player = players[tone] = createAudioPlayer(FILES[tone], { keepAudioSessionActive: true });
    // The member has asked for the sound, and their music should carry on beneath it.
    await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
  }
  await player.seekTo(0);
  player.play();
}

/** A phone that cannot play, as during a call, loses nothing else. */
export const playTone = (tone: Tone): void => void play(tone).catch(() => undefined);
