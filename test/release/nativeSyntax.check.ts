// Parses the Swift and Kotlin. That finds broken syntax, and is no substitute for compiling it.

import assert from 'node:assert/strict';
import { execFileSync, spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { devNull } from 'node:os';
import { test } from 'node:test';

const BROKEN = /\((ERROR|MISSING)/;

function syntaxTree(language: string, source: string) {
  const { stderr } = spawnSync('ast-grep', [
    'run',
    `--lang=${language}`,
    '--debug-query=sexp',
    `--pattern=${source}`,
    devNull,
  ]);
  const tree = stderr.toString();
  assert.match(tree, /Debug Sexp/);
  return tree;
}

for (const [language, extension] of Object.entries({ swift: 'swift', kotlin: 'kt' })) {
  test(`the ${language} parser notices a broken file`, () => {
    assert.match(syntaxTree(language, 'class Broken { f( }'), BROKEN);
  });

  for (const file of execFileSync('git', ['ls-files', `*.${extension}`])
    .toString()
    .trim()
    .split('\n')) {
    test(`${file} parses`, () => {
      assert.doesNotMatch(syntaxTree(language, readFileSync(file, 'utf8')), BROKEN);
    });
  }
}
