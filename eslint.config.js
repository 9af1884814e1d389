const { readdirSync } = require('node:fs');

const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const SHARED_PACKAGES = ['api', 'components', 'lib', 'platform', 'sprites'];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'dev/testing/**', 'e2e/**'];

const importZones = [
  { target: ['./index.ts', './app', './packages', './modules'], from: './dev' },
  { target: './packages', from: './app' },
  { target: SHARED_PACKAGES.map((name) => `./packages/${name}`), from: './packages/features' },
  ...readdirSync('packages/features').map((name) => ({
    target: `./packages/features/${name}`,
    from: './packages/features',
    except: [`./${name}`],
  })),
];

module.exports = defineConfig([
  { ignores: ['dist', 'ios', 'android', 'packages/api/types.ts', 'packages/sprites/generated'] },
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', ['sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc' },
        },
      ],
      // TypeScript checks these, and they parse every imported library.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'no-nested-ternary': 'error',
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native-reanimated',
          importNames: ['useReducedMotion'],
          message: 'It reads the setting only at launch: use useIsMotionReduced.',
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'JSXExpressionContainer > Literal[value=" "]',
          message: 'Only the browser accepts a space outside <Text>.',
        },
      ],
    },
  },
  {
    files: ['index.ts', 'app/**', 'packages/**'],
    rules: {
      'no-console': ['error', { allow: ['warn', 'error'] }],
      'no-restricted-globals': ['error', '__DEV__', 'document', 'localStorage', 'window'],
    },
  },
]);
