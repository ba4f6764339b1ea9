import assert from 'node:assert/strict';
import { test } from 'node:test';

import { openApp } from '@/tests/support/app';
import { needsChromium } from '@/tests/support/chromium';
import { puppetCamera } from '@/tests/support/figure-camera';
import { historyBefore } from '@/tests/support/history';
import { ceremony, promotedTo, shownXp, withSquatsLeft } from '@/tests/support/ladder';
import { exactly, press } from '@/tests/support/page';
import { doSquats } from '@/tests/support/workout';

const TODAY = '2026-03-06';

/** Keeps every state of every XP bar, with the text of its card. */
const RECORD_RANK_CARDS = `window.rankCards = [];
  new MutationObserver(() => document.querySelectorAll('[aria-label^="XP to "]').forEach((bar) =>
    rankCards.push([bar.ariaLabel, Number(bar.ariaValueNow), bar.parentElement.textContent]),
  )).observe(document, { subtree: true, attributeFilter: ['aria-valuenow'] });`;

test('Rank up', needsChromium, async (t) => {
  const history = withSquatsLeft(historyBefore(TODAY, 'JCCC', { level: 'intermediate' }), TODAY, 1);
  const { page, close } = await openApp({ at: `${TODAY}T09:00:00Z`, history });
  t.after(close);
  await page.getByRole('heading', { name: 'Recruit' }).waitFor();
  assert.equal(await shownXp(page), 190);

  await page.evaluate(RECORD_RANK_CARDS);
  const member = await puppetCamera(page);
  await press(page, 'Resume');
  await doSquats(page, member, 1);
  await promotedTo(page, 'Trainee').waitFor();
  const cards = await page.evaluate<[string, number, string][]>('rankCards');
  assert.ok(
    cards.some(([, xp]) => xp > 190 && xp < 200),
    'The bar climbs as Recruit first',
  );
  for (const [goal, xp, text] of cards) {
    assert.equal(goal, xp < 200 ? 'XP to Trainee' : 'XP to Cadet');
    assert.match(text, new RegExp(`${xp < 200 ? 'Recruit' : 'Trainee'}Rank . of 10${xp} XP`));
  }

  await press(page, 'Continue');
  await ceremony(page).waitFor({ state: 'hidden' });

  await page.getByRole('heading', { name: 'Mission complete' }).waitFor();
  await page.getByRole('heading', { name: 'Trainee' }).waitFor();
  await exactly(page, `+${(await shownXp(page)) - 190} XP`).waitFor();

  await press(page, 'Done');
  await page.getByRole('heading', { name: "Today's mission" }).waitFor();
  await page.getByRole('heading', { name: 'Trainee' }).waitFor();
  assert.equal(await ceremony(page).count(), 0);
});
