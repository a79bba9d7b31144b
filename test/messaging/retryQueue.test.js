import {
  createRetryQueue,
  MAX_IN_FLIGHT_COUNT,
} from '../../src/messaging/createRetryQueue';
import {createFakeClock} from '../fakes/createFakeClock';
import {createScheduler} from '../support/createScheduler';

const createQueue = ({itemCount, isReachable = true, writeMs = 0}) => {
  const scheduler = createScheduler();
  const fixture = {isReachable, sends: [], advanceTime: scheduler.advanceTime};
  fixture.queue = createRetryQueue({
    clock: createFakeClock({scheduler}),
    canSend: () => fixture.isReachable,
    sendItem: (itemId, {isFlooded}) => {
      fixture.sends.push({atMs: scheduler.getNowMs(), itemId, isFlooded});
      return new Promise(resolve => scheduler.startTimer(writeMs, resolve));
    },
  });
  for (let itemId = 0; itemId < itemCount; itemId += 1) {
    fixture.queue.addItem('peer', itemId);
  }
  return fixture;
};

test('a removal frees one slot of the window', () => {
  const {queue, sends} = createQueue({itemCount: 20});
  expect(sends).toHaveLength(MAX_IN_FLIGHT_COUNT);

  queue.removeItem('peer', 0);

  expect(sends).toHaveLength(MAX_IN_FLIGHT_COUNT + 1);
});

test('a silent destination gets one flooded probe per growing timeout', async () => {
  const {sends, advanceTime} = createQueue({itemCount: 100});

  await advanceTime(160000);

  expect(sends.slice(MAX_IN_FLIGHT_COUNT)).toEqual(
    [3000, 9000, 21000, 45000, 93000, 153000].map((atMs, itemId) => ({
      atMs,
      itemId,
      isFlooded: true,
    })),
  );
});

test('the timeout starts when a slow write ends', async () => {
  const {sends, advanceTime} = createQueue({itemCount: 1, writeMs: 10000});

  await advanceTime(14000);

  expect(sends.map(send => send.atMs)).toEqual([0, 13000]);
});

test('a new link cuts the back-off short', async () => {
  const {queue, sends, advanceTime} = createQueue({itemCount: 1});
  await advanceTime(50000);

  queue.refreshDestinations({hasNewLink: true});

  expect(sends.at(-1).atMs).toBe(50000);
});

test('an unreachable destination gets nothing until it is sighted', async () => {
  const fixture = createQueue({itemCount: 1, isReachable: false});
  await fixture.advanceTime(50000);

  fixture.isReachable = true;
  fixture.queue.refreshDestinations();

  expect(fixture.sends).toEqual([{atMs: 50000, itemId: 0, isFlooded: false}]);
});

test('a removed item is not repeated', async () => {
  const {queue, sends, advanceTime} = createQueue({itemCount: 1});

  queue.removeItem('peer', 0);
  await advanceTime(50000);

  expect(sends).toHaveLength(1);
});
