import assert from 'node:assert/strict';
import { test } from 'node:test';

import { source as axeSource } from 'axe-core';
import type { Page } from 'playwright-core';

import { needsChromium } from '../support/chromium';
import { tourAsMember, tourAsNewcomer } from '../support/tour';

const AXE = `axe.run({ resultTypes: ['violations'] }).then(({ violations }) => violations
  .filter(({ impact }) => impact === 'serious' || impact === 'critical')
  .flatMap(({ id, nodes }) => nodes.map(({ html }) => id + ': ' + html.slice(0, 160))))`;

/** Anything that takes a press has a role, and room for a thumb. */
const CONTROLS = `[...document.querySelectorAll('[tabindex="0"], button, input')].flatMap((control) => {
  if (!control.checkVisibility() || getComputedStyle(control).overflowY === 'auto') return [];
  const { width, height } = control.getBoundingClientRect();
  const name = control.ariaLabel ?? control.textContent;
  // A dialog's focus trap ends in two empty elements, which take no press.
  if (width * height === 0) return [];
  if (!control.role && !control.matches('button, input')) return ['no role: ' + name];
  return control.role !== 'dialog' && Math.min(width, height) < 43.5 ? ['too small: ' + name] : [];
})`;

/** Text that leaves the screen sideways, or a box that hides it and does not scroll. */
const CUT_OFF = `(() => {
  const cut = [];
  const walker = document.createTreeWalker(document.getElementById('root'), NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const { currentNode: text } = walker;
    if (!text.data.trim() || !text.parentElement.checkVisibility()) continue;
    const range = document.createRange();
    range.selectNodeContents(text);
    const line = range.getBoundingClientRect();
    if (line.width === 0) continue;
    let scrolls = false;
    for (let box = text.parentElement; box; box = box.parentElement) {
      const { overflowX, overflowY } = getComputedStyle(box);
      const edge = box.getBoundingClientRect();
      scrolls ||= overflowY === 'auto' || overflowY === 'scroll';
      const sideways = overflowX === 'hidden' && (line.left < edge.left - 1 || line.right > edge.right + 1);
      const upright = !scrolls && overflowY === 'hidden' && (line.top < edge.top - 4 || line.bottom > edge.bottom + 4);
      if (sideways || upright) { cut.push('cut off: ' + text.data); break; }
    }
  }
  return cut;
})()`;

async function faultsOf(page: Page): Promise<string[]> {
  const size = page.viewportSize()!;
  const frame = () =>
    page.evaluate('new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn)))');
  const faults = await page.evaluate<string[]>(CONTROLS);

  await page.evaluate(`if (!window.axe) { ${axeSource} }`);
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await frame();
    faults.push(...(await page.evaluate<string[]>(AXE)).map((fault) => `${colorScheme}, ${fault}`));
  }

  await page.setViewportSize({ width: 320, height: 568 });
  await page.evaluate("document.documentElement.style.fontSize = '200%'");
  await frame();
  await frame();
  faults.push(...(await page.evaluate<string[]>(CUT_OFF)));
  await page.evaluate("document.documentElement.style.fontSize = ''");
  await page.setViewportSize(size);
  return faults;
}

for (const [who, tour] of Object.entries({ newcomer: tourAsNewcomer, member: tourAsMember })) {
  test(
    `a ${who}'s screens pass axe in both themes, and hold doubled text at 320 px`,
    { skip: needsChromium.skip || (!process.env.TEST_ALL && 'axe runs in `npm run test:all`') },
    async (t) => {
      const faults: string[] = [];
      await tour(
        async (screen, page) => faults.push(...(await faultsOf(page)).map((fault) => `${screen}: ${fault}`)),
        {
          reducedMotion: true,
        },
      );
      assert.deepEqual(faults, []);
    },
  );
}
