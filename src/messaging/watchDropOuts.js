import {MINUTE_MS} from '../utils/time';

export const DROP_OUT_DELAY_MS = 2 * MINUTE_MS;
// After a restart, someone last seen longer ago than this is old news.
const MAX_RESUMED_ABSENCE_MS = 30 * MINUTE_MS;

/**
 * Calls `onDropOut(peer)` once when a peer with `isDropOutAlertOn` has been
 * unreachable for two minutes while this phone was online on their channel.
 */
export const watchDropOuts = ({clock, mesh, peers, session, onDropOut}) => {
  const cancelTimersByPeerId = new Map();

  const isMissing = peer =>
    peer.isDropOutAlertOn &&
    !peer.isReachable &&
    !peer.blocked &&
    peer.alertedLastSeen !== peer.lastSeen &&
    mesh.isOnline() &&
    peer.channelId === session.getChannel().id &&
    clock.getWallClockMs() - peer.lastSeen < MAX_RESUMED_ABSENCE_MS;

  const updateTimer = peer => {
    const {id} = peer;
    if (!isMissing(peer)) {
      cancelTimersByPeerId.get(id)?.();
      cancelTimersByPeerId.delete(id);
    } else if (!cancelTimersByPeerId.has(id)) {
      cancelTimersByPeerId.set(
        id,
        clock.startTimer(DROP_OUT_DELAY_MS, () => onDropOut(peers.getPeer(id))),
      );
    }
  };

  const updateAllTimers = () => peers.listPeers().forEach(updateTimer);

  peers.on('changed', changedPeers => changedPeers.forEach(updateTimer));
  mesh.on('started', updateAllTimers);
  mesh.on('stopped', updateAllTimers);
};
