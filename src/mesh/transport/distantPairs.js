import {MAX_PATH_LINK_COUNT} from '../packetTypes';
import {findPaths, getLinkCount} from '../presence/graph';

// A search from every phone of a large mesh would stall live voice.
const MAX_START_COUNT = 32;

/** This phone and those farthest from it, which is where long paths end. */
const listStartIds = ({ownId, paths}) => [
  ownId,
  ...[...paths.keys()].slice(1).slice(1 - MAX_START_COUNT),
];

const findLongPaths = (graph, startIds) =>
  startIds.flatMap(firstId => {
    const pairs = [];
    findPaths(graph, firstId).forEach(({linkCount}, secondId) => {
      if (linkCount >= MAX_PATH_LINK_COUNT) {
        pairs.push({firstId, secondId, linkCount});
      }
    });
    return pairs;
  });

const isOutOfReach = ({linkCount}) => linkCount > MAX_PATH_LINK_COUNT;

/**
 * Returns the pairs of phones that are more than 7 links apart. If a small mesh
 * has none, it returns those at exactly 7, which any longer path would separate.
 */
export const findDistantPairs = topology => {
  const {graph, paths, farthestLinkCount} = topology;
  if (2 * farthestLinkCount < MAX_PATH_LINK_COUNT) {
    return [];
  }
  const pairs = findLongPaths(graph, listStartIds(topology));
  return paths.size > MAX_START_COUNT || pairs.some(isOutOfReach)
    ? pairs.filter(isOutOfReach)
    : pairs;
};

/** Returns how many of `distantPairs` a link to `peerId` would shorten to within reach. */
export const countGainedPairs = ({graph, paths}, distantPairs, peerId) => {
  if (distantPairs.length === 0) {
    return 0;
  }
  const peerPaths = findPaths(graph, peerId);
  const countLinks = (nearId, farId) =>
    getLinkCount(paths, nearId) + 1 + getLinkCount(peerPaths, farId);
  return distantPairs.filter(({firstId, secondId, linkCount}) => {
    const newLinkCount = Math.min(
      countLinks(firstId, secondId),
      countLinks(secondId, firstId),
    );
    return newLinkCount < linkCount && newLinkCount <= MAX_PATH_LINK_COUNT;
  }).length;
};

/** Returns by how many the distant pairs would shrink if a link moved to another peer. */
export const countSwapGain = (
  topology,
  distantPairs,
  closedPeerId,
  openedPeerId,
) => {
  const {graph, ownId} = topology;
  const listWithout = (id, removedId) =>
    graph.get(id).filter(otherId => otherId !== removedId);
  const swappedGraph = new Map(graph)
    .set(ownId, [...listWithout(ownId, closedPeerId), openedPeerId])
    .set(closedPeerId, listWithout(closedPeerId, ownId))
    .set(openedPeerId, [...graph.get(openedPeerId), ownId]);
  const pairs = findLongPaths(swappedGraph, listStartIds(topology));
  const outOfReachCount = pairs.filter(isOutOfReach).length;
  if (distantPairs.some(isOutOfReach)) {
    return distantPairs.length - outOfReachCount;
  }
  return outOfReachCount > 0 ? 0 : distantPairs.length - pairs.length;
};
