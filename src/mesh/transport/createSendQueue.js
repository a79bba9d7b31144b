import {Priority} from '../packetTypes';
import {createLinkQueue} from './createLinkQueue';
import {createRateEstimator} from './createRateEstimator';
import {
  getPipelineBytes,
  selectNextFrame,
  wouldInterruptVoice,
} from './sendOrder';

const WRITE_STALL_MS = 250;
const VOICE_PAUSE_MS = 500;
const BLOCKED_POLL_MS = 100;

/**
 * Nearby has one FIFO for all links, so frames wait here, by priority, and only
 * a few bytes are handed to it at a time.
 */
export const createSendQueue = ({clock, nearby}) => {
  const links = new Map();
  const writes = new Set();
  const radioRate = createRateEstimator();

  let lastVoiceAtMs = -Infinity;
  let servedAirtimeMs = 0;
  let releaseWakeLock = null;
  let cancelPoll = null;

  // A write that hangs blocks its own link, and stops counting against others.
  const listWritableFrames = nowMs => {
    const stalledLinks = new Set();
    let inFlightBytes = 0;
    for (const {link, bytes, startedAtMs} of writes) {
      if (nowMs - startedAtMs >= WRITE_STALL_MS) {
        stalledLinks.add(link);
      } else {
        inFlightBytes += bytes.length;
      }
    }
    if (inFlightBytes >= getPipelineBytes(radioRate.getBytesPerSecond())) {
      return [];
    }
    const isVoiceLive = nowMs - lastVoiceAtMs < VOICE_PAUSE_MS;
    const frames = [];
    for (const link of links.values()) {
      if (!link.queue.isEmpty() && !stalledLinks.has(link)) {
        frames.push(...link.queue.listFirstFrames(nowMs));
      }
    }
    return frames.filter(
      frame =>
        !isVoiceLive ||
        !wouldInterruptVoice(frame, frame.link.rate.getBytesPerSecond()),
    );
  };

  const recordWriteTime = frame => {
    const {link, bytes, startedAtMs} = frame;
    const nowMs = clock.getMonotonicMs();
    const durationMs = nowMs - startedAtMs;
    link.airtimeMs += durationMs;
    link.rate.addSample(bytes.length, durationMs);
    radioRate.addSample(bytes.length, durationMs);
    // Later writes were waiting behind this one in Nearby's FIFO.
    const frames = [...writes];
    frames.slice(frames.indexOf(frame) + 1).forEach(laterFrame => {
      laterFrame.startedAtMs = nowMs;
    });
  };

  const finishWrite = (frame, isWritten) => {
    if (writes.has(frame)) {
      if (isWritten) {
        recordWriteTime(frame);
      }
      writes.delete(frame);
      frame.resolve(isWritten);
      writeFrames();
    }
  };

  const startWrite = (frame, nowMs) => {
    const {link} = frame;
    link.queue.takeFrame(frame.priority);
    servedAirtimeMs = Math.max(servedAirtimeMs, link.airtimeMs);
    frame.startedAtMs = nowMs;
    writes.add(frame);
    nearby.sendPayload(link.endpointId, frame.bytes).then(
      () => finishWrite(frame, true),
      () => finishWrite(frame, false),
    );
  };

  const updateBackgroundWork = () => {
    const hasWaitingFrames = [...links.values()].some(
      ({queue}) => !queue.isEmpty(),
    );
    if (hasWaitingFrames) {
      cancelPoll ??= clock.startTimer(BLOCKED_POLL_MS, () => {
        cancelPoll = null;
        writeFrames();
      });
    }
    if (hasWaitingFrames || writes.size > 0) {
      releaseWakeLock ??= clock.acquireWakeLock();
    } else {
      releaseWakeLock?.();
      releaseWakeLock = null;
    }
  };

  const writeFrames = () => {
    const nowMs = clock.getMonotonicMs();
    let frames = listWritableFrames(nowMs);
    while (frames.length > 0) {
      startWrite(selectNextFrame(frames, nowMs), nowMs);
      frames = listWritableFrames(nowMs);
    }
    updateBackgroundWork();
  };

  /**
   * Resolves true once `bytes` are written, and false if the link closes, its
   * queue is full, or they waited longer than `maxQueueMs`.
   */
  const sendBytes = (endpointId, bytes, {priority, maxQueueMs = Infinity}) =>
    new Promise(resolve => {
      const link = links.get(endpointId);
      const queuedAtMs = clock.getMonotonicMs();
      const expiresAtMs = queuedAtMs + maxQueueMs;
      if (link?.queue.isEmpty()) {
        // An idle link saves up no radio time.
        link.airtimeMs = Math.max(link.airtimeMs, servedAirtimeMs);
      }
      const frame = {link, bytes, priority, queuedAtMs, expiresAtMs, resolve};
      if (!link?.queue.addFrame(frame)) {
        resolve(false);
        return;
      }
      if (priority === Priority.VOICE) {
        lastVoiceAtMs = queuedAtMs;
      }
      writeFrames();
    });

  const addLink = endpointId =>
    links.set(endpointId, {
      endpointId,
      queue: createLinkQueue(),
      rate: createRateEstimator(),
      airtimeMs: 0,
    });

  const removeLink = endpointId => {
    const link = links.get(endpointId);
    links.delete(endpointId);
    link.queue.failFrames();
    [...writes]
      .filter(frame => frame.link === link)
      .forEach(frame => finishWrite(frame, false));
    writeFrames();
  };

  return {addLink, removeLink, sendBytes};
};
