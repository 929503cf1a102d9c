const fs = require('node:fs');
const path = require('node:path');
const {
  OUTPUT_DIRECTORY,
  ROOT_DIRECTORY,
  getPackageDirectory,
  listNativePackages,
  runReactNativeScript,
} = require('./project');

function listSpecNames() {
  return listNativePackages()
    .map(name => require(path.join(getPackageDirectory(name), 'package.json')))
    .filter(manifest => manifest.codegenConfig)
    .map(manifest => manifest.codegenConfig.name);
}

/** Throws unless codegen writes files for every package that declares a spec. */
function checkCodegen(platform) {
  const outputDirectory = path.join(OUTPUT_DIRECTORY, platform, 'codegen');
  runReactNativeScript('scripts/generate-codegen-artifacts.js', [
    `--path=${ROOT_DIRECTORY}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${outputDirectory}`,
    // Without this flag, React Native's own specs are written into node_modules.
    '--forceOutputPath',
  ]);

  const generatedPaths = fs.readdirSync(outputDirectory, {recursive: true});
  const specNames = listSpecNames();
  const missingNames = specNames.filter(
    specName => !generatedPaths.some(filePath => filePath.includes(specName)),
  );
  if (missingNames.length > 0) {
    throw new Error(
      `Codegen for ${platform} wrote no files for ${missingNames.join(', ')}.`,
    );
  }
  console.log(`${platform}: ${specNames.length} specs generated`);
}

module.exports = {checkCodegen};
