const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const {dependencies} = require('../../package.json');

const PLATFORMS = ['android', 'ios'];
const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/native');

function getPackageDirectory(packageName) {
  return path.join(ROOT_DIRECTORY, 'node_modules', packageName);
}

function hasNativeCode(packageName) {
  return fs
    .readdirSync(getPackageDirectory(packageName))
    .some(entry => entry === 'android' || entry.endsWith('.podspec'));
}

/** Returns the names of the libraries in `dependencies` that have native code. */
function listNativePackages() {
  return Object.keys(dependencies)
    .filter(packageName => packageName !== 'react-native')
    .filter(hasNativeCode);
}

/** Runs a script of the react-native package and returns its standard output. */
function runReactNativeScript(scriptPath, args) {
  const script = path.join(getPackageDirectory('react-native'), scriptPath);
  return execFileSync(process.execPath, [script, ...args], {
    cwd: ROOT_DIRECTORY,
    encoding: 'utf8',
  });
}

module.exports = {
  OUTPUT_DIRECTORY,
  PLATFORMS,
  ROOT_DIRECTORY,
  getPackageDirectory,
  listNativePackages,
  runReactNativeScript,
};
