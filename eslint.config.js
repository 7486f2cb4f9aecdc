import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const APP_FILES = ['apps/mobile/**/*.{ts,tsx}', 'dev/app/**/*.{ts,tsx}'];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'apps/mobile/test/**', '*.config.ts'];

/** Node and browsers have these, so no test would notice that Hermes lacks them. */
const MISSING_HERMES_API_SELECTORS = [
  '[property.name=/^(toSorted|toRelative|toRelativeCalendar|toHuman)$/]',
  '[object.name="Intl"][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]',
];

export default defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/.cache', '**/expo-env.d.ts', 'test-results']),
  {
    files: APP_FILES,
    extends: [expoConfig],
    // TypeScript and dependency-cruiser resolve imports; these rules would parse every package again.
    rules: {
      'import/default': 'off',
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommended],
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: [...APP_FILES, 'packages/**/*.ts'],
    ignores: [...TEST_FILES, '**/*.web.{ts,tsx}'],
    rules: {
      'no-restricted-syntax': [
        'error',
        ...MISSING_HERMES_API_SELECTORS.map((selector) => ({
          selector: `MemberExpression${selector}`,
          message: 'Hermes lacks this API, or the Intl class that it needs.',
        })),
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
]);
