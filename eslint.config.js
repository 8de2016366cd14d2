import reactNativeConfig from '@react-native/eslint-config/flat';
import {createTypeScriptImportResolver} from 'eslint-import-resolver-typescript';
import {importX} from 'eslint-plugin-import-x';
import {defineConfig, globalIgnores} from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/*.{test,spec,screens}.{ts,tsx}', 'mobile/test/**'];

const MOBILE_SHARED_LAYERS = [
  'formatting',
  'navigation',
  'platform',
  'services',
  'theme',
  'ui',
].map(layer => `mobile/src/${layer}`);

/** Files in `target` must not import files in `from`. */
const DEPENDENCY_ZONES = [
  {target: 'contract', from: ['server', 'mobile', 'dev', 'e2e', 'bench']},
  {
    target: 'server/src',
    from: ['server/test', 'mobile', 'dev', 'e2e', 'bench'],
  },
  {
    target: ['mobile/src', 'mobile/index.js'],
    from: ['mobile/test', 'server', 'dev', 'e2e', 'bench'],
  },
  {target: 'dev', from: ['e2e', 'bench']},
  {target: 'server/src/infrastructure', from: 'server/src/features'},
  {target: MOBILE_SHARED_LAYERS, from: 'mobile/src/features'},
  {
    target: ['mobile/src/!(platform)/**', 'mobile/src/*.{ts,tsx}'],
    from: 'mobile/src/platform/native',
    message: 'Get native adapters from usePlatform().',
  },
];

export default defineConfig(
  globalIgnores([
    '**/.data',
    '**/.expo',
    '**/dist',
    '**/output',
    'mobile/android',
    'mobile/ios',
  ]),
  reactNativeConfig,
  {
    files: ['**/*.{js,mjs,ts,mts,tsx}'],
    languageOptions: {parser: typescriptEslint.parser},
    plugins: {'import-x': importX},
    settings: {
      'import-x/extensions': ['.js', '.ts', '.tsx'],
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      curly: 'error',
      // `void` marks a promise that is deliberately not awaited.
      'no-void': 'off',
      // Hashes and binary formats need bitwise operators.
      'no-bitwise': 'off',
      // Vitest and Playwright accept a failure message as the second argument.
      'jest/valid-expect': ['error', {maxArgs: 2}],
      // Navigators and lists take render functions as props.
      'react/no-unstable-nested-components': ['error', {allowAsProps: true}],
    },
  },
  {
    files: ['**/*.{js,ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import-x/no-cycle': ['error', {ignoreExternal: true}],
      'import-x/no-restricted-paths': [
        'error',
        {basePath: import.meta.dirname, zones: DEPENDENCY_ZONES},
      ],
    },
  },
  {
    files: ['{bench,contract,dev,mobile,server}/src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: {
      parserOptions: {
        projectService: true,
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
    },
  },
  {
    files: ['{contract,mobile}/src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'date-fns',
          message: 'Import date-fns/<function>; Metro bundles every re-export.',
        },
      ],
      'no-restricted-globals': [
        'error',
        {
          name: 'Intl',
          message: 'Hermes lacks parts of Intl and rejects some time zones.',
        },
      ],
    },
  },
);
