const PRUNE_REPEAT_MS = 1000;

/**
 * One phone's position in the tree of a flooded stream. The parent is the link
 * that delivers first, unless another delivers with a higher ttl: the fastest
 * path can have more relays, and would then end before the farthest phones.
 * @param pruneLifetimeMs For a stream that does not repair a stall.
 * @param sendPrune Called with `(linkPeerId, ttl)`.
 */
export const createStreamTree = ({clock, pruneLifetimeMs, sendPrune}) => {
  const sentPrunes = new Map();
  const receivedPrunes = new Map();
  let parent = null;

  const isPruned = (prune, ttl) =>
    prune !== undefined &&
    ttl <= prune.ttl &&
    clock.getMonotonicMs() - prune.atMs < pruneLifetimeMs;

  const pruneLink = linkPeerId => {
    const atMs = clock.getMonotonicMs();
    const previous = sentPrunes.get(linkPeerId);
    const isInFlight =
      previous?.ttl >= parent.ttl && atMs - previous.atMs < PRUNE_REPEAT_MS;
    if (!isInFlight) {
      sentPrunes.set(linkPeerId, {ttl: parent.ttl, atMs});
      sendPrune(linkPeerId, parent.ttl);
    }
  };

  /** `linkPeerId` is null on the source. */
  const recordFirstCopy = (linkPeerId, ttl) => {
    if (!isPruned(sentPrunes.get(linkPeerId), ttl)) {
      parent = {linkPeerId, ttl};
    }
  };

  const recordShorterPath = (linkPeerId, ttl) => {
    const previous = parent;
    recordFirstCopy(linkPeerId, ttl);
    if (previous && previous.linkPeerId !== parent.linkPeerId) {
      pruneLink(previous.linkPeerId);
    }
  };

  const recordDuplicate = linkPeerId => {
    if (parent && parent.linkPeerId !== linkPeerId) {
      pruneLink(linkPeerId);
    }
  };

  const resetParent = () => {
    parent = null;
    sentPrunes.clear();
  };

  return {
    recordFirstCopy,
    recordShorterPath,
    recordDuplicate,
    resetParent,
    recordPrune: (linkPeerId, ttl) =>
      receivedPrunes.set(linkPeerId, {ttl, atMs: clock.getMonotonicMs()}),
    recordResume: linkPeerId => receivedPrunes.delete(linkPeerId),
    shouldSendToLink: (linkPeerId, ttl) =>
      !isPruned(receivedPrunes.get(linkPeerId), ttl),
    removeLink: linkPeerId => {
      sentPrunes.delete(linkPeerId);
      receivedPrunes.delete(linkPeerId);
    },
  };
};
