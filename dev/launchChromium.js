import {existsSync} from 'node:fs';
import path from 'node:path';
import {chromium} from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const findChromium = () =>
  process.env.PATH.split(path.delimiter)
    .flatMap(directory =>
      EXECUTABLE_NAMES.map(name => path.join(directory, name)),
    )
    .find(existsSync);

/** Starts the Chromium on PATH, headless. `options` go to Playwright. */
export const launchChromium = options => {
  const executablePath = findChromium();
  if (!executablePath) {
    throw new Error(`PATH holds none of ${EXECUTABLE_NAMES.join(', ')}`);
  }
  return chromium.launch({executablePath, ...options});
};
