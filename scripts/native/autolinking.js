const {
  PLATFORMS,
  listNativePackages,
  runReactNativeScript,
} = require('./project');

/** Throws unless `react-native config` links every native package on each platform. */
function checkAutolinking() {
  const {dependencies} = JSON.parse(runReactNativeScript('cli.js', ['config']));
  const packageNames = listNativePackages();

  for (const platform of PLATFORMS) {
    const unlinkedNames = packageNames.filter(
      packageName => !dependencies[packageName]?.platforms[platform],
    );
    if (unlinkedNames.length > 0) {
      throw new Error(
        `Autolinking for ${platform} omits ${unlinkedNames.join(', ')}.`,
      );
    }
    console.log(`${platform}: ${packageNames.length} packages autolinked`);
  }
}

module.exports = {checkAutolinking};
