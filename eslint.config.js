const { readdirSync } = require('node:fs');
const { join } = require('node:path');

const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

// Each layer may import only those after it.
const LAYERS = [
  'app',
  'features',
  'components',
  'hooks',
  'constants',
  'vault',
  'database',
  'ledger',
  'platform',
];
// The same holds for features. One that is missing here stands first, so that none may import it.
const FEATURES = [
  'shell',
  'settings',
  'home',
  'recovery',
  'onboarding',
  'codes',
  'decoy',
  'sync',
  'backup',
  'disguise',
  'exchange',
  'lock',
  'search',
  'reminders',
  'people',
  'reports',
  'transactions',
  'wallets',
  'history',
  'rates',
  'labels',
  'photos',
  'premium',
  'crash',
];
const unlisted = readdirSync(join(__dirname, 'src/features')).filter((name) => !FEATURES.includes(name));

const inOrder = (root, folders) =>
  folders.slice(1).map((folder, index) => ({
    target: `${root}/${folder}`,
    from: folders.slice(0, index + 1).map((above) => `${root}/${above}`),
  }));
const zones = [
  ...inOrder('./src', LAYERS),
  ...inOrder('./src/features', [...unlisted, ...FEATURES]),
  { target: './src', from: ['./server', './scripts', './tests'] },
  { target: './server', from: './src', except: ['./ledger/wire.ts'] },
];

const DEVICE_MODULES = {
  regex:
    '^(expo-(alternate-app-icons|camera|document-picker|file-system|haptics|image-manipulator|keep-awake|localization|network|notifications|screen-capture|secure-store|sensors|sharing|sqlite)|react-native-quick-crypto|@react-native-(async-storage|community|ml-kit)/|@sentry/)',
  message: 'Device modules are reached through src/platform.',
};
const MONEY_FORMATTER = {
  regex: '(^|/)money-format$',
  message: 'Show amounts through <Amount> or useFigures(), which obey hide-numbers.',
};
const HAND_FORMATTING = [
  'MemberExpression[property.name=/^(toFixed|toPrecision|toLocaleString|NumberFormat)$/]',
  'ImportExpression[source.value=/money-format$/]',
];
// In a screen, money may reach a kit part as a prop, but never become text.
const MONEY_FIELD = '/^(amount|toAmount|openingBalance|balance|principal|remaining|rate|total)$/';
const RAW_MONEY = [
  'ImportSpecifier[imported.name="toDecimal"]',
  ...[
    'JSXElement > JSXExpressionContainer',
    'TemplateLiteral',
    'CallExpression[callee.name="String"]',
  ].flatMap((parent) => [
    `${parent} > MemberExpression[property.name=${MONEY_FIELD}]`,
    `${parent} > Identifier[name=${MONEY_FIELD}]`,
  ]),
];
const HERMES = 'Hermes, the engine on phones, lacks this.';
const NOT_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Iterator' },
].map((use) => ({ ...use, message: HERMES }));
const ITERATOR_HELPERS = {
  selector:
    'MemberExpression[property.name=/^(map|filter|flatMap|reduce|forEach|some|every|find|take|drop|toArray)$/][object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"]',
  message: HERMES,
};
const forbidSyntax = (selectors) => ({
  'no-restricted-syntax': [
    'error',
    ITERATOR_HELPERS,
    ...selectors.map((selector) => ({ selector, message: MONEY_FORMATTER.message })),
  ],
});
const forbid = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });

module.exports = defineConfig([
  { ignores: ['dist', 'android', 'ios', '.expo', 'test-results'] },
  expo,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: { 'import/no-restricted-paths': ['error', { zones }] },
  },
  {
    files: ['src/**', 'server/**'],
    rules: { 'import/no-cycle': ['error', { ignoreExternal: true }] },
  },
  { files: ['src/**'], rules: { 'no-console': 'error', ...forbid(DEVICE_MODULES, MONEY_FORMATTER) } },
  {
    files: ['src/**'],
    rules: { 'no-restricted-properties': ['error', ...NOT_IN_HERMES], ...forbidSyntax([]) },
  },
  { files: ['src/{app,features,components,hooks}/**'], rules: forbidSyntax(HAND_FORMATTING) },
  { files: ['src/**/*.tsx'], rules: forbidSyntax([...HAND_FORMATTING, ...RAW_MONEY]) },
  // The React Compiler silently leaves a component that it cannot handle without memoising.
  { files: ['src/**/*.tsx'], rules: { 'react-hooks/todo': 'error' } },
  { files: ['src/platform/**'], rules: forbid(MONEY_FORMATTER) },
  { files: ['src/hooks/use-figures.ts'], rules: forbid(DEVICE_MODULES) },
  { files: ['*.js', 'scripts/**', 'server/**', 'plugins/**'], languageOptions: { globals: globals.node } },
  { files: ['tests/**'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  // A jest.mock factory can only load its fake with require.
  { files: ['tests/phone/support/setup.ts'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
]);
