/** A request acknowledges this many chunks. */
export const ACK_INTERVAL_CHUNKS = 4;
export const MAX_WINDOW_CHUNKS = 32;

/**
 * Returns the chunks in flight that keep a path with `hops` relays busy: one
 * acknowledgement interval for each link's round trip, and one to spare.
 */
export const getWindowSize = hops =>
  Math.min(MAX_WINDOW_CHUNKS, (hops + 2) * ACK_INTERVAL_CHUNKS);

/**
 * Returns the phones to ask for a file, best first. A group file comes from
 * the neighbor toward its sender, so it crosses each link once. That neighbor
 * `isUpstream`: it may still be receiving the file, and is worth waiting for.
 * @param route The route to the sender, or null.
 */
export const listSources = ({senderId, canUseNeighbors, route, neighborIds}) => {
  const sender = {peerId: senderId};
  if (!canUseNeighbors) {
    return route ? [sender, {...sender, isFlooded: true}] : [];
  }
  const otherNeighbors = neighborIds
    .filter(peerId => peerId !== route?.nextHopId)
    .map(peerId => ({peerId}));
  if (!route) {
    return otherNeighbors;
  }
  return route.hops === 0
    ? [sender, ...otherNeighbors]
    : [{peerId: route.nextHopId, isUpstream: true}, ...otherNeighbors, sender];
};
