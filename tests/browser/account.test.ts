import { eq } from 'drizzle-orm';
import assert from 'node:assert/strict';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, test, type TestContext } from 'node:test';

import { users } from '@/server/db/schema';

import { openAccount, signOut } from '../support/account-screens';
import { DEFAULT_DATE, openApp, signInByCode, type PhoneOptions } from '../support/app';
import { launchChromium, needsChromium } from '../support/chromium';
import { historyBefore } from '../support/history';
import { onboard } from '../support/onboard';
import { startMailbox } from '../support/mailbox';
import { button, confirm, openTab, press, see } from '../support/page';
import { startServer, until } from '../support/server-process';
import { completedOn, meetsShield, pickApps } from '../support/shield';
import { sharedPglite } from '../support/stores';

async function open(t: TestContext, options: PhoneOptions = { history: historyBefore(DEFAULT_DATE, 'C') }) {
  const app = await openApp(options);
  t.after(app.close);
  return app;
}

describe('accounts', needsChromium, () => {
  test('a member signs in by a mailed code, adds a passkey, and signs in with it', async (t) => {
    const DATA_DIR = mkdtempSync(join(tmpdir(), 'server-'));
    const mailbox = await startMailbox();
    const [server, browser] = await Promise.all([
      startServer({ DATA_DIR, SMTP_URL: mailbox.url }),
      launchChromium(),
    ]);
    t.after(async () => {
      await browser.close();
      await Promise.all([server.stop(), mailbox.close()]);
      rmSync(DATA_DIR, { recursive: true });
    });
    const page = await browser.newPage({ viewport: { width: 390, height: 844 } });
    page.setDefaultTimeout(60_000);
    const devtools = await page.context().newCDPSession(page);
    await devtools.send('WebAuthn.enable');
    await devtools.send('WebAuthn.addVirtualAuthenticator', {
      options: {
        protocol: 'ctap2',
        transport: 'internal',
        hasResidentKey: true,
        hasUserVerification: true,
        isUserVerified: true,
      },
    });
    await page.goto(server.url.replace('127.0.0.1', 'localhost'));

    await signInByCode(page, ' Member@Example.com ', () => ` ${mailbox.codeFor('member@example.com')} `);
    await onboard(page);
    await openAccount(page);
    await press(page, 'Add a passkey');
    await see(page, /^Passkey added/);
    await press(page, 'Back');
    await signOut(page);

    await press(page, 'Use a passkey');
    await openAccount(page);
    await press(page, 'Add a passkey');
    await see(page, 'This phone already has a passkey for your account.');
    await page.reload();
    await see(page, 'member@example.com');
    await see(page, 'Up to date');
    assert.equal(mailbox.messages.length, 1);
  });

  test('Welcome explains each failure and keeps what was typed', async (t) => {
    const { page, context, backend, email } = await open(t, { signedIn: false });
    const [address, code] = [page.getByLabel('E-mail address'), page.getByRole('textbox', { name: 'Code' })];
    await address.fill('member');
    await press(page, 'Send me a code');
    await see(page, 'Enter an e-mail address, like name@example.com.');

    await address.fill(email);
    await context.setOffline(true);
    await press(page, 'Send me a code');
    await see(page, /^The server can't be reached/);
    await context.setOffline(false);
    await address.press('Enter');
    await press(page, 'Back');
    assert.equal(await address.inputValue(), email);

    await press(page, 'Send me a code');
    await code.fill(backend.codeFor(email) === '000000' ? '000001' : '000000');
    await see(page, /^That code is wrong or has expired/);
    await press(page, 'Send a new code');
    await see(page, /^A new code is on its way/);
    await code.fill(backend.codeFor(email));
    await page.getByLabel('Age').waitFor();
  });

  test('a joker used while the server is down unlocks at once, and syncs after a restart', async (t) => {
    const app = await open(t);
    await pickApps(app.page);
    await app.context.route(/\/(profile|time)/, (route) => route.fulfill({ status: 503 }));
    await press(app.page, 'Use joker');
    await confirm(app.page, 'Use joker');
    await see(app.page, 'Unlocked until midnight');
    assert.equal(await meetsShield(app.page), false);

    const page = await app.relaunch();
    await openAccount(page);
    await see(page, 'Sync is waiting');
    await app.context.unrouteAll();
    const member = await app.backend.signIn(app.email);
    await until(async () => (await member.records()).some(({ kind }) => kind === 'joker'));
    await see(page, 'Up to date');
  });

  test('while locked, Welcome names the one address that may sign in, and offers the joker', async (t) => {
    const app = await open(t);
    const { page } = app;
    await signOut(page);
    await see(page, 'Mission to do');
    await app.signIn();
    await openTab(page, 'Home');
    await pickApps(page);
    await signOut(page);
    await see(page, `Today's mission still opens your apps. Until then, only ${app.email} can sign in here.`);
    await page.getByLabel('E-mail address').fill('other@example.com');
    await press(page, 'Send me a code');
    await see(page, /^Only .* can sign in on this phone/);
    assert.equal(app.backend.codeFor('other@example.com'), undefined);

    await press(page, 'Use joker');
    await confirm(page, 'Use joker');
    await see(page, 'Unlocked until midnight');
  });

  test('onboarding shows the address, can be left, and takes a double tap as one', async (t) => {
    const app = await open(t, {});
    const { page } = app;
    await see(page, app.email);
    await press(page, 'Sign out');
    await app.signIn('right@example.com');
    await see(page, 'right@example.com');

    await page.getByLabel('Age', { exact: true }).fill('30');
    for (const name of ['Beginner', 'General']) await page.getByRole('radio', { name }).click();
    const { x, y } = (await page.getByRole('button', { name: 'Continue' }).boundingBox())!;
    // The second tap comes as soon as the next step shows, however slow this machine is.
    await app.context.clock.pauseAt(app.now() + 60_000);
    await page.mouse.click(x + 20, y + 20);
    await see(page, 'Step 2 of 4');
    await page.mouse.click(x + 20, y + 20);
    await app.context.clock.resume();
    await press(page, 'Back');
    await see(page, 'Step 1 of 4');
  });

  test('a half-made account cannot edit a locked list, and leaving it brings the mission back', async (t) => {
    const app = await open(t, { history: completedOn(DEFAULT_DATE) });
    const { page } = app;
    await pickApps(page);
    await signOut(page);
    await app.signIn('half-made@example.com');
    await app.passTime(86_400_000);
    await page.getByLabel('Age', { exact: true }).fill('30');
    for (const shown of ['Camera access is on.', 'Screen Time access is on.', 'Step 4 of 4']) {
      await press(page, 'Continue');
      await page.getByText(shown).waitFor();
    }
    await see(page, "You can edit this list once today's mission is done.");
    assert.equal(await button(page, 'Edit apps').isDisabled(), true);

    await page.reload();
    await press(page, 'Sign out');
    await see(page, `Today's mission still opens your apps. Until then, only ${app.email} can sign in here.`);
  });

  test('a damaged database can be set aside, and signing in brings the history back under the same shield', async (t) => {
    const app = await open(t);
    await pickApps(app.page);
    const page = await app.relaunch(async () => {
      const other = await app.context.newPage();
      await other.goto(`${app.backend.url}/health`);
      // expo-sqlite keeps a header of its own in each file's first 4 KiB.
      await other.evaluate(`(async () => {
        const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
        for await (const file of folder.values()) {
          if ((await file.getFile()).size <= 4096) continue;
          let writer;
          while (!writer) writer = await file.createWritable({ keepExistingData: true }).catch(() => null);
          await writer.write({ type: 'write', position: 4096, data: 'no database '.repeat(1000) });
          await writer.close();
        }
      })()`);
      await other.close();
    });
    await press(page, 'Set it aside and sign in');
    await confirm(page, 'Set aside');
    await see(page, `To open your apps, sign in as ${app.email} and do today's mission.`);
    await app.signIn();
    await see(page, '1-day streak');
    assert.equal(await meetsShield(page), true);
  });

  for (const keeps of [true, false]) {
    test(`an address that the server has lost is asked about its history, and can ${keeps ? 'keep' : 'erase'} it`, async (t) => {
      const app = await open(t);
      const { page } = app;
      await signOut(page);
      const { db, close } = await sharedPglite();
      t.after(close);
      await db.delete(users).where(eq(users.email, app.email));
      await app.signIn();
      await see(page, 'Keep your history?');
      const member = await app.backend.signIn(app.email);
      assert.deepEqual(await member.records(), []);

      if (keeps) {
        await press(page, 'Keep my history');
        await see(page, '1-day streak');
        await until(async () => (await member.records()).some(({ kind }) => kind === 'ledger'));
      } else {
        await press(page, 'Erase it');
        await confirm(page, 'Erase history');
        await see(page, 'Step 1 of 4');
        assert.deepEqual(await member.records(), []);
      }
    });
  }

  test('deleting the account while locked waits for the server, then wipes it and lifts the shield', async (t) => {
    const app = await open(t);
    const { page, context } = app;
    await pickApps(page);
    await openAccount(page);
    await press(page, 'Delete account');
    await see(page, /One that is signed out keeps its copy and its lock until you sign in on it/);
    await context.setOffline(true);
    await confirm(page, 'Delete everything');
    await page.getByRole('alertdialog').getByText("The server can't be reached").waitFor();
    await context.setOffline(false);
    await confirm(page, 'Delete everything');
    await see(page, 'Your account and its data are deleted.');

    const again = await app.backend.signIn(app.email);
    assert.deepEqual(await again.records(), []);
    await again.put(historyBefore(DEFAULT_DATE, ''));
    await app.signIn();
    await see(page, 'Mission to do');
    assert.equal(await meetsShield(page), false);
  });
});
