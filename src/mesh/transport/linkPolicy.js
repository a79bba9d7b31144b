import {MAX_LINK_COUNT, MAX_PATH_LINK_COUNT} from '../packetTypes';
import {findPaths, getLinkCount} from '../presence/graph';

/** The last slot is kept for links that shorten the mesh or join another. */
const PREFERRED_LINK_COUNT = MAX_LINK_COUNT - 1;
const MIN_LAST_SLOT_DISTANCE = 4;
const SILENT_HEARTBEAT_COUNT = 2;

/** Returns how many phones a link to `peerId` would bring within 7 links. */
const countGainedPeers = ({graph, paths, farthestLinkCount}, peerId) => {
  if (farthestLinkCount <= MAX_PATH_LINK_COUNT) {
    return 0;
  }
  return [...findPaths(graph, peerId)].filter(
    ([id, {linkCount}]) =>
      linkCount < MAX_PATH_LINK_COUNT &&
      getLinkCount(paths, id) > MAX_PATH_LINK_COUNT,
  ).length;
};

/**
 * Places the advertiser of `token` in the mesh: its `distance` in links
 * (Infinity without a path), its own `linkCount`, and `gainedPeerCount`.
 */
export const assessEndpoint = (topology, token) => {
  const record = topology.joinedRecords.find(joined => joined.token === token);
  if (!record) {
    return {distance: Infinity, linkCount: 0, gainedPeerCount: Infinity};
  }
  const linkCount = record.neighborIds.length;
  return {
    distance: getLinkCount(topology.paths, record.id),
    linkCount,
    gainedPeerCount:
      linkCount < MAX_LINK_COUNT ? countGainedPeers(topology, record.id) : 0,
  };
};

/** Returns true if a link would make some phone reachable. */
export const isNeeded = ({gainedPeerCount}) => gainedPeerCount > 0;

/** Returns true if a phone with `linkCount` links should request one more. */
export const shouldRequestLink = (candidate, {linkCount, isSlotReserved}) => {
  const busiestLinkCount = Math.max(linkCount, candidate.linkCount);
  if (busiestLinkCount >= MAX_LINK_COUNT) {
    return false;
  }
  if (isNeeded(candidate)) {
    return true;
  }
  if (isSlotReserved && linkCount >= PREFERRED_LINK_COUNT) {
    return false;
  }
  return (
    busiestLinkCount < PREFERRED_LINK_COUNT ||
    candidate.distance >= MIN_LAST_SLOT_DISTANCE
  );
};

/**
 * The requester may see a gain that this phone cannot, so the last slot is
 * granted one link earlier than it is requested.
 */
export const shouldAcceptLink = (candidate, {linkCount, isSlotReserved}) =>
  linkCount < PREFERRED_LINK_COUNT ||
  (linkCount < MAX_LINK_COUNT &&
    (isNeeded(candidate) ||
      (!isSlotReserved && candidate.distance >= MIN_LAST_SLOT_DISTANCE - 1)));

// Subtraction would give NaN for two infinite values.
const compareDescending = (first, second) =>
  Number(second > first) - Number(second < first);

/** Orders candidates best first: most gained, most distant, least failed. */
export const compareCandidates = (first, second) =>
  compareDescending(first.gainedPeerCount, second.gainedPeerCount) ||
  compareDescending(first.distance, second.distance) ||
  first.endpoint.failureCount - second.endpoint.failureCount;

/**
 * Returns the link that a full phone gives up: one that has gone silent, or
 * else the one with the shortest detour. Returns null if all are bridges.
 */
export const selectLinkToClose = ({graph, ownId}, links) => {
  const silentLink = links.find(
    link => link.missedHeartbeatCount >= SILENT_HEARTBEAT_COUNT,
  );
  const [shortest] = links
    .map(link => ({
      link,
      detour: getLinkCount(findPaths(graph, ownId, link.peerId), link.peerId),
    }))
    .filter(({detour}) => detour < Infinity)
    .sort((first, second) => first.detour - second.detour);
  return silentLink ?? shortest?.link ?? null;
};
