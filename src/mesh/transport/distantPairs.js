import {MAX_PATH_LINK_COUNT} from '../packetTypes';
import {findPaths, getLinkCount} from '../presence/graph';

// A search from every phone of a large mesh would stall live voice.
const MAX_START_COUNT = 32;

const isTooLong = linkCount => linkCount > MAX_PATH_LINK_COUNT;

/** This phone and those farthest from it, which is where long paths end. */
const listStartIds = ({ownId, paths}) => [
  ownId,
  ...[...paths.keys()].slice(1).slice(1 - MAX_START_COUNT),
];

const findPairsFrom = (graph, startIds) =>
  startIds.flatMap(startId => {
    const pairs = [];
    findPaths(graph, startId).forEach(({linkCount}, id) => {
      if (isTooLong(linkCount)) {
        pairs.push([startId, id]);
      }
    });
    return pairs;
  });

/** Returns pairs of ids whose shortest path needs more than 6 relays. */
export const findDistantPairs = topology =>
  isTooLong(2 * topology.farthestLinkCount)
    ? findPairsFrom(topology.graph, listStartIds(topology))
    : [];

/** Returns how many of `distantPairs` a link to `peerId` would bring in reach. */
export const countGainedPairs = ({graph, paths}, distantPairs, peerId) => {
  if (distantPairs.length === 0) {
    return 0;
  }
  const peerPaths = findPaths(graph, peerId);
  const isJoined = (nearId, farId) =>
    !isTooLong(
      getLinkCount(paths, nearId) + 1 + getLinkCount(peerPaths, farId),
    );
  return distantPairs.filter(
    ([firstId, secondId]) =>
      isJoined(firstId, secondId) || isJoined(secondId, firstId),
  ).length;
};

/** Returns the number of distant pairs left if a link moved to another peer. */
export const countPairsAfterSwap = (topology, closedPeerId, openedPeerId) => {
  const {graph, ownId} = topology;
  const listWithout = (id, removedId) =>
    graph.get(id).filter(otherId => otherId !== removedId);
  const swappedGraph = new Map(graph)
    .set(ownId, [...listWithout(ownId, closedPeerId), openedPeerId])
    .set(closedPeerId, listWithout(closedPeerId, ownId))
    .set(openedPeerId, [...graph.get(openedPeerId), ownId]);
  return findPairsFrom(swappedGraph, listStartIds(topology)).length;
};
