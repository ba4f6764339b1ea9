import { serve } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import type { AddressInfo } from 'node:net';

import { launchChromium } from './chromium';

export interface PhoneOptions {
  camera?: string | null;
  colorScheme?: 'light' | 'dark';
  width?: number;
  height?: number;
}

/** Opens the browser build (`npm run build:web`) at phone size, signed in and not yet onboarded. */
export async function openApp({ camera, colorScheme, width = 390, height = 844 }: PhoneOptions = {}) {
  const site = new Hono().use(
    serveStatic({ root: 'dist/web' }),
    serveStatic({ path: 'dist/web/index.html' }),
  );
  const server = serve({ fetch: site.fetch, port: 0, hostname: '127.0.0.1' });
  await new Promise((resolve) => server.once('listening', resolve));
  const browser = await launchChromium(camera);
  const context = await browser.newContext({ viewport: { width, height }, colorScheme, timezoneId: 'UTC' });
  context.setDefaultTimeout(60_000);
  const page = await context.newPage();
  await page.goto(`http://localhost:${(server.address() as AddressInfo).port}/`);
  return {
    page,
    async close() {
      await browser.close();
      server.close();
    },
  };
}
