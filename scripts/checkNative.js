// Runs the steps of a phone build that need no platform SDK. See docs/release.md.
const fs = require('node:fs');
const {checkAutolinking} = require('./native/autolinking');
const {checkBundle} = require('./native/bundle');
const {checkCodegen} = require('./native/codegen');
const {OUTPUT_DIRECTORY, PLATFORMS} = require('./native/project');

fs.rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});

checkAutolinking();
for (const platform of PLATFORMS) {
  checkCodegen(platform);
  checkBundle(platform);
}
