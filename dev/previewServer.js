const {execFileSync, spawn} = require('node:child_process');
const path = require('node:path');
const {createInterface} = require('node:readline');

const VITE_PATH = path.join(__dirname, '../node_modules/.bin/vite');
const CONFIG_ARGUMENTS = ['--config', path.join(__dirname, 'vite.config.mts')];

/** Builds the preview for production and serves it on a free local port. */
async function startPreviewServer() {
  const env = {...process.env, NODE_ENV: 'production', NO_COLOR: '1'};
  execFileSync(
    VITE_PATH,
    ['build', ...CONFIG_ARGUMENTS, '--logLevel', 'error'],
    {env},
  );
  const server = spawn(
    VITE_PATH,
    ['preview', ...CONFIG_ARGUMENTS, '--host', '127.0.0.1', '--port', '0'],
    {
      env,
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  for await (const line of createInterface({input: server.stdout})) {
    const [url] = line.match(/http:\/\/127\.0\.0\.1:\d+/) ?? [];
    if (url) {
      return {url, stop: () => server.kill()};
    }
  }
  throw new Error('vite preview exited without printing its address');
}

module.exports = {startPreviewServer};
