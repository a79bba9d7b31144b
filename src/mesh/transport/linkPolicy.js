import {MAX_LINK_COUNT} from '../packetTypes';
import {findPaths, getLinkCount} from '../presence/graph';
import {countGainedPairs, countSwapGain} from './distantPairs';

/** The last slot is kept for links that shorten the mesh or join another. */
const PREFERRED_LINK_COUNT = MAX_LINK_COUNT - 1;
const MIN_LAST_SLOT_DISTANCE = 4;
const MAX_OPTIONAL_FAILURE_COUNT = 4;
const FULL_RADIO_FAILURE_COUNT = 3;
const SILENT_HEARTBEAT_COUNT = 2;
const UNJOINED_WAIT_RANGE = {minMs: 3000, maxMs: 12000};
const SWAP_STEP_MS = 1200;
// In a larger mesh more phones compete, so the step grows.
const SWAP_STEP_PHONE_COUNT = 30;

/**
 * Places the advertiser of `token` in the mesh: its `distance` in links, its
 * own `linkCount`, and how many of `distantPairs` a link to it would join.
 * `distance` and `gainedPairCount` are Infinity if no path leads to it.
 */
export const assessEndpoint = (topology, distantPairs, token) => {
  const record = topology.recordsByToken.get(token);
  return record
    ? {
        peerId: record.id,
        distance: getLinkCount(topology.paths, record.id),
        linkCount: record.neighborIds.length,
        gainedPairCount: countGainedPairs(topology, distantPairs, record.id),
      }
    : {
        peerId: null,
        distance: Infinity,
        linkCount: 0,
        gainedPairCount: Infinity,
      };
};

/** Returns true if a link would join a phone or shorten a distant pair. */
export const isNeeded = ({gainedPairCount}) => gainedPairCount > 0;

/**
 * Returns true if a phone with `linkCount` links should request one more.
 * `optionalLinkLimit` is below 4 while a slot is reserved for needed links.
 */
export const shouldRequestLink = (
  candidate,
  {linkCount, optionalLinkLimit},
) => {
  const busiestLinkCount = Math.max(linkCount, candidate.linkCount);
  if (busiestLinkCount >= MAX_LINK_COUNT) {
    return false;
  }
  return (
    isNeeded(candidate) ||
    (linkCount < optionalLinkLimit &&
      candidate.endpoint.failureCount < MAX_OPTIONAL_FAILURE_COUNT &&
      (busiestLinkCount < PREFERRED_LINK_COUNT ||
        candidate.distance >= MIN_LAST_SLOT_DISTANCE))
  );
};

/**
 * The requester's view of the mesh may be newer or older, so the last slot is
 * granted at one link less than the distance at which it is requested.
 */
export const shouldAcceptLink = (candidate, {linkCount, optionalLinkLimit}) =>
  isNeeded(candidate)
    ? linkCount < MAX_LINK_COUNT
    : linkCount < optionalLinkLimit &&
      (linkCount < PREFERRED_LINK_COUNT ||
        candidate.distance >= MIN_LAST_SLOT_DISTANCE - 1);

/**
 * Returns true if a phone with `linkCount` open links has no room for
 * `candidate`. Some radios hold only three links, which shows as failures.
 */
export const isFullFor = (candidate, linkCount) =>
  linkCount >= MAX_LINK_COUNT ||
  (linkCount >= PREFERRED_LINK_COUNT &&
    candidate.peerId === null &&
    candidate.endpoint.failureCount >= FULL_RADIO_FAILURE_COUNT);

// Subtraction would give NaN for two infinite values.
const compareDescending = (first, second) =>
  Number(second > first) - Number(second < first);

/** Orders candidates best first: most gained, most distant, least failed. */
export const compareCandidates = (first, second) =>
  compareDescending(first.gainedPairCount, second.gainedPairCount) ||
  compareDescending(first.distance, second.distance) ||
  first.endpoint.failureCount - second.endpoint.failureCount;

/**
 * Returns `{minMs, maxMs}`, from which a full phone draws its wait before it
 * makes room for `candidate`. One phone goes first and the others see its link,
 * so the swap that joins most pairs for the fewest links waits least.
 */
export const getReleaseWaitRange = (
  candidate,
  {distantPairCount, phoneCount},
) => {
  if (candidate.peerId === null) {
    return UNJOINED_WAIT_RANGE;
  }
  const missedShare = 1 - candidate.gainedPairCount / distantPairCount;
  const stepCount =
    1 + 3 * missedShare + (candidate.linkCount >= MAX_LINK_COUNT ? 1 : 0);
  const stepMs = SWAP_STEP_MS * Math.max(1, phoneCount / SWAP_STEP_PHONE_COUNT);
  return {minMs: stepCount * stepMs, maxMs: (stepCount + 1) * stepMs};
};

const findLowest = (items, getCost, maxCost) =>
  items
    .map(item => ({item, cost: getCost(item)}))
    .filter(({cost}) => cost < maxCost)
    .sort((first, second) => first.cost - second.cost)[0]?.item ?? null;

/**
 * Returns the link that a full phone gives up for `candidate`: one that has
 * gone silent, or else the one with the shortest alternate path, never a bridge. For a
 * candidate that has a path, the swap must leave fewer distant pairs. Returns
 * null if no link qualifies.
 */
export const selectLinkToClose = ({
  topology,
  distantPairs,
  links,
  candidate,
}) => {
  const {graph, ownId} = topology;
  const getAlternatePathLength = ({peerId}) =>
    getLinkCount(findPaths(graph, ownId, peerId), peerId);
  const silentLink = links.find(
    link => link.missedHeartbeatCount >= SILENT_HEARTBEAT_COUNT,
  );
  if (silentLink) {
    return silentLink;
  }
  const redundantLinks = links.filter(
    link => graph.has(link.peerId) && getAlternatePathLength(link) < Infinity,
  );
  return candidate.peerId === null
    ? findLowest(redundantLinks, getAlternatePathLength, Infinity)
    : findLowest(
        redundantLinks,
        link =>
          -countSwapGain(topology, distantPairs, link.peerId, candidate.peerId),
        0,
      );
};
