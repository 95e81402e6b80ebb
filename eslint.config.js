const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');
const typescript = require('typescript-eslint');

const { dependencies: benchPeers } = require('./bench/package.json');

const TESTS = ['**/test/**', 'e2e/**'];
const SOURCE = ['core/src/**/*.ts', 'server/src/**/*.ts', 'mobile/**/*.{ts,tsx}'];

const above = (...layers) => ({
  group: layers.flatMap((layer) => [`@/${layer}/*`, `**/../${layer}/*`]),
  message: 'Imports run one way: app → components → hooks → services → core.',
});
const server = { group: ['@site-audit/server', '**/server/**'], message: 'The app reaches the server over HTTP only.' };
const mobile = { group: ['@/*', '@site-audit/mobile', '**/mobile/**'], message: 'Shared code belongs in core.' };
const react = { group: ['react', 'react-dom'], message: 'This layer also runs where there is no React tree.' };
const native = { regex: '^(react-native|expo|@react-native)', message: 'Native modules stay in services/device.' };
const io = { group: ['node:*'], message: 'core does no I/O.' };
const heavyIndexes = {
  regex: '^(lucide-react-native|date-fns)$',
  message: 'Import the one file: Metro bundles whole indexes.',
};

const forbidImports = (files, patterns, ignores = []) => ({
  files,
  ignores: [...TESTS, ...ignores],
  rules: { 'no-restricted-imports': ['error', { patterns: patterns.map((each) => ({ ...each })) }] },
});

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'test-results/', 'playwright-report/', 'mobile/ios/', 'mobile/android/']),
  expo,
  {
    settings: {
      'import/resolver': { typescript: { project: 'mobile/tsconfig.json' } },
      // Their Flow and generated sources are slow to parse, and tsc already checks what is imported from them.
      'import/ignore': ['node_modules'],
    },
  },
  { files: ['**/*.{js,mjs,cjs}', ...TESTS], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: SOURCE,
    ignores: TESTS,
    languageOptions: { parser: typescript.parser, parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unsafe-argument': 'error',
      '@typescript-eslint/no-unsafe-assignment': 'error',
      '@typescript-eslint/no-unsafe-call': 'error',
      '@typescript-eslint/no-unsafe-member-access': 'error',
      '@typescript-eslint/no-unsafe-return': 'error',
    },
  },
  {
    files: ['core/src/**', 'mobile/**/*.{ts,tsx}'],
    ignores: [...TESTS, '**/*.web.{ts,tsx}'],
    rules: {
      'no-restricted-globals': [
        'error',
        'window',
        'document',
        'navigator',
        'localStorage',
        'indexedDB',
        'crypto',
        'Buffer',
      ],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'RelativeTimeFormat', 'ListFormat', 'Segmenter'].map((property) => ({
          property,
          message: 'Hermes may lack this.',
        })),
      ],
    },
  },
  {
    // Only npm run bench installs the peers.
    files: ['bench/**'],
    rules: { 'import/no-unresolved': ['error', { ignore: Object.keys(benchPeers).map((name) => `^${name}(/|$)`) }] },
  },
  forbidImports(['core/src/**'], [mobile, server, react, native, io, heavyIndexes]),
  forbidImports(['server/src/**'], [mobile, react]),
  forbidImports(['mobile/app/**'], [server, heavyIndexes]),
  forbidImports(['mobile/components/**'], [above('app'), server, heavyIndexes]),
  forbidImports(['mobile/hooks/**'], [above('app', 'components'), server, heavyIndexes]),
  forbidImports(['mobile/services/**'], [above('app', 'components', 'hooks'), server, react, native, heavyIndexes]),
  forbidImports(['mobile/services/device/**'], [above('app', 'components', 'hooks'), server, react, heavyIndexes]),
]);
