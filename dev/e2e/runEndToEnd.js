import path from 'node:path';

import {CHECKS} from './checks';
import {createPhoneDriver} from './createPhoneDriver';
import {runWithPreview} from './runWithPreview';

const FAILURE_DIRECTORY = path.join(__dirname, '../../screenshots/e2e');

const runChecks = async ({page, pageErrors}) => {
  const [a, b, c] = [...'ABC'].map(letter => createPhoneDriver(page, letter));
  let failedCount = 0;
  for (const [title, runCheck] of Object.entries(CHECKS)) {
    try {
      await runCheck({page, pageErrors, a, b, c});
      console.log(`ok   ${title}`);
    } catch (error) {
      failedCount += 1;
      const imagePath = path.join(FAILURE_DIRECTORY, `${failedCount}.png`);
      await page.screenshot({path: imagePath});
      console.log(`FAIL ${title}\n${error.message}\nScreenshot: ${imagePath}`);
    }
  }
  return failedCount;
};

const runEndToEnd = async () => {
  const checkCount = Object.keys(CHECKS).length;
  const failedCount = await runWithPreview(runChecks).catch(error => {
    console.error(error);
    return checkCount;
  });
  console.log(`${checkCount - failedCount} passed, ${failedCount} failed`);
  process.exitCode = failedCount > 0 ? 1 : 0;
};

runEndToEnd();
