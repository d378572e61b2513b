const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

// A layer may import itself and the layers after it.
const LAYERS = [
  ['app'],
  ['src/components'],
  ['src/hooks'],
  ['src/store', 'src/services'],
  ['src/db', 'src/csv', 'src/print', 'src/security'],
  ['src/config', 'src/utils', 'src/i18n', 'src/theme'],
];

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: LAYERS.slice(0, index + 1).flat(),
    message: 'Imports go one way; see docs/architecture.md.',
  })),
  { target: LAYERS.flat(), from: 'src/platform', message: 'Use the platform parameter.' },
  { target: 'src/platform', from: LAYERS.slice(0, -1).flat(), message: 'Adapters hold no rules.' },
  { target: ['app', 'src', 'index.js'], from: ['dev', 'tests'], message: 'This code ships.' },
];

const banSyntax = (selector, message) => ({ selector, message });
const banProperty = (object, property, message) => ({ object, property, message });
const MISSING_IN_HERMES = 'Hermes does not implement it.';

const bannedSyntax = [
  banSyntax('Identifier[name="__DEV__"]', 'Hand the difference in from dev/.'),
  banSyntax('Literal[value="web"]', 'Hand the difference in from dev/.'),
  banSyntax(
    'Identifier[name=/^with(Exclusive)?TransactionAsync$/]',
    'Use database.transaction, which keeps the key and holds the queue.',
  ),
  banSyntax('Identifier[name="serializeAsync"]', 'It returns the database as plaintext.'),
  banSyntax('Identifier[name="getRandomBytes"]', 'Use getRandomBytesAsync.'),
  banSyntax('MemberExpression[property.name="toSorted"]', MISSING_IN_HERMES),
  banSyntax(
    'NewExpression[callee.name="Date"] > Literal[value=/^\\d{4}-\\d{2}-\\d{2}$/]',
    'It parses as UTC. Use parseDate from src/utils/dates.',
  ),
  banSyntax(
    'JSXElement[openingElement.name.name!=/Text$/] > JSXText[value=/\\S/]',
    'Text outside <Text> crashes on a phone.',
  ),
];

const bannedImports = [
  { name: 'date-fns', message: 'Import by subpath, such as date-fns/format.' },
  { name: 'date-fns/locale', message: 'Import by subpath, such as date-fns/locale/fr.' },
  { name: '@expo/vector-icons', message: 'Use src/components/ui/Icon.' },
  {
    name: 'react-native',
    importNames: ['Alert', 'Modal'],
    message: 'They draw above the lock. Use useDialog or Sheet.',
  },
  ...['@noble/hashes/utils.js', '@noble/ciphers/utils.js'].map((name) => ({
    name,
    importNames: ['randomBytes'],
    message: 'Hermes has no global crypto. Use platform.crypto.createRandomBytes.',
  })),
];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', 'coverage/', 'test-results/'] },
  expoConfig,
  {
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      eqeqeq: 'error',
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/named': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: ['index.js', 'app/**', 'src/**'].map((pattern) => [pattern, '**/*.js']),
    ignores: ['**/*.test.js'],
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      'no-restricted-syntax': ['error', ...bannedSyntax],
      'no-restricted-imports': ['error', { paths: bannedImports }],
      'no-restricted-globals': [
        'error',
        'fetch',
        'XMLHttpRequest',
        'WebSocket',
        'Worker',
        'Buffer',
      ],
      'no-restricted-properties': [
        'error',
        banProperty('Math', 'random', 'Use platform.crypto.'),
        banProperty('Object', 'groupBy', 'Use groupBy from src/utils/collections.'),
        banProperty('Array', 'fromAsync', MISSING_IN_HERMES),
        ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter'].map((property) =>
          banProperty('Intl', property, MISSING_IN_HERMES),
        ),
      ],
    },
  },
  {
    files: ['**/*.test.js', '**/*.config.js', '{tests,benchmarks,dev}/**/*.js'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
]);
