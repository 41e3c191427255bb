import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'e2e/**/*.spec.ts', 'e2e/screenshots/**'];

/** The workspace packages that each layer may import. */
const LAYER_DEPENDENCIES = {
  'apps/mobile': ['screens', 'core', 'design-tokens'],
  'libs/mobile/screens': ['features', 'core', 'api-client', 'ui', 'design-tokens'],
  'libs/mobile/features': ['core', 'api-client'],
  'libs/mobile/core': ['api-client'],
  'libs/mobile/ui': ['design-tokens'],
  'libs/api-client': [],
  'libs/design-tokens': [],
};

const BARREL_IMPORTS = [
  'lucide-react-native',
  'lucide-react-native/icons',
  'date-fns',
  'date-fns/locale',
].map((name) => ({
  name,
  message: 'Metro does not tree-shake barrels: import each icon, function or locale by its path.',
  allowTypeImports: true,
}));

function createLayerConfig([directory, dependencies]) {
  const allowedPackages = dependencies.map((name) => `@liasse/${name}`);
  const patterns = [
    {
      group: ['@liasse/*', ...allowedPackages.map((name) => `!${name}`)],
      message: `${directory} may import only: ${allowedPackages.join(', ') || 'npm packages'}.`,
    },
    {
      regex: '^(\\.\\./)+(dev|e2e)(/|$)',
      message: 'Production code must not import from dev/ or e2e/.',
    },
    {
      regex: '^(\\.\\./)+(apps|libs|mobile|[^/.]+/src)(/|$)',
      message: 'Import another workspace by its package name.',
    },
  ];
  return {
    files: [`${directory}/**/*.{js,ts,tsx}`],
    rules: { 'no-restricted-imports': ['error', { paths: BARREL_IMPORTS, patterns }] },
  };
}

export default defineConfig(
  globalIgnores([
    '.data',
    'build',
    'playwright-report',
    'test-results',
    'server/.venv',
    'apps/mobile/android',
    'apps/mobile/ios',
    'libs/api-client/src/generated',
  ]),
  { linterOptions: { noInlineConfig: true } },
  js.configs.recommended,
  { rules: { eqeqeq: ['error', 'smart'] } },
  {
    files: ['**/*.{js,cjs,mjs}'],
    ignores: ['server/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['server/**/*.js'], languageOptions: { globals: globals.browser } },
  { files: ['jest.setup.js', '**/*.test.js'], languageOptions: { globals: globals.jest } },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [tseslint.configs.recommended],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['{apps,libs,dev}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  Object.entries(LAYER_DEPENDENCIES).map(createLayerConfig),
  { files: TEST_FILES, rules: { '@typescript-eslint/explicit-function-return-type': 'off' } },
  // Playwright reads a fixture's dependencies from its destructuring pattern, even an empty one.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': 'off' } },
);
