import path from 'node:path';

const SCREENS_PER_SHEET = 5;
const SHEET_STYLE = `
  body { margin: 0; }
  main { display: inline-flex; align-items: start; gap: 20px; padding: 20px; background: #d9d3cd; }
  figure { margin: 0; font: 600 14px/28px sans-serif; }
  img { display: block; border-radius: 16px; }`;

const renderFigure = ({sceneId, variantName, width, image}) => `
  <figure>
    <figcaption>${sceneId} · ${variantName}</figcaption>
    <img width="${width}" src="data:image/png;base64,${image.toString(
  'base64',
)}">
  </figure>`;

/** Writes `captures` side by side, five to a PNG. Returns the file paths. */
export const writeContactSheets = async (browser, captures, directory) => {
  const page = await browser.newPage({viewport: {width: 2300, height: 1000}});
  const sheetPaths = [];
  for (let index = 0; index < captures.length; index += SCREENS_PER_SHEET) {
    const figures = captures
      .slice(index, index + SCREENS_PER_SHEET)
      .map(renderFigure);
    await page.setContent(
      `<style>${SHEET_STYLE}</style><main>${figures.join('')}</main>`,
    );
    const sheetPath = path.join(directory, `${sheetPaths.length + 1}.png`);
    await page.locator('main').screenshot({path: sheetPath});
    sheetPaths.push(sheetPath);
  }
  await page.close();
  return sheetPaths;
};
