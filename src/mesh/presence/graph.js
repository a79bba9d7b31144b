/**
 * Returns the adjacency lists of the links that both ends report. This phone's
 * own links are authenticated, so they count without the neighbor's report.
 */
export const buildGraph = (records, ownId, linkPeerIds) => {
  const isMutual = (id, otherId) =>
    otherId !== ownId && records.get(otherId)?.neighborIds.includes(id);
  const graph = new Map();
  records.forEach(({neighborIds}, id) =>
    graph.set(
      id,
      neighborIds.filter(otherId => isMutual(id, otherId)),
    ),
  );
  const ownNeighborIds = linkPeerIds.filter(id => records.has(id));
  ownNeighborIds.forEach(id => graph.get(id).push(ownId));
  return graph.set(ownId, ownNeighborIds);
};

/**
 * Returns a shortest path from `startId` to each phone joined to it, nearest
 * first, as `{linkCount, nextHopId, parentId}`. `excludedNeighborId` leaves the
 * start's link to that neighbor out.
 */
export const findPaths = (graph, startId, excludedNeighborId = null) => {
  const paths = new Map([
    [startId, {linkCount: 0, nextHopId: null, parentId: null}],
  ]);
  // A Map visits entries that are added during the loop, which makes it the queue.
  paths.forEach(({linkCount, nextHopId}, id) => {
    for (const neighborId of graph.get(id) ?? []) {
      const isExcluded = id === startId && neighborId === excludedNeighborId;
      if (!paths.has(neighborId) && !isExcluded) {
        paths.set(neighborId, {
          linkCount: linkCount + 1,
          nextHopId: nextHopId ?? neighborId,
          parentId: id === startId ? null : id,
        });
      }
    }
  });
  return paths;
};

/** Returns the length of the path to `id`, or Infinity if there is none. */
export const getLinkCount = (paths, id) => paths.get(id)?.linkCount ?? Infinity;
