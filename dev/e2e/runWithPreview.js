import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {createServer} from 'vite';

import {launchChromium} from '../launchChromium';
import {LAUNCH_TIMEOUT_MS} from './createPhoneDriver';
import {createSpeechWav} from './createSpeechWav';

const ACTION_TIMEOUT_MS = 60000;

const startServer = async () => {
  const server = await createServer({
    configFile: path.join(__dirname, '../preview/vite.config.mjs'),
    logLevel: 'error',
    server: {port: 0, watch: null},
  });
  return server.listen();
};

const launchWithMicrophone = async directory => {
  const speechPath = path.join(directory, 'speech.wav');
  await writeFile(speechPath, createSpeechWav());
  return launchChromium({
    args: [
      '--use-fake-device-for-media-stream',
      '--use-fake-ui-for-media-stream',
      `--use-file-for-fake-audio-capture=${speechPath}`,
    ],
  });
};

/**
 * Serves the preview as `npm run dev` does, and calls `runChecks({page,
 * pageErrors})` with it open in Chromium, whose microphone hears speech.
 */
export const runWithPreview = async runChecks => {
  const directory = await mkdtemp(path.join(tmpdir(), 'earshot-e2e-'));
  const server = await startServer();
  let browser;
  try {
    browser = await launchWithMicrophone(directory);
    const page = await browser.newPage({
      viewport: {width: 1500, height: 900},
      locale: 'en-US',
      reducedMotion: 'reduce',
    });
    const pageErrors = [];
    page.on('pageerror', error => pageErrors.push(error.stack));
    page.setDefaultTimeout(ACTION_TIMEOUT_MS);
    page.setDefaultNavigationTimeout(LAUNCH_TIMEOUT_MS);
    await page.goto(server.resolvedUrls.local[0]);
    return await runChecks({page, pageErrors});
  } finally {
    await browser?.close();
    await server.close();
    await rm(directory, {recursive: true});
  }
};
