import assert from 'node:assert/strict';
import { test } from 'node:test';

import { openApp } from '../support/app';
import { needsChromium } from '../support/chromium';
import { figureCamera } from '../support/figure-camera';
import { historyBefore } from '../support/history';
import { ceremony, exactly, press, promotedTo, shownXp, withSquatsLeft } from '../support/ladder';

const TODAY = '2026-03-06';

test('Rank up', needsChromium, async (t) => {
  const history = withSquatsLeft(historyBefore(TODAY, 'JCCC', { level: 'intermediate' }), TODAY, 2);
  const { page, close } = await openApp({ at: `${TODAY}T09:00:00Z`, history, camera: figureCamera('squat') });
  t.after(close);
  await page.getByRole('heading', { name: 'Recruit' }).waitFor();
  assert.equal(await shownXp(page), 190);

  await press(page, 'Resume');
  await promotedTo(page, 'Trainee').waitFor();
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
