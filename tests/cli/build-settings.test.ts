import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { test } from 'node:test';

/** The key under which Metro itself files everything that it has compiled. */
const CACHE_KEY = `
  const { cacheVersion, projectRoot, transformer, transformerPath } = require('./metro.config');
  const transformerConfig = { transformerPath, transformerConfig: transformer };
  require('@expo/metro/metro/DeltaBundler/getTransformCacheKey').default({ cacheVersion, projectRoot, transformerConfig });
`;

const keyWith = (settings: Record<string, string>) =>
  execFileSync(process.execPath, ['--print', CACHE_KEY], {
    env: { PATH: process.env.PATH, APPLE_TEAM_ID: 'unused', ...settings },
    encoding: 'utf8',
  });

test('a build never reuses code that was compiled for another server or DSN', () => {
  const unset = keyWith({});
  assert.notEqual(keyWith({ EXPO_PUBLIC_API_URL: 'https://api.example.com' }), unset);
  assert.notEqual(keyWith({ EXPO_PUBLIC_SENTRY_DSN: 'https://key@example.com/1' }), unset);
  assert.equal(keyWith({ PORT: '9000' }), unset);
});
