import {execSync} from 'node:child_process';
import {chromium, type Browser} from 'playwright-core';

/** Uses CHROMIUM_PATH, or the `chromium` on PATH. */
export function launchChromium(): Promise<Browser> {
  return chromium.launch({
    executablePath:
      process.env.CHROMIUM_PATH ??
      execSync('command -v chromium', {encoding: 'utf8'}).trim(),
    args: ['--disable-gpu', '--disable-quic'],
  });
}
