const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const { builtinModules } = require('node:module');

const TESTS = ['**/*.test.{ts,tsx}', 'tests/**', 'e2e/**'];
const NODE = ['node:*', ...builtinModules.map((name) => `/${name}`)];
const REACT = ['react', 'react-*', 'expo', 'expo-*', '@expo*', '@tanstack/*'];

/** Imports point inward: `layer` may use only the layers in `allowed`, and none of `packages`. */
function boundary(layer, allowed, packages) {
  const except = [layer, ...allowed].map((name) => `./${name}`);
  return {
    files: [`src/${layer}/**`],
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': ['error', { zones: [{ target: './src', from: './src', except }] }],
      'no-restricted-imports': ['error', { patterns: packages }],
    },
  };
}

/** A folder of the core imports only from the floors before its own. */
const FLOORS = [
  ['base'],
  ['regions', 'terrain', 'solver'],
  ['outlines'],
  ['places', 'stations', 'gear', 'scans'],
  ['propagation', 'survey'],
  ['advisory'],
  ['outlook'],
  ['plan'],
  ['exchange', 'sheet', 'map', 'notes'],
];

/** Likewise for features, which keeps them free of circles. */
const FEATURE_FLOORS = [
  ['shared'],
  ['backup', 'compare', 'gear', 'lists', 'notes', 'rules', 'sheet', 'shell', 'site', 'station'],
  ['about', 'bands', 'map', 'plan', 'saved', 'scout'],
  ['advisory', 'show'],
];

function floors(layer, list, allowed, packages) {
  const paths = list.map((floor) => floor.map((name) => `${layer}/${name}`));
  return paths.flatMap((floor, index) =>
    floor.map((folder) => boundary(folder, [...allowed, ...paths.slice(0, index).flat()], packages)),
  );
}

module.exports = defineConfig([
  { ignores: ['android', 'ios', 'build', 'dist', 'generated', '.expo', 'test-results'] },
  expo,
  { settings: { 'import/resolver': { typescript: true } } },
  // The compiler checks these, and far faster.
  { rules: { 'import/namespace': 'off', 'import/no-named-as-default-member': 'off' } },
  { files: ['*.js', 'tools/*.mjs'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  // React's rules run its compiler over each file, and these folders have no React.
  {
    files: ['src/{core,cli,storage}/**', '{tools,bench,e2e}/**', 'tests/{support,reference,packaging}/**'],
    rules: Object.fromEntries(
      expo
        .flatMap(({ rules = {} }) => Object.keys(rules))
        .filter((rule) => rule.startsWith('react'))
        .map((rule) => [rule, 'off']),
    ),
  },
  ...floors('core', FLOORS, [], [...NODE, ...REACT]),
  boundary('storage', ['core'], NODE),
  boundary('services', ['core'], NODE),
  boundary('ui', ['core'], NODE),
  boundary('state', ['core', 'services', 'storage', 'ui'], NODE),
  ...floors('features', FEATURE_FLOORS, ['core', 'services', 'storage', 'state', 'ui'], NODE),
  boundary('app', ['features'], NODE),
  boundary('cli', ['core'], REACT),
]);
