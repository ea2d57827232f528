const expo = require('eslint-config-expo/flat');
const globals = require('globals');

const LAYERS = ['app', 'components', 'hooks', 'utils', 'types'];
const zones = LAYERS.slice(1).map((layer, index) => ({
  target: layer,
  from: LAYERS.slice(0, index + 1),
}));

module.exports = [
  { ignores: ['dist', '.expo', '.cache'] },
  ...expo,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: { 'import/no-restricted-paths': ['error', { zones }] },
  },
  { files: ['**/*.js'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
];
