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

// Frames this recent may still be on their way when the scenario ends.
const IN_FLIGHT_MS = 1000;

const lastPressByPhone = new WeakMap();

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

/**
 * Records a press of `phone`. A frame belongs to the last press that began
 * before its capture; `sentTimes` maps its capture time to its send time.
 */
const beginPress = (simulation, phone) => {
  const startMs = simulation.getNowMs();
  const press = {endMs: Infinity, sentTimes: new Map()};
  const previous = lastPressByPhone.get(phone);
  if (previous) {
    previous.endMs = startMs;
  }
  lastPressByPhone.set(phone, press);
  phone.runtime.context.voice.on('audio', ({speakerId}, {frames}) => {
    if (speakerId === phone.id) {
      frames
        .map(frame => readFrameStamp(frame).capturedAtMs)
        .filter(timeMs => timeMs >= startMs && timeMs < press.endMs)
        .forEach(timeMs => press.sentTimes.set(timeMs, simulation.getNowMs()));
    }
  });
  return press;
};

const summarizeReceivers = (simulation, phone, sentTimes) => {
  const lastDueMs = Math.min(
    Math.max(...sentTimes.keys()),
    simulation.getNowMs() - IN_FLIGHT_MS,
  );
  const isOfPress = ({encoderId, capturedAtMs}) =>
    encoderId === phone.fakes.opus.encoderId && sentTimes.has(capturedAtMs);
  return simulation
    .getOtherPhones(phone)
    .map(({name, fakes}) => [
      name,
      fakes.player.getPlayedFrames().filter(isOfPress),
    ])
    .filter(([, playedFrames]) => playedFrames.length > 0)
    .map(([name, playedFrames]) => [
      name,
      summarizePlayout(playedFrames, lastDueMs),
    ]);
};

export default {
  fields: {
    phoneName: PHONE_NAME_SCHEMA,
    recipientName: RECIPIENT_NAME_SCHEMA,
    durationMs: POSITIVE_SCHEMA,
  },
  startAction: async ({simulation, event, phone, recipient}) => {
    const press = beginPress(simulation, phone);
    simulation.network.scheduler.startTimer(event.durationMs, () => {
      if (lastPressByPhone.get(phone) === press) {
        phone.dispatch(stopTalking());
      }
    });
    phone.dispatch(selectTalkTarget(recipient?.id ?? null));
    // The app refuses a press during an SOS alarm; nothing is sent then.
    await phone.dispatch(startTalking()).catch(error => {
      if (error.code !== 'VOICE_SUSPENDED') {
        throw error;
      }
    });
    return () => {
      const {sentTimes} = press;
      const [firstSentAtMs] = sentTimes.values();
      return {
        startDelayMs:
          sentTimes.size === 0 ? null : Math.round(firstSentAtMs - event.atMs),
        sentFrameCount: sentTimes.size,
        receivers: Object.fromEntries(
          summarizeReceivers(simulation, phone, sentTimes),
        ),
      };
    };
  },
};
