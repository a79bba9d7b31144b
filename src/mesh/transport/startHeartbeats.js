import {startInterval} from '../../utils/time';
import {decodeFields, encodeUint} from '../binaryFields';
import {FrameType, Priority} from '../packetTypes';

const HEARTBEAT_INTERVAL_MS = 8000;
const MAX_MISSED_HEARTBEAT_COUNT = 4;
const DIGEST_BYTES = 4;

/**
 * Closes links that stay silent. It counts unanswered heartbeats, not time, and
 * a phone whose timers Android has delayed answers when a heartbeat wakes it.
 * Each heartbeat carries the presence digest; `onDigestMismatch(peerId)` runs
 * when the neighbor's differs.
 */
export const startHeartbeats = ({
  clock,
  links,
  getDigest,
  onDigestMismatch,
}) => {
  const getSilenceMs = link =>
    clock.getMonotonicMs() - (link.heartbeatSentAtMs ?? link.openedAtMs);

  const sendHeartbeat = link => {
    link.heartbeatSentAtMs = clock.getMonotonicMs();
    links.sendFrame(
      link,
      FrameType.HEARTBEAT,
      encodeUint(getDigest(), DIGEST_BYTES),
      {priority: Priority.CONTROL},
    );
  };

  const checkLink = link => {
    if (link.missedHeartbeatCount >= MAX_MISSED_HEARTBEAT_COUNT) {
      links.closeLink(link);
    } else {
      link.missedHeartbeatCount += 1;
      sendHeartbeat(link);
    }
  };

  const receiveHeartbeat = (link, bytes) => {
    if (getSilenceMs(link) > 1.5 * HEARTBEAT_INTERVAL_MS) {
      sendHeartbeat(link);
    }
    const digest = decodeFields(bytes, reader => reader.readUint(DIGEST_BYTES));
    if (digest !== getDigest()) {
      onDigestMismatch(link.peerId);
    }
  };

  const stopHeartbeats = startInterval(clock, HEARTBEAT_INTERVAL_MS, () =>
    links.listOpenLinks().forEach(checkLink),
  );
  return {receiveHeartbeat, stopHeartbeats};
};
