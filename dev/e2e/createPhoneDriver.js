// The first load bundles the dependencies and transforms every module.
export const LAUNCH_TIMEOUT_MS = 180000;
const POLL_INTERVAL_MS = 100;
const VISIBLE_ONLY = ':not([aria-hidden="true"] *)';

/** Drives the phone with `letter` as a user would, and reads its insides. */
export const createPhoneDriver = (page, letter) => {
  const frame = page.frameLocator(`iframe[name="${letter}"]`);
  const article = page.getByRole('article', {name: `Phone ${letter}`});
  const selectTopmost = locator =>
    locator.filter({visible: true}).and(frame.locator(VISIBLE_ONLY)).last();
  const getControl = name =>
    selectTopmost(
      frame.getByRole('button', {name}).or(frame.getByRole('tab', {name})),
    );

  const getPhoneHandle = () =>
    page.evaluateHandle(
      name => window.preview.phones.find(phone => phone.letter === name),
      letter,
    );

  const pressControl = name => getControl(name).click();

  return {
    /** Runs `readValue(phone, argument)` in the page. */
    readPhone: async (readValue, argument) =>
      (await getPhoneHandle()).evaluate(readValue, argument),
    /** Waits until `isDone([phone, argument])` holds in the page. */
    waitForPhone: async (isDone, argument) =>
      page.waitForFunction(isDone, [await getPhoneHandle(), argument], {
        polling: POLL_INTERVAL_MS,
      }),
    pressControl,
    waitForLaunch: () =>
      getControl(/^SOS$/).waitFor({timeout: LAUNCH_TIMEOUT_MS}),
    waitForText: text => selectTopmost(frame.getByText(text)).waitFor(),
    toggleRange: () => article.getByRole('button', {name: 'In range'}).click(),
    sendText: async text => {
      await selectTopmost(frame.getByRole('textbox')).fill(text);
      await pressControl(/^Send$/);
    },
    /** Holds a control down until `waitForRelease` resolves. */
    holdControl: async (name, waitForRelease) => {
      await getControl(name).hover();
      await page.mouse.down();
      try {
        await waitForRelease();
      } finally {
        await page.mouse.up();
      }
    },
  };
};
