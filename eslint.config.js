const expo = require('eslint-config-expo/flat');
const globals = require('globals');

const LAYERS = ['app', 'components', 'hooks', 'utils', 'types'];
const zones = LAYERS.slice(1).map((layer, index) => ({
  target: layer,
  from: LAYERS.slice(0, index + 1),
}));

// Jest and Chromium have all of these, so only lint can catch them.
const HERMES_LACKS = {
  "MemberExpression[property.name='toSorted']": 'toSorted',
  "MemberExpression[object.name=/^(Object|Map)$/][property.name='groupBy']": 'groupBy',
  "MemberExpression[object.name='Array'][property.name='fromAsync']": 'Array.fromAsync',
  'MemberExpression[object.name=/^(crypto|Iterator|Intl)$/]': 'crypto, Iterator and most of Intl',
  'MemberExpression[property.name=/^toLocale/]': 'locale formats that agree between phones',
  'Literal[regex.flags=/v/]': 'the v flag',
  "MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!='Object'][property.name!='next']":
    'iterator helpers',
};

module.exports = [
  { ignores: ['dist', '.expo', '.cache'] },
  ...expo,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: { 'import/no-restricted-paths': ['error', { zones }] },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      'no-restricted-syntax': [
        'error',
        ...Object.entries(HERMES_LACKS).map(([selector, what]) => ({
          selector,
          message: `Hermes lacks ${what}.`,
        })),
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { ...globals.node, ...globals.jest, ...globals.browser } },
  },
];
