// Checks the phone bundles that `npm run bundle` has written.

import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import { test } from 'node:test';

const readJson = (path: string) => JSON.parse(readFileSync(`dist/${path}`, 'utf8'));

for (const platform of ['ios', 'android']) {
  const { assets, bundle } = readJson('metadata.json').fileMetadata[platform];
  const sources: string[] = readJson(`${bundle}.map`).sources;

  test(`the ${platform} bundle is the phone's entry point with its screens`, () => {
    assert.ok(sources.includes('/index.ts'));
    assert.ok(sources.includes('/src/features/running/Running.tsx'));
  });

  test(`the ${platform} bundle holds nothing of the preview, the tests or the relay`, () => {
    const strays = sources.filter((source) =>
      /^\/(dev|test|bench|relay)\/|^\/src\/.*__tests__|\/react-native-web\//.test(source),
    );

    assert.deepEqual(strays, []);
  });

  test(`the ${platform} bundle has at most 4.5 MB of assets`, (t) => {
    const megabytes =
      assets.reduce((sum, { path }) => sum + statSync(`dist/${path}`).size, 0) / 1e6;

    t.diagnostic(`${megabytes.toFixed(1)} MB`);
    assert.ok(megabytes <= 4.5);
  });
}
