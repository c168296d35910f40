import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];
const MAC_APPS = ['Chromium', 'Google Chrome'].map(
  app => `/Applications/${app}.app/Contents/MacOS/${app}`,
);

/** How Playwright starts the Chromium that is installed here. */
export function chromiumOptions() {
  const folders = (process.env.PATH ?? '').split(delimiter);
  const onPath = NAMES.flatMap(name => folders.map(folder => join(folder, name)));
  const executablePath = process.env.CHROMIUM ?? [...onPath, ...MAC_APPS].find(existsSync);
  if (!executablePath)
    throw new Error('Chromium was not found. Install it, or set CHROMIUM to its path.');
  return { executablePath, args: ['--disable-gpu', '--disable-quic'] };
}
