import {
  selectTalkTarget,
  startTalking,
  stopTalking,
} from '../../../src/redux/voiceThunks';
import {FRAME_MS} from '../../../src/voice/audioFormat';
import {readFrameStamp} from '../../../test/fakes/audio/createFakeOpus';
import {
  PHONE_NAME_SCHEMA,
  POSITIVE_SCHEMA,
  RECIPIENT_NAME_SCHEMA,
} from '../fieldSchemas';
import {getPercentile} from '../statistics';

/**
 * Summarizes entries of a fake player's `getPlayedFrames`. Audio that never
 * resumed counts as a gap until `lastCapturedAtMs`.
 */
export const summarizePlayout = (playedFrames, lastCapturedAtMs) => {
  const latenciesMs = playedFrames.map(
    ({playAtMs, capturedAtMs}) => playAtMs - capturedAtMs,
  );
  const gapsMs = playedFrames
    .slice(1)
    .map(
      ({playAtMs}, index) => playAtMs - playedFrames[index].playAtMs - FRAME_MS,
    );
  const lostEndingMs = lastCapturedAtMs - playedFrames.at(-1).capturedAtMs;
  return {
    playedFrameCount: playedFrames.length,
    latencyP95Ms: Math.round(getPercentile(latenciesMs, 95)),
    longestGapMs: Math.round(Math.max(0, lostEndingMs, ...gapsMs)),
  };
};

// Collects the frames that `phone` sends until its press has ended.
const watchSentFrames = (simulation, phone) => {
  const {voice} = phone.runtime.context;
  const sent = {firstAtMs: null, captureTimes: new Set()};
  const transmissionIds = new Set();
  let isCurrentPress = true;
  voice.on('audio', ({id, speakerId}, {frames}) => {
    if (speakerId === phone.id && (isCurrentPress || transmissionIds.has(id))) {
      transmissionIds.add(id);
      sent.firstAtMs ??= simulation.getNowMs();
      frames.forEach(frame =>
        sent.captureTimes.add(readFrameStamp(frame).capturedAtMs),
      );
    }
  });
  // The last packet follows the end of the press by a few microtasks.
  voice.on('stateChanged', ({talkStatus}) => {
    if (talkStatus === 'idle') {
      simulation.network.scheduler.startTimer(0, () => {
        isCurrentPress = false;
      });
    }
  });
  return sent;
};

const summarizeReceivers = (simulation, phone, captureTimes) =>
  simulation
    .getOtherPhones(phone)
    .map(({name, fakes}) => [
      name,
      fakes.player
        .getPlayedFrames()
        .filter(
          ({encoderId, capturedAtMs}) =>
            encoderId === phone.fakes.opus.encoderId &&
            captureTimes.has(capturedAtMs),
        ),
    ])
    .filter(([, playedFrames]) => playedFrames.length > 0)
    .map(([name, playedFrames]) => [
      name,
      summarizePlayout(playedFrames, Math.max(...captureTimes)),
    ]);

export default {
  fields: {
    phoneName: PHONE_NAME_SCHEMA,
    recipientName: RECIPIENT_NAME_SCHEMA,
    durationMs: POSITIVE_SCHEMA,
  },
  startAction: async ({simulation, event, phone, recipient}) => {
    phone.dispatch(selectTalkTarget(recipient?.id ?? null));
    simulation.network.scheduler.startTimer(event.durationMs, () =>
      phone.dispatch(stopTalking()),
    );
    const press = phone.dispatch(startTalking());
    const isRefused = phone.getState().voice.talkStatus === 'idle';
    const sent = isRefused
      ? {firstAtMs: null, captureTimes: new Set()}
      : watchSentFrames(simulation, phone);
    // The app refuses a press during an SOS alarm; nothing is sent then.
    await press.catch(error => {
      if (error.code !== 'VOICE_SUSPENDED') {
        throw error;
      }
    });
    return () => ({
      startDelayMs:
        sent.firstAtMs === null
          ? null
          : Math.round(sent.firstAtMs - event.atMs),
      sentFrameCount: sent.captureTimes.size,
      receivers: Object.fromEntries(
        summarizeReceivers(simulation, phone, sent.captureTimes),
      ),
    });
  },
};
