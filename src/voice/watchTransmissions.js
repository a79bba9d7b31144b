import {FRAME_MS} from './audioFormat';
import {createClip} from './createClipRecorder';
import {MIN_CLIP_MS} from './voiceLimits';

const MAX_OVERLAP_MS = 1500;
const MIN_HEARD_SHARE = 0.5;

const createTrace = isRecorded => ({
  firstIndex: Infinity,
  endIndex: 0,
  heardCount: 0,
  capturesByIndex: isRecorded ? new Map() : null,
});

const assembleClip = ({firstIndex, endIndex, capturesByIndex}) => {
  const captures = Array.from({length: endIndex - firstIndex}, (_, offset) =>
    capturesByIndex.get(firstIndex + offset),
  );
  return createClip(
    captures.map(capture => capture?.frame ?? null),
    captures.map(capture => capture?.level ?? 0),
  );
};

/**
 * Emits `transmissionLogged(entry, clip)` after each own or incoming
 * transmission, except for a tap and for the start of one that yielded. `clip`
 * is null unless recording is on.
 */
export const watchTransmissions = ({events, identity, peers, getOptions}) => {
  const traces = new WeakMap();

  const isMuted = ({speakerId}) => Boolean(peers.getPeer(speakerId)?.muted);

  const getTrace = transmission => {
    if (!traces.has(transmission)) {
      const isRecorded = getOptions().isRecordingOn && !isMuted(transmission);
      traces.set(transmission, createTrace(isRecorded));
    }
    return traces.get(transmission);
  };

  events.on('audio', (transmission, {firstFrameIndex, frames, levels}) => {
    const trace = getTrace(transmission);
    trace.firstIndex = Math.min(trace.firstIndex, firstFrameIndex);
    trace.endIndex = Math.max(trace.endIndex, firstFrameIndex + frames.length);
    frames.forEach((frame, offset) =>
      trace.capturesByIndex?.set(firstFrameIndex + offset, {
        frame,
        level: levels[offset],
      }),
    );
  });

  events.on('audioHeard', (transmission, {frames}) => {
    getTrace(transmission).heardCount += frames.length;
  });

  events.on('transmissionEnded', (transmission, {isYielded}) => {
    const {speakerId, recipientId, startedAt} = transmission;
    const trace = getTrace(transmission);
    const frameCount = trace.endIndex - trace.firstIndex;
    const durationMs = frameCount * FRAME_MS;
    if (durationMs < (isYielded ? MAX_OVERLAP_MS : MIN_CLIP_MS)) {
      return;
    }
    const isMissed =
      speakerId !== identity.id &&
      !isMuted(transmission) &&
      trace.heardCount < frameCount * MIN_HEARD_SHARE;
    events.emit(
      'transmissionLogged',
      {senderId: speakerId, recipientId, startedAt, durationMs, isMissed},
      trace.capturesByIndex && assembleClip(trace),
    );
  });
};
