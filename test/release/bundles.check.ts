// Checks the phone bundles that `npm run bundle` has written.

import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

const readJson = (path: string) => JSON.parse(readFileSync(`dist/${path}`, 'utf8'));

for (const platform of ['ios', 'android']) {
  const { bundle } = readJson('metadata.json').fileMetadata[platform];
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
}
