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
const zones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `./src/${layer}`,
    from: LAYERS.slice(0, index + 1).map((above) => `./src/${above}`),
  })),
  { target: './src', from: ['./server', './scripts', './tests'] },
  { target: './server', from: './src', except: ['./ledger/wire.ts'] },
];

const DEVICE_MODULES = {
  regex:
    '^(expo-(alternate-app-icons|camera|device|document-picker|file-system|haptics|image-manipulator|localization|network|notifications|screen-capture|secure-store|sensors|sharing|sqlite)|react-native-quick-crypto|@react-native-(async-storage|community|ml-kit)/|@sentry/)',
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
const forbidSyntax = (selectors) => ({
  'no-restricted-syntax': [
    'error',
    ...selectors.map((selector) => ({ selector, message: MONEY_FORMATTER.message })),
  ],
});
const forbid = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });

module.exports = defineConfig([
  { ignores: ['dist', 'android', 'ios', '.expo', 'test-results', 'public/ocr'] },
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
