import {computeTopology} from '../../src/mesh/presence/topology';
import {createSlotReleaser} from '../../src/mesh/transport/createSlotReleaser';

const OWN_ID = 'own';
const NEIGHBOR_IDS = ['a', 'b', 'c', 'd'];
const ENDPOINT = {token: 'token', seenAtMs: 1, joinedAtMs: 0};
const JOINED = {endpoint: ENDPOINT, peerId: 'e', gainedPairCount: 1};
const UNJOINED = {endpoint: ENDPOINT, peerId: null, gainedPairCount: Infinity};

const ALL_BRIDGES = {a: [], b: [], c: [], d: ['e'], e: ['d']};
const WITH_ALTERNATE_PATH = {...ALL_BRIDGES, a: ['b'], b: ['a']};

const createTopology = neighborIdsById =>
  computeTopology(
    new Map(
      Object.entries(neighborIdsById).map(([id, neighborIds]) => [
        id,
        {id, neighborIds},
      ]),
    ),
    OWN_ID,
    NEIGHBOR_IDS,
  );

const createFullPhone = () => {
  let topology = null;
  const closeLink = jest.fn();
  let nowMs = 0;
  const {updateCandidates} = createSlotReleaser({
    clock: {getMonotonicMs: () => nowMs},
    random: {getFloat: () => 0},
    links: {
      closeLink,
      listOpenLinks: () => NEIGHBOR_IDS.map(peerId => ({peerId})),
    },
    getTopology: () => topology,
    getDistantPairs: () => [{firstId: 'a', secondId: 'e', linkCount: 8}],
    isHeld: () => false,
    onRelease: () => {},
  });
  const offerCandidate = (candidate, neighborIdsById) => {
    topology = createTopology(neighborIdsById);
    updateCandidates([candidate]);
    nowMs += 60000;
    updateCandidates([candidate]);
  };
  return {offerCandidate, closeLink};
};

test('makes room once for a token', () => {
  const {offerCandidate, closeLink} = createFullPhone();

  offerCandidate(UNJOINED, WITH_ALTERNATE_PATH);
  offerCandidate(UNJOINED, WITH_ALTERNATE_PATH);

  expect(closeLink).toHaveBeenCalledTimes(1);
});

test('makes room for a phone that lost its path after a swap for it was declined', () => {
  const {offerCandidate, closeLink} = createFullPhone();
  offerCandidate(JOINED, ALL_BRIDGES);

  offerCandidate(UNJOINED, WITH_ALTERNATE_PATH);

  expect(closeLink).toHaveBeenCalledTimes(1);
});
