import {BROADCAST_ID, PacketType, Priority} from '../mesh/packetTypes';
import {createEncodedCapture} from './createEncodedCapture';
import {encodeAudio, MAX_FRAME_COUNT, VoiceSubtype} from './voicePackets';

/**
 * Sends the microphone as one stream, from now until `finishTransmission`.
 * @param claim `{speakerId, recipientId, counter}`; a null recipient is all.
 * @param onReception Called for each frame; false while it does not arrive.
 */
export const createTransmitter = (
  parts,
  {claim, preRoll, onFirstFrame, onReception, onLimit, onError},
) => {
  const {streams, services, logger, bitrate, events} = parts;
  const {speakerId, recipientId, counter} = claim;
  const releaseWakeLock = services.clock.acquireWakeLock();
  const stream = streams.openStream({
    type: PacketType.PTT,
    subtype: VoiceSubtype.AUDIO,
    dstId: recipientId ?? BROADCAST_ID,
    onCongestion: bitrate.reportCongestion,
  });
  const transmission = {
    id: stream.id,
    speakerId,
    recipientId,
    startedAt: services.clock.getWallClockMs(),
  };
  let bundle = {counter, firstFrameIndex: 0, frames: [], levels: []};

  const hasAudio = () => bundle.firstFrameIndex + bundle.frames.length > 0;

  const sendBundle = ending => {
    const audio = {...bundle, ...ending};
    const firstFrameIndex = audio.firstFrameIndex + audio.frames.length;
    bundle = {counter, firstFrameIndex, frames: [], levels: []};
    stream
      .send(encodeAudio(audio), {
        priority: Priority.VOICE,
        isLast: ending !== undefined,
      })
      .catch(logger.logErrorIn('voice'));
    events.emit('audio', transmission, audio);
  };

  const addFrame = (frame, level) => {
    if (!hasAudio()) {
      onFirstFrame();
    }
    if (bundle.frames.length > 0 && bundle.frames[0].length !== frame.length) {
      sendBundle();
    }
    bundle.frames.push(frame);
    bundle.levels.push(level);
    if (bundle.frames.length >= bitrate.getMode().framesPerPacket) {
      sendBundle();
    }
    onReception(stream.isArriving());
  };

  const capture = createEncodedCapture(parts, {
    preRoll,
    maxFrameCount: MAX_FRAME_COUNT,
    getBitsPerSecond: () => bitrate.getMode().bitsPerSecond,
    onFrame: addFrame,
    onLimit,
    onError,
  });

  /** Closes the microphone, and sends the rest with `{beep, isYielded}`. */
  const finishTransmission = async ending => {
    await capture.stopCapture();
    if (hasAudio()) {
      sendBundle(ending);
      events.emit('transmissionEnded', transmission, ending);
    }
    stream.close();
    releaseWakeLock();
  };

  return {finishTransmission, hasArrived: stream.hasArrived};
};
