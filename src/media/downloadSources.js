/**
 * Returns the phones to ask for a file, best first. A group file comes from
 * the neighbor toward its sender, so it crosses each link once. A source that
 * `isUpstream` has the file or will get it, so it is worth waiting for.
 * @param route The route to the sender, or null.
 */
export const listSources = ({
  senderId,
  canUseNeighbors,
  route,
  neighborIds,
}) => {
  const sender = {peerId: senderId, isUpstream: true};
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
