import {createNanoEvents} from 'nanoevents';

import {FRAME_MS} from '../../../src/voice/audioFormat';
import {readFrameStamp} from './createFakeOpus';

/**
 * The `player` service. `getPlayedFrames` lists what has been audible so far as
 * `{frame, playAtMs, capturedAtMs, encoderId}`, without concealed frames.
 */
export const createFakePlayer = scheduler => {
  const events = createNanoEvents();
  const scheduledFrames = [];
  let queueEndMs = 0;
  let audioState = {isInCall: false, route: 'speaker'};

  const discardQueue = () => {
    queueEndMs = scheduler.getNowMs();
    while (scheduledFrames.at(-1)?.playAtMs >= queueEndMs) {
      scheduledFrames.pop();
    }
  };

  const getElapsedFrames = () =>
    scheduledFrames.filter(({playAtMs}) => playAtMs <= scheduler.getNowMs());

  const player = {
    on: events.on.bind(events),
    start: ({isBoosted}) => {
      Object.assign(player, {isStarted: true, isBoosted});
    },
    playFrames: frames => {
      if (!player.isStarted) {
        throw new Error('playFrames was called before start');
      }
      queueEndMs = Math.max(queueEndMs, scheduler.getNowMs());
      for (const frame of frames) {
        scheduledFrames.push({frame, playAtMs: queueEndMs});
        queueEndMs += FRAME_MS;
      }
    },
    stop: ({shouldDrain}) => {
      if (!shouldDrain) {
        discardQueue();
      }
      player.isStarted = false;
    },
    getAudioState: async () => audioState,

    isStarted: false,
    isBoosted: false,
    getOutputFrames: () => getElapsedFrames().map(({frame}) => frame),
    getPlayedFrames: () =>
      getElapsedFrames()
        .filter(({frame}) => frame !== null)
        .map(entry => ({...entry, ...readFrameStamp(entry.frame)})),
    setAudioState: changes => {
      audioState = {...audioState, ...changes};
      events.emit('audioStateChanged', audioState);
    },
    handleProcessDeath: () => player.stop({shouldDrain: false}),
  };
  return player;
};
