const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

// Each may import only those after it.
const APP_LAYERS = ['app', 'components', 'hooks', 'store', 'api', 'utils', 'constants', 'domain'];

// Each may import only those before it, so no circle can form.
// prettier-ignore
const FEATURES = [
  'operations', 'members', 'uploads', 'blocking', 'auth', 'listings', 'activity', 'saved', 'search',
  'stock', 'finder', 'notifications', 'matching', 'chat', 'socket', 'offers', 'analytics', 'imports',
  'billing', 'reviews', 'moderation', 'account',
];

const TOOLING = ['dev', 'test', 'bench', 'scripts'];
const APP_ONLY = APP_LAYERS.filter((layer) => layer !== 'domain');

function forbid(files, folders, otherPatterns = []) {
  const message = 'Imports run one way: see docs/architecture.md.';
  const patterns = [
    `^(@|\\.)/(${TOOLING.join('|')})(/|$)`,
    `^@/(${folders.join('|')})(/|$)`,
    ...otherPatterns,
  ].map((regex) => ({ regex, message }));
  const yup = {
    name: 'yup',
    message: 'Import it from @/domain/validation.',
    allowTypeImports: true,
  };
  return {
    files,
    ignores: ['**/*.test.*', 'domain/validation.ts'],
    rules: { 'no-restricted-imports': ['error', { paths: [yup], patterns }] },
  };
}

// A path that climbs out of its folder would slip past the rules on "@/".
const CLIMBING = '^\\.\\./';

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '.cache/']),
  expo,
  {
    rules: {
      'import/order': [
        'error',
        {
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
        },
      ],
      // TypeScript checks these, and far faster.
      ...Object.fromEntries(
        [
          'namespace',
          'default',
          'named',
          'export',
          'no-unresolved',
          'no-named-as-default',
          'no-named-as-default-member',
        ].map((rule) => [`import/${rule}`, 'off']),
      ),
    },
    settings: { 'import/internal-regex': '^@/' },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  // Playwright reads a fixture's needs from this pattern, even when it has none.
  { files: ['test/e2e/**'], rules: { 'no-empty-pattern': 'off' } },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['app/**', 'components/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Take colours from constants/.',
        },
        { selector: 'JSXText[value=/[A-Za-z]{2}/]', message: 'Take text from locales/.' },
      ],
    },
  },
  forbid(['index.ts', 'Root.tsx'], ['server'], ['^\\./server/']),
  ...APP_ONLY.map((layer, index) =>
    forbid(
      [`${layer}/**`],
      ['server', ...APP_LAYERS.slice(0, index)],
      [`^(\\.\\./)+(${['server', ...TOOLING, ...APP_LAYERS].join('|')})/`],
    ),
  ),
  forbid(['domain/**'], ['server', ...APP_ONLY], ['^(node:|react|expo)']),
  forbid(['server/**'], APP_ONLY, [CLIMBING]),
  forbid(['server/platform/**'], [...APP_ONLY, 'server/features'], [CLIMBING]),
  ...FEATURES.map((feature, index) =>
    forbid(
      [`server/features/${feature}/**`],
      [...APP_ONLY, ...FEATURES.slice(index + 1).map((later) => `server/features/${later}`)],
      [CLIMBING],
    ),
  ),
]);
