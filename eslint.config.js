const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const testFiles = ['**/*.test.*', 'client/testing/**', 'e2e/**'];

const barrelPackages = ['date-fns', '@expo/vector-icons', '@expo-google-fonts/poppins'];
const servicesExceptGenerated = '^@/services/(?!api/generated)';

/** Forbids `files` to import what `patterns` match. Type-only imports may cross layers. */
function restrictImports(files, patterns) {
  return {
    files,
    ignores: testFiles,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: barrelPackages.map((name) => ({
            name,
            message: 'Import a subpath: the index adds megabytes to the bundle.',
          })),
          patterns: [
            { regex: '^\\.\\./', message: 'Use the @/ alias; client/ imports nothing from dev/.' },
            { regex: '^@/testing/', message: 'client/testing is for tests.' },
            ...patterns.map((regex) => ({
              regex,
              allowTypeImports: true,
              message: 'Imports follow navigation → screens → hooks → services → lib.',
            })),
          ],
        },
      ],
    },
  };
}

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'client/services/api/generated/', 'server/']),
  expoConfig,
  {
    // TypeScript already checks these, and they parse every imported package.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    settings: { 'import/internal-regex': '^@/' },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: Object.assign({}, ...typescriptEslint.configs.strict.map((config) => config.rules)),
  },
  {
    files: ['{client,dev,modules}/**/*.{ts,tsx}'],
    ignores: testFiles,
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  {
    files: ['client/{lib,services}/**/*.ts'],
    ignores: testFiles,
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['client/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        '__DEV__',
        'document',
        'localStorage',
        'location',
        'navigator',
        'window',
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "JSXElement[openingElement.name.name!='Text'] > JSXExpressionContainer > Literal[value=' ']",
          message: 'React Native renders strings only inside <Text>.',
        },
      ],
      'no-restricted-properties': [
        'error',
        ...['DisplayNames', 'ListFormat', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'].map(
          (property) => ({ object: 'Intl', property, message: 'Hermes lacks it.' }),
        ),
        ...['toSorted', 'groupBy', 'formatRange'].map((property) => ({
          property,
          message: 'Hermes lacks it.',
        })),
      ],
    },
  },
  restrictImports(['client/**'], []),
  restrictImports(['client/screens/**'], ['^@/(navigation|screens)/', servicesExceptGenerated]),
  restrictImports(
    ['client/components/**'],
    ['^@/(navigation|screens|hooks)/', servicesExceptGenerated],
  ),
  restrictImports(['client/theme/**'], ['^@/(navigation|screens|components|hooks|services)/']),
  restrictImports(['client/hooks/**'], ['^@/(navigation|screens|components)/']),
  restrictImports(['client/services/**'], ['^@/(navigation|screens|components|hooks)/']),
  restrictImports(
    ['client/{lib,constants}/**'],
    ['^@/(navigation|screens|components|hooks|theme)/', servicesExceptGenerated, '^(react|expo)'],
  ),
]);
