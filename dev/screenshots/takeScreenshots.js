import {mkdir, rm, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {launchChromium} from '../launchChromium';
import {openScenePage} from './openScenePage';
import {parseOptions} from './parseOptions';
import {startSceneServer} from './startSceneServer';
import {VARIANTS} from './variants';
import {writeContactSheets} from './writeContactSheets';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const SHEET_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'sheets');

const selectSceneIds = (sceneIds, filters) => {
  const selectedIds = sceneIds.filter(
    id =>
      filters.length === 0 ||
      filters.some(filter => new RegExp(filter).test(id)),
  );
  if (selectedIds.length === 0) {
    throw new RangeError(`No scene id matches any of filters=${filters}`);
  }
  return selectedIds;
};

const saveCapture = async ({sceneId, variantName, image}) => {
  const imagePath = path.join(OUTPUT_DIRECTORY, variantName, `${sceneId}.png`);
  await mkdir(path.dirname(imagePath), {recursive: true});
  await writeFile(imagePath, image);
};

const printCapture = ({sceneId, variantName, errors, textProblems}) => {
  console.log(`${errors.length > 0 ? 'FAIL' : 'ok'} ${sceneId} ${variantName}`);
  [...errors, ...textProblems].forEach(line => console.log(`  ${line}`));
};

const captureVariant = async ({browser, url, filters, variantName}) => {
  const variant = VARIANTS[variantName];
  const scenePage = await openScenePage(browser, url, variant);
  const captures = [];
  for (const sceneId of selectSceneIds(
    await scenePage.listSceneIds(),
    filters,
  )) {
    const capture = {
      sceneId,
      variantName,
      width: variant.width,
      ...(await scenePage.captureScene(sceneId)),
    };
    await saveCapture(capture);
    printCapture(capture);
    captures.push(capture);
  }
  await scenePage.close();
  return captures;
};

const takeScreenshots = async () => {
  const {filters, variantNames} = parseOptions(process.argv.slice(2));
  const server = await startSceneServer(path.join(__dirname, 'page'));
  let browser;
  try {
    browser = await launchChromium();
    const captures = [];
    for (const variantName of variantNames) {
      const options = {browser, url: server.url, filters, variantName};
      captures.push(...(await captureVariant(options)));
    }
    await rm(SHEET_DIRECTORY, {recursive: true, force: true});
    const sheetPaths = await writeContactSheets(
      browser,
      captures,
      SHEET_DIRECTORY,
    );
    console.log(`Contact sheets:\n${sheetPaths.join('\n')}`);
    process.exitCode = captures.some(({errors}) => errors.length > 0) ? 1 : 0;
  } finally {
    await browser?.close();
    await server.close();
  }
};

takeScreenshots().catch(error => {
  console.error(error.message);
  process.exitCode = 1;
});
