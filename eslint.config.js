const expo = require('eslint-config-expo/flat');
const boundaries = require('eslint-plugin-boundaries');
const { defineConfig } = require('eslint/config');

// Each layer imports only from those after it.
const LAYERS = ['app', 'feature', 'components', 'hooks', 'lib', 'services', 'domain'];

// Each feature imports only from the tiers before its own.
const TIERS = [
  ['account', 'permission'],
  ['spot', 'gear', 'wind', 'garmin'],
  [
    'presence',
    'session',
    'track',
    'rigGuide',
    'windAlert',
    'plan',
    'chat',
    'leaderboard',
    'calculator',
    'moderation',
  ],
  ['feed', 'insight'],
];
const tiers = TIERS.map((_, index) => `tier${index}`);
const downwards = LAYERS.flatMap(layer => (layer === 'feature' ? [...tiers].reverse() : layer));

const allow = (type, types) => ({
  from: { element: { type } },
  allow: { to: { element: { types } } },
});

const SHIPPED = ['index.ts', '{app,features,components,hooks,lib,services,domain,functions}/**'];
const TESTS = ['test/**', '**/__tests__/**'];

const BARRED_IMPORTS = [
  {
    regex: '^(~|\\.+)/(\\.\\./)*(dev|test)/',
    message: 'Shipped code never imports dev/ or test/.',
  },
  { regex: '^~/features/[^/]+/', message: 'Import a feature through its index.' },
  {
    regex: '^lucide-react-native$',
    allowTypeImports: true,
    message: 'Import lucide-react-native/icons/x: the barrel adds 1.8 MB.',
  },
];

module.exports = defineConfig([
  { ignores: ['dist', 'functions/lib', 'dev/.run', '**/.expo', 'test-results'] },
  expo,
  {
    settings: { 'import/resolver': { typescript: true, node: true } },
    // TypeScript checks these, and far faster.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    plugins: { boundaries },
    settings: {
      'boundaries/elements': [
        ...TIERS.map((names, index) => ({
          type: tiers[index],
          pattern: names.map(name => `features/${name}`),
        })),
        { type: 'native', pattern: 'services/native' },
        ...[...LAYERS, 'functions', 'scripts', 'dev'].map(type => ({ type, pattern: type })),
      ].map(element => ({ ...element, partialMatch: false })),
    },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'boundaries/dependencies': [
        'error',
        {
          default: 'disallow',
          policies: [
            ...downwards.slice(0, -1).map((type, index) => allow(type, downwards.slice(index + 1))),
            allow('native', ['services', 'domain']),
            allow('functions', ['domain']),
            allow('scripts', ['functions', 'domain']),
            {
              from: { element: { types: downwards } },
              disallow: { to: { element: { type: 'native' } } },
            },
            allow('dev', [...downwards, 'native', 'functions', 'scripts']),
          ],
        },
      ],
    },
  },
  {
    files: SHIPPED,
    ignores: TESTS,
    rules: {
      'no-restricted-imports': ['error', { patterns: BARRED_IMPORTS }],
      'no-restricted-globals': ['error', '__DEV__'],
    },
  },
  {
    files: ['domain/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            ...BARRED_IMPORTS,
            { regex: '^(react|firebase|expo|node:)', message: 'domain/ is pure.' },
          ],
        },
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Take the time as an argument.' },
      ],
    },
  },
]);
