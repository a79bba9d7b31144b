import {startServices} from './support/installAndroid';

test('runs timers in order of their due time', async () => {
  const {clock, advanceTime} = await startServices();
  const firedAtMs = [];
  for (const delayMs of [300, 20, 100]) {
    clock.startTimer(delayMs, () => firedAtMs.push(clock.getMonotonicMs()));
  }

  await advanceTime(1000);

  expect(firedAtMs).toEqual([20, 100, 300]);
});

test('skips a timer that another cancels at the same instant', async () => {
  const {clock, advanceTime} = await startServices();
  const callback = jest.fn();
  clock.startTimer(50, () => cancelTimer());
  const cancelTimer = clock.startTimer(50, callback);

  await advanceTime(100);

  expect(callback).not.toHaveBeenCalled();
});

test('runs a timer that a callback starts', async () => {
  const {clock, advanceTime} = await startServices();
  const callback = jest.fn();
  clock.startTimer(50, () => clock.startTimer(50, callback));

  await advanceTime(100);

  expect(callback).toHaveBeenCalledTimes(1);
});

test('keeps running timers after a callback throws', async () => {
  const {clock, advanceTime} = await startServices();
  const callback = jest.fn();
  clock.startTimer(50, () => JSON.parse('{'));
  clock.startTimer(80, callback);

  await advanceTime(100);

  expect(callback).toHaveBeenCalledTimes(1);
});

test('does not fire a timer on an early wake-up', async () => {
  const {clock, emitEvent} = await startServices();
  const callback = jest.fn();
  clock.startTimer(50, callback);

  emitEvent('EarshotClock.wakeUp', {eventNumber: 1});

  expect(callback).not.toHaveBeenCalled();
});

test('fires an overdue timer on resume when its alarm was dropped', async () => {
  const {clock, native, advanceTime, setForeground} = await startServices();
  const callback = jest.fn();
  native.EarshotClock.scheduleWakeUp.mockImplementation(() => {});
  clock.startTimer(50, callback);
  await advanceTime(100);

  setForeground(true);

  expect(callback).toHaveBeenCalledTimes(1);
});

test('holds the wake lock until every holder has released it', async () => {
  const {clock, native} = await startServices();
  const {setWakeLockHeld} = native.EarshotClock;
  const releaseFirst = clock.acquireWakeLock();
  const releaseSecond = clock.acquireWakeLock();

  releaseFirst();
  releaseFirst();
  expect(setWakeLockHeld.mock.calls).toEqual([[true]]);

  releaseSecond();
  expect(setWakeLockHeld.mock.calls).toEqual([[true], [false]]);
});
