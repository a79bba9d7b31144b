import {NativeModules} from 'react-native';
import {fromByteArray} from 'react-native-quick-base64';

const {EarshotPlayer} = NativeModules;

/**
 * Returns the `player` service's `start`, `playFrames` and `stop`. Calls wait
 * while `headsetLink` is opening, so that a headset gets the first syllable.
 */
export const createVoiceOutput = headsetLink => {
  const waitingCalls = [];
  let track = null;

  const isLinkOpen = () => headsetLink.getStatus() === 'open';

  const openTrack = isBoosted => {
    track = {isBoosted, usesHeadsetLink: isLinkOpen()};
    EarshotPlayer.start(isBoosted, track.usesHeadsetLink);
  };

  const runWaitingCalls = () => {
    if (headsetLink.getStatus() === 'opening') {
      return;
    }
    // A track cannot change its route, so another one takes over.
    if (track && track.usesHeadsetLink !== isLinkOpen()) {
      openTrack(track.isBoosted);
    }
    waitingCalls.splice(0).forEach(runCall => runCall());
  };

  const queueCall = runCall => {
    waitingCalls.push(runCall);
    runWaitingCalls();
  };

  headsetLink.on('statusChanged', runWaitingCalls);

  return {
    start: ({isBoosted = false} = {}) => {
      headsetLink.setPlaying(true);
      queueCall(() => openTrack(isBoosted));
    },

    playFrames: frames => {
      const base64Frames = frames.map(frame => frame && fromByteArray(frame));
      queueCall(() => EarshotPlayer.playFrames(base64Frames));
    },

    stop: ({shouldDrain = false} = {}) => {
      const closeTrack = () => {
        track = null;
        EarshotPlayer.stop(shouldDrain);
      };
      if (shouldDrain) {
        queueCall(closeTrack);
      } else {
        waitingCalls.length = 0;
        closeTrack();
      }
      headsetLink.setPlaying(false);
    },
  };
};
