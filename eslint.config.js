const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');
const typescript = require('typescript-eslint');

// A layer may import only the layers after it. Directories of one layer do not import each other.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['context'],
  ['sync'],
  ['db', 'api'],
  ['services', 'i18n'],
  ['domain'],
  ['constants'],
];

const DEVELOPMENT_IMPORTS = {
  group: ['@/bench/*', '@/dev/*', '@/e2e/*', '@/test/*', './dev/*', '../*'],
  message: 'Source imports no development code, and reaches other directories through "@/".',
};
const ZOD_IMPORT = { name: 'zod', message: 'Use zod/v3: this entry point bundles every locale.' };
const DOMAIN_IMPORTS = {
  group: ['react', 'react-*', 'expo', 'expo-*'],
  message: 'app/domain holds pure rules, without React or I/O.',
};

const layerConfigs = LAYERS.flatMap((layer, index) =>
  layer.map((directory) => {
    const forbidden = LAYERS.slice(0, index + 1)
      .flat()
      .filter((name) => name !== directory);
    const patterns = [DEVELOPMENT_IMPORTS, ...(directory === 'domain' ? [DOMAIN_IMPORTS] : [])];
    if (forbidden.length > 0) {
      patterns.push({
        group: forbidden.map((name) => `@/app/${name}`),
        message: `app/${directory} may import only lower layers.`,
      });
    }
    return {
      files: [`app/${directory}/**`],
      ignores: ['**/__tests__/**'],
      rules: { 'no-restricted-imports': ['error', { patterns, paths: [ZOD_IMPORT] }] },
    };
  }),
);

module.exports = defineConfig([
  { ignores: ['server', '**/dist', '**/.expo', 'app/api/*.generated.ts', 'app/db/migrations'] },
  expoConfig,
  { linterOptions: { reportUnusedDisableDirectives: 'error' } },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommended],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // tsc reports these, and the rules would parse every imported module again.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['App.tsx', 'index.ts'],
    rules: { 'no-restricted-imports': ['error', { patterns: [DEVELOPMENT_IMPORTS] }] },
  },
  ...layerConfigs,
]);
