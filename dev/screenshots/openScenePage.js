const ACTION_TIMEOUT_MS = 8000;
const SYSTEM_BAR_INSETS = {top: 28, bottom: 16};

/** The topmost visible control with this accessibility label, or else text. */
const findTarget = async (page, label) => {
  const selectVisible = locator =>
    locator
      .filter({visible: true})
      .and(page.locator(':not([aria-hidden="true"] *)'));
  const byLabel = selectVisible(page.getByLabel(label, {exact: true}));
  const byText = selectVisible(page.getByText(label, {exact: true}));
  await byLabel.or(byText).first().waitFor();
  return (await byLabel.count()) > 0 ? byLabel.last() : byText.last();
};

const createInputActions = page => ({
  press: async (label, holdMs) =>
    (await findTarget(page, label)).click({delay: holdMs}),
  pressDown: async label => {
    await (await findTarget(page, label)).hover();
    await page.mouse.down();
  },
  release: () => page.mouse.up(),
  typeText: async (label, text) => (await findTarget(page, label)).fill(text),
  scrollTo: async label =>
    (await findTarget(page, label)).evaluate(element =>
      element.scrollIntoView({block: 'center'}),
    ),
});

/** Opens the scene page as a phone with system bars, under one variant. */
export const openScenePage = async (browser, url, variant) => {
  const page = await browser.newPage({
    viewport: {width: variant.width, height: variant.height},
    deviceScaleFactor: 2,
    colorScheme: variant.colorScheme,
    locale: variant.languageTag,
    timezoneId: 'UTC',
    reducedMotion: 'reduce',
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: SYSTEM_BAR_INSETS,
  });

  const errors = [];
  page.on('pageerror', error => errors.push(error.stack ?? error.message));
  const inputActions = createInputActions(page);
  await page.exposeFunction('performInput', (name, ...args) =>
    inputActions[name](...args),
  );

  const loadPage = async () => {
    await page.goto(url, {timeout: 0});
    if (errors.length > 0) {
      throw new Error(`The scene page failed to load: ${errors[0]}`);
    }
  };
  await loadPage();

  const captureScene = async sceneId => {
    const textProblems = await page
      .evaluate(args => window.playScene(...args), [sceneId, variant])
      .catch(error => {
        errors.push(error.message);
        return [];
      });
    const image = await page.screenshot({timeout: 0});
    const sceneErrors = errors.splice(0);
    await page.mouse.up();
    await (sceneErrors.length > 0
      ? loadPage()
      : page.evaluate(() => window.closeScene()));
    return {image, textProblems, errors: sceneErrors};
  };

  return {
    captureScene,
    listSceneIds: () => page.evaluate(() => window.listSceneIds()),
    close: () => page.close(),
  };
};
