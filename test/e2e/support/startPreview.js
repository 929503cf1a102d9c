const {startPreviewServer} = require('../../../dev/previewServer');

module.exports = async function startPreview() {
  global.previewServer = await startPreviewServer();
  process.env.PREVIEW_URL = global.previewServer.url;
};
