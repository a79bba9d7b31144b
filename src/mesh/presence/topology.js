import {MAX_PATH_LINK_COUNT} from '../packetTypes';
import {buildGraph, findPaths, getLinkCount} from './graph';

const PEER_FIELD_NAMES = ['name', 'color', 'hops', 'nextHopId', 'parentId'];

/** Returns a 32-bit value that is equal on phones with the same records. */
const computeDigest = records =>
  records.reduce((digest, {fingerprint}) => digest ^ fingerprint, 0) >>> 0;

const listReachablePeers = (records, paths) => {
  const peers = new Map();
  paths.forEach(({linkCount, nextHopId, parentId}, id) => {
    if (linkCount > 0 && linkCount <= MAX_PATH_LINK_COUNT) {
      const {name, color, publicKey} = records.get(id);
      const hops = linkCount - 1;
      peers.set(id, {id, name, color, publicKey, hops, nextHopId, parentId});
    }
  });
  return peers;
};

/**
 * Returns what the presence `records` say about the mesh around `ownId`.
 * `joinedRecords` are those of phones with a path of any length, nearest first.
 */
export const computeTopology = (records, ownId, linkPeerIds) => {
  const graph = buildGraph(records, ownId, linkPeerIds);
  const paths = findPaths(graph, ownId);
  const joinedIds = [...paths.keys()];
  const joinedRecords = joinedIds.map(id => records.get(id)).filter(Boolean);
  return {
    ownId,
    graph,
    paths,
    joinedRecords,
    unjoinedRecords: [...records.values()].filter(({id}) => !paths.has(id)),
    recordsByToken: new Map(
      joinedRecords.map(record => [record.token, record]),
    ),
    digest: computeDigest(joinedRecords),
    reachablePeers: listReachablePeers(records, paths),
    farthestLinkCount: getLinkCount(paths, joinedIds.at(-1)),
  };
};

/** Returns true if two `reachablePeers` maps would look the same to a user. */
export const arePeersEqual = (first, second) =>
  first.size === second.size &&
  [...first.values()].every(peer => {
    const other = second.get(peer.id);
    return other && PEER_FIELD_NAMES.every(name => peer[name] === other[name]);
  });
