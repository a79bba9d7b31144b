import {AccessibilityInfo, BackHandler} from 'react-native';

import {renderPhone} from './renderPhone';

const STEP_COUNT = 4;

const querySheet = app =>
  app.queryByLabelText('Channel number', {includeHiddenElements: true});

const renderOpenSheet = async () => {
  const app = await renderPhone({isOnline: true});
  await app.pressControl('Channel 5');
  return app;
};

test('a sheet is removed after its exit animation', async () => {
  const app = await renderPhone();
  const [, setMotionReduced] =
    AccessibilityInfo.addEventListener.mock.calls.findLast(
      ([eventName]) => eventName === 'reduceMotionChanged',
    );
  await app.runInAct(() => setMotionReduced(false));
  await app.pressControl('Channel 5');

  await app.pressControl('Close');
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
    await app.advanceTime(0);
  }

  expect(querySheet(app)).toBeNull();
});

describe('dragging a sheet by its title', () => {
  const dragSheet = async (app, distanceDp) => {
    const handle = app.getByRole('heading', {name: 'Channel'});
    await app.fireOn(handle, 'responderGrant', {nativeEvent: {pageY: 0}});
    await app.fireOn(handle, 'responderRelease', {
      nativeEvent: {pageY: distanceDp},
    });
  };

  test('closes it after a long drag', async () => {
    const app = await renderOpenSheet();

    await dragSheet(app, 120);

    expect(querySheet(app)).toBeNull();
  });

  test('keeps it open after a short drag', async () => {
    const app = await renderOpenSheet();

    await dragSheet(app, 20);

    expect(querySheet(app)).not.toBeNull();
  });
});

test('a sheet closes when a notification opens another screen', async () => {
  const app = await renderOpenSheet();

  await app.openRoute('ConnectionCheck');

  expect(querySheet(app)).toBeNull();
});

test('a sheet closes when a shortcut opens another tab', async () => {
  const app = await renderOpenSheet();

  await app.runInAct(() => app.fakes.system.emit('launchAction', 'walkie'));

  expect(querySheet(app)).toBeNull();
});

test('a sheet does not hide the SOS countdown', async () => {
  const app = await renderOpenSheet();

  await app.runInAct(() => app.fakes.system.emit('launchAction', 'sos'));

  expect(app.getByText(/Sending SOS/)).toBeOnTheScreen();
  expect(querySheet(app)).toBeNull();
});

test('the back button does not reach the screens under a cover', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const app = await renderPhone({isOnline: true});
  await app.openRoute('ConnectionCheck');
  await app.runInAct(() => app.fakes.system.emit('launchAction', 'sos'));
  const [, newestHandler] = addListener.mock.lastCall;

  const isHandled = await app.runInAct(newestHandler);

  expect(isHandled).toBe(true);
  expect(
    app.getByText('Connection check', {includeHiddenElements: true}),
  ).toBeOnTheScreen();
});
