import {createSourceSelector} from '../../src/media/createSourceSelector';
import {listSources} from '../../src/media/downloadSources';
import {HOUR_MS} from '../../src/utils/time';
import {createFakeClock} from '../fakes/createFakeClock';
import {createScheduler} from '../support/createScheduler';

const UPSTREAM = {peerId: 'upstream', isUpstream: true};
const OTHER = {peerId: 'other'};

/** `respond(selector)` runs after each probe. Rounds start as soon as they can. */
const startSelector = (sources, respond = () => {}) => {
  const scheduler = createScheduler();
  const probedIds = [];
  const selector = createSourceSelector({
    clock: createFakeClock({scheduler}),
    listSources: () => [...sources],
    probeSource: ({peerId}) => {
      probedIds.push(peerId);
      respond(selector);
    },
    onChange: () => selector.canStart() && selector.startRound(),
  });
  selector.startRound();
  return {selector, probedIds, advanceTime: scheduler.advanceTime};
};

const sendKeepalive = selector => selector.recordKeepalive();

test('moves on after three unanswered probes', async () => {
  const {probedIds, advanceTime} = startSelector([UPSTREAM, OTHER]);

  await advanceTime(8000);

  expect(probedIds).toEqual(['upstream', 'upstream', 'upstream', 'other']);
});

test('waits through a whole transmission for an upstream source that answers', async () => {
  const {probedIds, advanceTime} = startSelector(
    [UPSTREAM, OTHER],
    sendKeepalive,
  );

  await advanceTime(65000);

  expect(probedIds).not.toContain('other');
});

test('gives up on a source that answers but never delivers', async () => {
  const {probedIds, advanceTime} = startSelector(
    [UPSTREAM, OTHER],
    sendKeepalive,
  );

  await advanceTime(100000);

  expect(probedIds).toContain('other');
});

test('probes a silent source less than once a minute in the long run', async () => {
  const {probedIds, advanceTime} = startSelector([OTHER]);

  await advanceTime(2 * HOUR_MS);

  expect(probedIds.length).toBeLessThan(120);
});

test('ends its backoff when a new source appears', async () => {
  const sources = [OTHER];
  const {selector, advanceTime} = startSelector(sources);
  await advanceTime(9000);

  sources.push(UPSTREAM);
  selector.handleTopologyChange();

  expect(selector.canStart()).toBe(true);
});

test('leaves a source that has not delivered when a better one appears', () => {
  const sources = [OTHER];
  const {selector} = startSelector(sources);

  sources.unshift(UPSTREAM);
  selector.handleTopologyChange();

  expect(selector.canStart()).toBe(true);
});

test('keeps a source that delivers when another appears', () => {
  const sources = [OTHER];
  const {selector} = startSelector(sources);
  selector.recordProgress();

  sources.unshift(UPSTREAM);
  selector.handleTopologyChange();

  expect(selector.isActive()).toBe(true);
});

test.each([
  ['a direct file', false, {hops: 1, nextHopId: 'b'}, ['s', 's']],
  ['a direct file without a route', false, null, []],
  ['a group file', true, {hops: 1, nextHopId: 'b'}, ['b', 'a', 's']],
  ['a group file whose sender left', true, null, ['a', 'b']],
])('lists the sources of %s', (_, canUseNeighbors, route, expectedIds) => {
  const sources = listSources({
    senderId: 's',
    canUseNeighbors,
    route,
    neighborIds: ['a', 'b'],
  });

  expect(sources.map(({peerId}) => peerId)).toEqual(expectedIds);
});
