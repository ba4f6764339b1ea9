import { build } from 'esbuild';
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { after, before, describe, test } from 'node:test';

import { version } from '../../package.json';
import { launchChromium, needsChromium } from '../support/chromium';

// A DSN is fixed when the app is built, so the reporter is bundled alone here, with the real SDK.
async function bundleReporter() {
  const { outputFiles } = await build({
    entryPoints: ['lib/services/crash/index.ts'],
    bundle: true,
    write: false,
    globalName: 'reporter',
    alias: { 'react-native': 'react-native-web' },
    resolveExtensions: ['.web.js', '.ts', '.js'],
    define: { __DEV__: 'false', global: 'globalThis', 'process.env.NODE_ENV': '"production"' },
    logLevel: 'error',
  });
  return outputFiles[0].text;
}

describe('crash reports', needsChromium, () => {
  let browser, script;
  before(async () => {
    [browser, script] = await Promise.all([launchChromium(), bundleReporter()]);
  });
  after(() => browser.close());

  /** Serves a page that runs the reporter, and stands in for Sentry. */
  async function open(t, { withDsn = true } = {}) {
    const sentry = { reachable: true, received: [] as { headers: object; body: string }[] };
    const server = createServer(async (request, response) => {
      if (request.method !== 'POST') {
        return response.end(
          request.url === '/app.js'
            ? script
            : '<!doctype html><button>Buy</button><script src="/app.js"></script>',
        );
      }
      const body = await text(request);
      if (sentry.reachable) {
        sentry.received.push({ headers: request.headers, body });
        response.end('{}');
      } else request.socket.destroy();
      server.emit('report');
    }).listen(0, '127.0.0.1');
    await once(server, 'listening');
    const host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
    const page = await browser.newPage();
    t.after(async () => {
      await page.close();
      server.close();
    });
    async function launch() {
      await page.goto(`http://${host}/profile?email=sam@example.com`);
      await page.evaluate(`reporter.startCrashReports(${withDsn ? `'http://key@${host}/1'` : ''})`);
      await page.evaluate(`reporter.setCrashUser('member-1')`);
    }
    await launch();
    async function reportOf(code: string) {
      await Promise.all([once(server, 'report'), page.evaluate(code)]);
      return sentry.received
        .at(-1)!
        .body.split('\n')
        .map((line) => JSON.parse(line));
    }
    return { page, sentry, launch, reportOf };
  }

  test('a report holds the error, its stack, the release and the user id, and nothing else', async (t) => {
    const { page, sentry, reportOf } = await open(t);
    await page.getByRole('button').click();
    await page.evaluate(`console.log('signed in as sam@example.com'); fetch('/time?token=secret')`);
    const [, item, event, ...more] = await reportOf(`void setTimeout(function saveMission() {
      const error = new TypeError('sam@example.com sent Bearer secret with [[0.51,0.32,0.9]]');
      throw Object.assign(error, { frame: [12, 200, 31], refreshToken: 'secret' });
    })`);

    assert.deepEqual([item, more, sentry.received.length], [{ type: 'event' }, [], 1]);
    const { event_id, timestamp, sdk, exception, ...rest } = event;
    assert.ok(event_id && timestamp);
    assert.equal(sdk.settings.infer_ip, 'never');
    assert.deepEqual(rest, {
      level: 'error',
      platform: 'javascript',
      release: `screen-time-workout-blocker@${version}`,
      environment: 'production',
      tags: { os: 'web' },
      user: { id: 'member-1' },
    });
    const [{ type, value, stacktrace }] = exception.values;
    assert.deepEqual([type, value], ['TypeError', '[removed] sent [removed] with [removed]']);
    assert.equal(stacktrace.frames.at(-1).function, 'saveMission');
    assert.doesNotMatch(JSON.stringify(sentry.received), /example\.com|secret|0\.51|profile/);
  });

  test('a rejected object is not serialised, and after sign-out there is no user', async (t) => {
    const { sentry, reportOf } = await open(t);
    const [, , event] = await reportOf(
      `reporter.setCrashUser(null); void Promise.reject({ pose: [0.51], email: 'sam@example.com' })`,
    );
    assert.equal(event.user, undefined);
    assert.doesNotMatch(JSON.stringify(sentry.received), /example\.com|0\.51/);
  });

  test('a report that cannot be delivered is dropped silently, and never sent later', async (t) => {
    const { page, sentry, launch, reportOf } = await open(t);
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    sentry.reachable = false;
    await Promise.all([
      page.waitForEvent('requestfailed'),
      page.evaluate(`reporter.reportError(new Error('Lost'))`),
    ]);
    assert.equal(
      await page.evaluate(`indexedDB.databases().then((all) => all.length + localStorage.length)`),
      0,
    );
    sentry.reachable = true;
    await reportOf(`reporter.reportError(new Error('Same launch'))`);
    await launch();
    await reportOf(`reporter.reportError(new Error('Next launch'))`);
    assert.deepEqual(
      sentry.received.map(({ body }) => /"value":"(.*?)"/.exec(body)?.[1]),
      ['Same launch', 'Next launch'],
    );
    assert.deepEqual(pageErrors, []);
  });

  test('without a DSN nothing is sent', async (t) => {
    const { page, sentry } = await open(t, { withDsn: false });
    await page.evaluate(`reporter.reportError(new Error('Unseen')); fetch('/time').then(() => undefined)`);
    assert.deepEqual(sentry.received, []);
    assert.equal(await page.evaluate('window.onerror'), null);
  });
});
