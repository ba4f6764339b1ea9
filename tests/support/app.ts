import type { Page } from 'playwright-core';

import type { AccountRecord } from '@/types/records';

import { newAddress, runningClock, startBackend } from './backend';
import { launchChromium } from './chromium';

/** A Wednesday. */
export const DEFAULT_DATE = '2026-03-04';
export const DEFAULT_AT = `${DEFAULT_DATE}T12:00:00Z`;

export interface PhoneOptions {
  camera?: string | null;
  colorScheme?: 'light' | 'dark';
  width?: number;
  height?: number;
  /** Where the clocks of the browser and the server start. Both then run. */
  at?: string | number | Date;
  timeZone?: string;
  reducedMotion?: boolean | 'reduce' | 'no-preference';
  /** What the account holds on the server before this phone signs in. */
  history?: readonly AccountRecord[];
  /** False stays on Welcome. */
  signedIn?: boolean;
  /** Runs in each page before the app does. */
  initScript?: string;
}

/** Signs in from the Welcome screen, and waits until it has gone. */
export async function signInByCode(
  page: Page,
  email: string,
  codeFor: (email: string) => string | Promise<string>,
) {
  await page.getByLabel('E-mail address').fill(email);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  const field = page.getByRole('textbox', { name: 'Code' });
  await field.waitFor();
  await field.fill(await codeFor(email));
  await field.waitFor({ state: 'hidden' });
}

/**
 * Opens the browser build (`npm run build:web`) at phone size against the real server, and signs in.
 * It ends on Onboarding, or on Home if there is a history.
 */
export async function openApp({
  camera,
  colorScheme,
  width = 390,
  height = 844,
  at = DEFAULT_AT,
  timeZone = 'UTC',
  reducedMotion,
  history = [],
  signedIn = true,
  initScript,
}: PhoneOptions = {}) {
  const clock = runningClock(at);
  let jumping: Promise<unknown> | undefined;
  const [backend, browser] = await Promise.all([
    startBackend({ now: clock.now, webRoot: 'dist/web', gate: () => jumping }),
    launchChromium(camera),
  ]);
  const context = await browser.newContext({
    viewport: { width, height },
    colorScheme,
    timezoneId: timeZone,
    permissions: camera === null ? [] : ['camera'],
    reducedMotion: reducedMotion === true ? 'reduce' : reducedMotion || undefined,
  });
  context.setDefaultTimeout(60_000);

  const app = {
    page: undefined as unknown as Page,
    context,
    backend,
    email: newAddress(),
    /** The server's time, in epoch milliseconds. */
    now: clock.now,

    /** Moves both clocks. The server answers nothing in between, so the app never sees them apart. */
    async passTime(ms: number) {
      jumping = context.clock.fastForward(Math.round(ms)).then(() => clock.pass(ms));
      await jumping;
    },

    /** Closes the app and opens it again on the same storage. The new page is returned, and becomes `page`. */
    async relaunch(whileClosed?: () => unknown): Promise<Page> {
      await app.page?.close();
      await whileClosed?.();
      app.page = await context.newPage();
      await app.page.goto(backend.url);
      // Playwright's timers can stall in a page opened over 24 days into the test. A jump restarts them.
      await context.clock.fastForward(0);
      return app.page;
    },

    signIn: (email?: string): Promise<void> => signInByCode(app.page, email ?? app.email, backend.codeFor),

    async close() {
      await browser.close();
      await backend.close();
    },
  };

  try {
    if (history.length > 0) await (await backend.signIn(app.email)).put(history);
    // Starting the browser takes a varying time, which a test near midnight can't spare.
    clock.pass(new Date(at).getTime() - clock.now());
    await context.clock.install({ time: clock.now() });
    if (initScript) await context.addInitScript(initScript);
    await app.relaunch();
    if (signedIn) await app.signIn();
  } catch (error) {
    await app.close();
    throw error;
  }
  return app;
}

export type App = Awaited<ReturnType<typeof openApp>>;
