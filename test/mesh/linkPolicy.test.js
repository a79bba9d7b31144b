import {computeTopology} from '../../src/mesh/presence/topology';
import {findDistantPairs} from '../../src/mesh/transport/distantPairs';
import {
  assessEndpoint,
  compareCandidates,
  isFullFor,
  selectLinkToClose,
  shouldAcceptLink,
  shouldRequestLink,
} from '../../src/mesh/transport/linkPolicy';

const UNJOINED = {
  peerId: null,
  distance: Infinity,
  linkCount: 0,
  gainedPairCount: Infinity,
};
const NEAR = {
  distance: 2,
  linkCount: 1,
  gainedPairCount: 0,
  endpoint: {failureCount: 0},
};
const FAR = {...NEAR, distance: 4};

/** Each path is a string of one-letter ids, which are also the tokens. */
const createTopology = (ownId, ...paths) => {
  const records = new Map();
  const addNeighbor = (id, neighborId) => {
    const neighborIds = [...(records.get(id)?.neighborIds ?? []), neighborId];
    records.set(id, {id, token: id, neighborIds});
  };
  for (const path of paths) {
    [...path.slice(1)].forEach((id, index) => {
      addNeighbor(id, path[index]);
      addNeighbor(path[index], id);
    });
  }
  return computeTopology(records, ownId, records.get(ownId).neighborIds);
};

const assessToken = (topology, token) =>
  assessEndpoint(topology, findDistantPairs(topology), token);

const selectPeerToClose = (topology, candidate, silentId) =>
  selectLinkToClose({
    topology,
    distantPairs: findDistantPairs(topology),
    links: topology.graph.get(topology.ownId).map(peerId => ({
      peerId,
      missedHeartbeatCount: peerId === silentId ? 2 : 1,
    })),
    candidate,
  })?.peerId;

describe('assessEndpoint', () => {
  test('treats an unknown token as unjoined', () => {
    expect(assessToken(createTopology('a', 'abc'), 'z')).toEqual(UNJOINED);
  });

  test('sees no gain while every pair is within 6 links', () => {
    expect(assessToken(createTopology('a', 'abcdefg'), 'd')).toMatchObject({
      distance: 3,
      linkCount: 2,
      gainedPairCount: 0,
    });
  });

  test('sees a gain in shortening a path of exactly 7 links', () => {
    expect(
      assessToken(createTopology('a', 'abcdefgh'), 'd').gainedPairCount,
    ).toBe(2);
  });

  test('sees the same gain from both ends of a shortcut between two others', () => {
    const gains = [
      assessToken(createTopology('d', 'abcdefghi'), 'f'),
      assessToken(createTopology('f', 'abcdefghi'), 'd'),
    ].map(({gainedPairCount}) => gainedPairCount);

    expect(gains).toEqual([2, 2]);
  });
});

test.each([
  ['a near endpoint for the third slot', NEAR, {linkCount: 2}, true],
  ['a near endpoint for the last slot', NEAR, {linkCount: 3}, false],
  [
    'a near endpoint for its last slot',
    {...NEAR, linkCount: 3},
    {linkCount: 0},
    false,
  ],
  ['a far endpoint for the last slot', FAR, {linkCount: 3}, true],
  [
    'a far endpoint that is full',
    {...FAR, linkCount: 4},
    {linkCount: 0},
    false,
  ],
  [
    'a far endpoint for a reserved slot',
    FAR,
    {linkCount: 3, optionalLinkLimit: 3},
    false,
  ],
  [
    'an unjoined endpoint for a reserved slot',
    UNJOINED,
    {linkCount: 3, optionalLinkLimit: 3},
    true,
  ],
  ['an unjoined endpoint when full', UNJOINED, {linkCount: 4}, false],
])('decides on requesting %s', (_, candidate, slots, expected) => {
  expect(shouldRequestLink(candidate, {optionalLinkLimit: 4, ...slots})).toBe(
    expected,
  );
});

test.each([
  ['a near phone for the third slot', NEAR, {linkCount: 2}, true],
  ['a near phone for the last slot', NEAR, {linkCount: 3}, false],
  [
    'a far phone for a reserved slot',
    FAR,
    {linkCount: 3, optionalLinkLimit: 3},
    false,
  ],
  [
    'an unjoined phone for a reserved slot',
    UNJOINED,
    {linkCount: 3, optionalLinkLimit: 3},
    true,
  ],
  ['an unjoined phone when full', UNJOINED, {linkCount: 4}, false],
])('decides on accepting %s', (_, candidate, slots, expected) => {
  expect(shouldAcceptLink(candidate, {optionalLinkLimit: 4, ...slots})).toBe(
    expected,
  );
});

test('stops requesting a link that is not needed after four failures', () => {
  const candidate = {...FAR, endpoint: {failureCount: 4}};

  expect(
    shouldRequestLink(candidate, {linkCount: 0, optionalLinkLimit: 4}),
  ).toBe(false);
});

test.each([
  [4, 0, true],
  [3, 0, false],
  [3, 3, true],
  [2, 3, false],
])(
  'with %i links and %i failed requests, isFullFor an unjoined endpoint is %s',
  (linkCount, failureCount, expected) => {
    expect(isFullFor({...UNJOINED, endpoint: {failureCount}}, linkCount)).toBe(
      expected,
    );
  },
);

test('orders candidates by gain, then distance, then failures', () => {
  const ordered = [
    {...UNJOINED, endpoint: {failureCount: 0}},
    {...UNJOINED, endpoint: {failureCount: 2}},
    {...NEAR, gainedPairCount: 1, endpoint: {failureCount: 0}},
    {...FAR, endpoint: {failureCount: 0}},
    {...NEAR, endpoint: {failureCount: 0}},
  ];

  expect([...ordered].reverse().sort(compareCandidates)).toEqual(ordered);
});

describe('selectLinkToClose', () => {
  test('takes the link with the shortest alternate path', () => {
    expect(
      selectPeerToClose(createTopology('a', 'abxyca', 'adea'), UNJOINED),
    ).toBe('d');
  });

  test('takes no bridge', () => {
    expect(
      selectPeerToClose(createTopology('a', 'bac', 'dae'), UNJOINED),
    ).toBeUndefined();
  });

  test('takes a silent link, even a bridge', () => {
    expect(
      selectPeerToClose(createTopology('a', 'abca', 'dae'), UNJOINED, 'e'),
    ).toBe('e');
  });

  test('swaps a link when that leaves fewer distant pairs', () => {
    const topology = createTopology('a', 'abca', 'ad', 'aefghijk');

    expect(selectPeerToClose(topology, assessToken(topology, 'h'))).toBe('b');
  });

  test('swaps no link when that makes other pairs distant', () => {
    const topology = createTopology('a', 'abcdefghijklma', 'an', 'aop');

    expect(
      selectPeerToClose(topology, assessToken(topology, 'p')),
    ).toBeUndefined();
  });
});
