const {compilerOptions} = require('./tsconfig.json');

const pathAliases = Object.fromEntries(
  Object.entries(compilerOptions.paths).map(([alias, [directory]]) => [
    alias.replace('/*', ''),
    directory.replace('/*', ''),
  ]),
);

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    [
      'module-resolver',
      {
        cwd: __dirname,
        alias: pathAliases,
        extensions: ['.ts', '.tsx', '.json'],
      },
    ],
    // zod ships `export * as` declarations, which the preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    // The worklets plugin must be last.
    'react-native-worklets/plugin',
  ],
};
