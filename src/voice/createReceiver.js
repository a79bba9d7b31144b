import {BROADCAST_ID, PacketType} from '../mesh/packetTypes';
import {createDeadlineTimer} from '../utils/createDeadlineTimer';
import {decodeAudio, VoiceSubtype} from './voicePackets';
import {FLOOR_TIMEOUT_MS, MAX_TALK_MS} from './voiceLimits';

const MAX_ACTIVE_COUNT = 16;
const MAX_CLOSED_COUNT = 64;
// Queues on the path can stretch a full transmission.
const MAX_RECEIVE_MS = MAX_TALK_MS + 5000;

/**
 * Tracks the incoming transmissions, at most one for each speaker. Each is
 * `{id, speakerId, recipientId, counter, hops, startedAt}`.
 * @param onOverrun A speaker passed the time limit, and was cut off.
 */
export const createReceiver = (
  {streams, services: {clock}, events},
  {onStart, onEnd, onOverrun},
) => {
  const entries = new Map();
  let closedIds = [];

  const endTransmission = (speakerId, ending = {}) => {
    const {transmission, silenceTimer, releaseWakeLock} =
      entries.get(speakerId);
    entries.delete(speakerId);
    silenceTimer.clearDeadline();
    events.emit('transmissionEnded', transmission, ending);
    onEnd(transmission, ending);
    releaseWakeLock();
  };

  // A stream that only fell silent is not closed, and may be joined again.
  const closeTransmission = (speakerId, ending) => {
    const {id} = entries.get(speakerId).transmission;
    closedIds = [id, ...closedIds].slice(0, MAX_CLOSED_COUNT);
    endTransmission(speakerId, ending);
  };

  const startTransmission = ({streamId, srcId, dstId, hops}, {counter}) => {
    const transmission = {
      id: streamId,
      speakerId: srcId,
      recipientId: dstId === BROADCAST_ID ? null : dstId,
      counter,
      hops,
      startedAt: clock.getWallClockMs(),
    };
    entries.set(srcId, {
      transmission,
      deadlineMs: clock.getMonotonicMs() + MAX_RECEIVE_MS,
      silenceTimer: createDeadlineTimer(clock, () => endTransmission(srcId)),
      releaseWakeLock: clock.acquireWakeLock(),
    });
    onStart(transmission);
  };

  const handleAudio = ({srcId, isLast}, audio) => {
    const {transmission, deadlineMs, silenceTimer} = entries.get(srcId);
    const nowMs = clock.getMonotonicMs();
    silenceTimer.setDeadline(nowMs + FLOOR_TIMEOUT_MS);
    events.emit('audio', transmission, audio);
    if (isLast) {
      const {beep, isYielded} = audio;
      closeTransmission(srcId, isYielded ? {isYielded} : {beep});
    } else if (nowMs > deadlineMs) {
      onOverrun(srcId);
      closeTransmission(srcId);
    }
  };

  streams.onPacket(PacketType.PTT, VoiceSubtype.AUDIO, packet => {
    const {streamId, srcId, payload} = packet;
    const audio = decodeAudio(payload);
    if (!audio || closedIds.includes(streamId)) {
      return;
    }
    if (entries.has(srcId) && entries.get(srcId).transmission.id !== streamId) {
      closeTransmission(srcId);
    }
    if (!entries.has(srcId) && entries.size < MAX_ACTIVE_COUNT) {
      startTransmission(packet, audio);
    }
    if (entries.has(srcId)) {
      handleAudio(packet, audio);
    }
  });

  return {
    getTransmissions: () =>
      [...entries.values()].map(({transmission}) => transmission),
    endAllTransmissions: () =>
      [...entries.keys()].forEach(speakerId => endTransmission(speakerId)),
  };
};
