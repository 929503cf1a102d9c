const path = require('node:path');
const {compilerOptions} = require('./tsconfig.json');

const pathAliases = Object.fromEntries(
  Object.entries(compilerOptions.paths).map(([alias, [directory]]) => [
    path.dirname(alias),
    path.resolve(__dirname, path.dirname(directory)),
  ]),
);

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module-resolver', {alias: pathAliases}],
    // zod ships `export * as` declarations, which the preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    // The worklets plugin must be last.
    'react-native-worklets/plugin',
  ],
};
