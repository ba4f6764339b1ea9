import { html } from 'hono/html';

import { privacySections, type Operator } from '@/lib/utils/privacy';

/** The public copy that an app store asks for. `html` escapes what is put into it. */
export const privacyPage = (operator: Operator) =>
  html`<!doctype html>
    <html lang="en">
      <meta charset="utf-8" />
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <meta name="color-scheme" content="light dark" />
      <title>Privacy in Workout Blocker</title>
      <style>
        main {
          max-width: 36rem;
          margin: auto;
          padding: 0.5rem;
          font:
            1rem/1.5 system-ui,
            sans-serif;
          overflow-wrap: anywhere;
        }
      </style>
      <main>
        <h1>Privacy in Workout Blocker</h1>
        ${privacySections(operator).map(
          ({ title, paragraphs }) =>
            html`<h2>${title}</h2>
              ${paragraphs.map((text) => html`<p>${text}</p>`)}`,
        )}
      </main>
    </html>`;
