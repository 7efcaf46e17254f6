import { readdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

/** Each import from one folder of src/ into another, as "from > to". */
function importsBetweenFolders() {
  const files = readdirSync('src', { recursive: true }).filter(
    (file) => /\.tsx?$/.test(file) && !file.includes('__tests__'),
  );
  return files.flatMap((file) => {
    const imports = readFileSync(join('src', file), 'utf8').matchAll(/from '(@\/|(?=\.))(.*)'/g);
    return Array.from(imports, ([, alias, path]) => dirname(join(alias ? '' : dirname(file), path)))
      .filter((folder) => folder !== dirname(file))
      .map((folder) => `${dirname(file)} > ${folder}`);
  });
}

test('no two folders import each other', () => {
  const imports = new Set(importsBetweenFolders());

  const bothWays = [...imports].filter((pair) =>
    imports.has(pair.split(' > ').reverse().join(' > ')),
  );

  expect(imports).toContain('hooks > state');
  expect(bothWays).toEqual([]);
});
