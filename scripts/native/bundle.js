const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const {
  OUTPUT_DIRECTORY,
  ROOT_DIRECTORY,
  getPackageDirectory,
  runReactNativeScript,
} = require('./project');

const DEVELOPMENT_DIRECTORIES = ['dev', 'test', 'benchmarks'];

/** The hosts for which the hermes-compiler package has a binary. */
const HERMESC_PATHS = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

/** Returns the `sources` of a source map that belong to a development directory. */
function findDevelopmentSources(sources) {
  return sources
    .map(source => path.relative(ROOT_DIRECTORY, source))
    .filter(source =>
      DEVELOPMENT_DIRECTORIES.includes(source.split(path.sep)[0]),
    );
}

function buildBundle(platform, bundlePath, sourceMapPath) {
  fs.mkdirSync(path.dirname(bundlePath), {recursive: true});
  runReactNativeScript('cli.js', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // Gradle and Xcode also leave minification to hermesc.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${path.join(path.dirname(bundlePath), 'assets')}`,
  ]);
}

function compileBundle(platform, bundlePath) {
  const host = `${process.platform}-${process.arch}`;
  if (!HERMESC_PATHS[host]) {
    console.warn(`${platform}: not compiled, hermesc has no ${host} binary`);
    return;
  }
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(
    path.join(
      getPackageDirectory('hermes-compiler'),
      'hermesc',
      HERMESC_PATHS[host],
    ),
    [
      '-emit-binary',
      '-O',
      '-w',
      '-output-source-map',
      '-out',
      bytecodePath,
      bundlePath,
    ],
  );
  const megabytes = (fs.statSync(bytecodePath).size / 1e6).toFixed(2);
  console.log(`${platform}: ${megabytes} MB of Hermes bytecode`);
}

/** Builds and compiles the release bundle. Throws if it has development code. */
function checkBundle(platform) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, platform, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  buildBundle(platform, bundlePath, sourceMapPath);

  const {sources} = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
  const developmentSources = findDevelopmentSources(sources);
  if (developmentSources.length > 0) {
    throw new Error(
      `The ${platform} release bundle contains ${developmentSources.join(', ')}.`,
    );
  }
  console.log(`${platform}: ${sources.length} modules bundled`);

  compileBundle(platform, bundlePath);
}

module.exports = {checkBundle, findDevelopmentSources};
