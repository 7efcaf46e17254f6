const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const typescript = require('typescript-eslint');

/** From top to bottom. A folder of `src/` imports only from those after it. */
const LAYERS = [
  'app',
  'features',
  'components',
  'hooks',
  'state',
  'services',
  'data',
  'logger',
  'domain',
];

const TESTS = ['test/**', 'bench/**', '**/__tests__/**'];

const upwardImports = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((above) => `./src/${above}`),
  message: 'A layer imports only from the layers below it.',
}));

const toolingImports = {
  target: ['./src', './modules', './relay', './index.ts'],
  from: ['./dev', './test', './bench', './scripts'],
  message: 'What ships knows nothing of the preview or the tests.',
};

const wholeLibraries = ['date-fns', '@expo/vector-icons', '@expo-google-fonts/figtree'].map(
  (name) => ({
    name,
    message: 'Import the part that you need. The index would bundle the whole library.',
  }),
);

const strayText = {
  selector: 'JSXElement[openingElement.name.name!="Text"] > JSXText[value=/\\S|^ +$/]',
  message: 'A phone draws text, even a space, only inside <Text>.',
};

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'ios', 'android'] },
  expo,
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      ...Object.assign({}, ...typescript.configs.recommendedTypeChecked.map(({ rules }) => rules)),
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // Stores and services are closures, so their methods have no `this` to lose.
      '@typescript-eslint/unbound-method': 'off',
      'no-restricted-imports': ['error', { paths: wholeLibraries }],
      // The one built-in of the `lib` in tsconfig.json that Hermes lacks.
      'no-restricted-properties': ['error', { property: 'toSorted', message: 'Hermes lacks it.' }],
      'no-restricted-syntax': ['error', strayText],
      'no-nested-ternary': 'error',
      'import/no-restricted-paths': ['error', { zones: [...upwardImports, toolingImports] }],
    },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: wholeLibraries,
          patterns: [{ regex: '^(react|@?expo|zustand)', message: 'The domain is pure rules.' }],
        },
      ],
    },
  },
]);
