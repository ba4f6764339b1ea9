import { create } from 'zustand';

import { deviceTime } from '@/lib/services/clock/device';

import type { ScreenTime } from '../library';
import { createIphone } from './iphone';
import { newSystem, type System } from './system';

const STORAGE_KEY = 'simulated-iphone';

/** Holds the way to answer the system's prompt while that is shown. */
export const useSystemPrompt = create<{ answer: ((allow: boolean) => void) | null }>(() => ({
  answer: null,
}));

const askMember = () =>
  new Promise<boolean>((answer) => useSystemPrompt.setState({ answer })).finally(() =>
    useSystemPrompt.setState({ answer: null }),
  );

const stored = localStorage.getItem(STORAGE_KEY);
const system = stored ? (JSON.parse(stored) as System) : newSystem();

export const iphone = createIphone(system, { device: deviceTime, askMember });

/** Each call is followed by what iOS would do next, and the result outlives the page. */
function persistent(library: ScreenTime): ScreenTime {
  const settle = () => {
    iphone.deliverCallbacks();
    localStorage.setItem(STORAGE_KEY, JSON.stringify(system));
  };
  const calls = Object.entries(library as Record<string, (...args: never[]) => unknown>).map(
    ([name, call]) => [
      name,
      (...args: never[]) => {
        queueMicrotask(settle);
        return call(...args);
      },
    ],
  );
  return Object.fromEntries(calls) as ScreenTime;
}

iphone.wake();
export const screenTime = persistent(iphone.launch());
iphone.announce();
