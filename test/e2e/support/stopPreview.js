module.exports = function stopPreview() {
  global.previewServer.stop();
};
