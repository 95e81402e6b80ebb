// CommonJS, so that the scripts and Playwright's config can both load it on Node 20.
const { existsSync } = require('node:fs');
const path = require('node:path');

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable', 'chrome.exe'];

/** CHROMIUM_PATH, then PATH. Undefined leaves the choice to Playwright. */
function findChromium() {
  const configured = process.env.CHROMIUM_PATH;
  const folders = (process.env.PATH ?? '').split(path.delimiter);
  if (configured && !existsSync(configured)) {
    throw new Error(`CHROMIUM_PATH names ${configured}, which does not exist.`);
  }
  const candidates = NAMES.flatMap((name) => folders.map((folder) => path.join(folder, name)));
  return configured || candidates.find((candidate) => existsSync(candidate));
}

/** Keeps Chromium from calling its maker's servers. */
const QUIET_FLAGS = [
  '--disable-gpu',
  '--disable-quic',
  '--no-first-run',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
];

/** What `chromium.launch` needs, with a camera that shows a test pattern. */
function launchOptions() {
  return { executablePath: findChromium(), args: [...QUIET_FLAGS, '--use-fake-device-for-media-stream'] };
}

module.exports = { findChromium, launchOptions };
