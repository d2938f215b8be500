const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

/** A layer imports only the layers after it. */
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'context',
  'store',
  'db',
  'domain',
  'utils',
];
const SCREEN_AREAS = [
  'onboarding',
  'home',
  'entry',
  'log',
  'food',
  'calendar',
  'trends',
  'paywall',
  'settings',
];
const LAYERS_ABOVE_DOMAIN = LAYERS.slice(0, LAYERS.indexOf('domain'));
const TEST_FILES = ['**/*.test.{js,jsx}', 'tests/**'];
const TEXT_PROPS =
  /^(aria-label|accessibilityHint|placeholder|message|caption|(sub)?title|\w*[lL]abel)$/;

function forbidImports(target, sources) {
  return sources.map((source) => ({ target: `./src/${target}`, from: `./src/${source}` }));
}

const IMPORT_ZONES = [
  ...LAYERS.flatMap((layer, index) =>
    forbidImports(layer, [...LAYERS.slice(0, index), 'services']),
  ),
  ...['services', 'constants', 'data', 'i18n'].flatMap((directory) =>
    forbidImports(directory, LAYERS_ABOVE_DOMAIN),
  ),
  ...forbidImports('App.jsx', ['services']),
  ...forbidImports('domain', ['i18n']),
  ...forbidImports('components/ui', ['domain', 'db']),
  ...SCREEN_AREAS.map((area) => ({
    target: `./src/screens/${area}`,
    from: './src/screens',
    except: [`./${area}`],
  })),
  { target: ['./src', './index.js'], from: ['./dev', './tests'] },
];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', 'coverage/'] },
  expoConfig,
  {
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-shadow': 'error',
      'prefer-const': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'parent', ['sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['src/**', 'index.js'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      'no-console': 'error',
      'no-restricted-globals': ['error', '__DEV__', 'crypto', 'document', 'window'],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'groupBy', 'fromAsync', 'formatToParts', 'formatRange'].map((property) => ({
          property,
          message: 'Hermes does not implement it on both platforms.',
        })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: `JSXAttribute[name.name=${TEXT_PROPS}] > Literal`,
          message: 'User-facing text must come from a translation key.',
        },
        {
          selector:
            'Property[key.name=/^(left|right|(margin|padding|border)\\w*(Left|Right)\\w*)$/]',
          message: 'Use the start or end style property, which mirrors in right-to-left layouts.',
        },
        {
          selector: 'JSXElement > JSXExpressionContainer > Literal',
          message: 'A literal child is untranslated text, or a text node outside a Text component.',
        },
        {
          selector: 'Literal[value="web"]',
          message: 'Browser-only behaviour belongs in a stand-in in dev/.',
        },
      ],
      'react/jsx-no-literals': ['error', { noStrings: true, ignoreProps: true }],
    },
  },
  {
    files: ['src/domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', 'i18next'] }],
      'no-restricted-globals': [
        'error',
        { name: 'Date', message: 'Domain functions take the date as a parameter.' },
      ],
    },
  },
  { files: TEST_FILES, languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  {
    files: ['**/*.config.js', 'benchmarks/**', 'e2e/**', 'plugins/**', 'scripts/**'],
    languageOptions: { globals: globals.node },
  },
]);
