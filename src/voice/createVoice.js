import {createNanoEvents} from 'nanoevents';

import {AppError} from '../utils/AppError';
import {createBitrateControl} from './createBitrateControl';
import {createClipPlayer} from './createClipPlayer';
import {createClipRecorder} from './createClipRecorder';
import {createCues} from './createCues';
import {createSharedMicrophone} from './createSharedMicrophone';
import {createVox} from './createVox';
import {createWalkie} from './createWalkie';
import {watchTransmissions} from './watchTransmissions';

const DEFAULT_OPTIONS = {
  /** The app is in the foreground and unlocked. */
  isVisible: false,
  isInCall: false,
  isSuspended: false,
  isSilenced: false,
  isBoosted: false,
  isRecordingOn: false,
  beep: 0,
  voxSensitivity: null,
  targetPeerId: null,
};

/**
 * Shares the microphone and the player between live talk, VOX, the recorder and
 * stored clips. Events: `stateChanged(state)`, `level(level)`, `talkFailed(code)`,
 * `audio(transmission, audio)` and `transmissionLogged(entry, clip)`.
 */
export const createVoice = context => {
  const events = createNanoEvents();
  let options = DEFAULT_OPTIONS;
  let isVoxPress = false;
  let lastTalkStatus = 'idle';

  const isInterrupted = () => options.isInCall || options.isSuspended;
  const canUseMicrophone = () => options.isVisible && !isInterrupted();

  const parts = {
    ...context,
    events,
    getOptions: () => options,
    microphone: createSharedMicrophone(context),
    bitrate: createBitrateControl(context.services.clock),
    cues: createCues(context, () => isInterrupted() || options.isSilenced),
  };

  const publishState = () => {
    const walkieState = walkie.getState();
    if (lastTalkStatus !== 'idle' && walkieState.talkStatus === 'idle') {
      isVoxPress = false;
      vox.startHoldoff();
    }
    lastTalkStatus = walkieState.talkStatus;
    events.emit('stateChanged', {
      ...walkieState,
      ...clipPlayer.getState(),
      ...recorder.getState(),
      isVoxListening: vox.isListening(),
      isVoxPress,
    });
  };

  const walkie = createWalkie(parts, {
    canPlay: () =>
      !isInterrupted() && !options.isSilenced && !recorder.isRecording(),
    onUpdate: publishState,
  });
  const clipPlayer = createClipPlayer(parts, {onChange: publishState});
  const recorder = createClipRecorder(parts, {onChange: walkie.updateWalkie});
  const vox = createVox(parts, {
    isPlaybackActive: () =>
      walkie.getState().incoming !== null ||
      clipPlayer.getState().isClipPlaying,
    onSpeechStart: preRoll => {
      if (!walkie.isPressed()) {
        isVoxPress = true;
        walkie.beginPress(options.targetPeerId, preRoll);
      }
    },
    onSpeechEnd: () => isVoxPress && walkie.releasePress(),
    onError: errorCode => events.emit('talkFailed', errorCode),
  });
  watchTransmissions(parts);

  const checkNotInterrupted = () => {
    if (isInterrupted()) {
      const code = options.isInCall ? 'VOICE_IN_CALL' : 'VOICE_SUSPENDED';
      throw new AppError(code, `Audio is unavailable: ${code}`);
    }
  };

  const setOptions = changes => {
    options = {...options, ...changes};
    vox.setSensitivity(canUseMicrophone() ? options.voxSensitivity : null);
    if (isInterrupted()) {
      clipPlayer.pauseClip();
    }
    if (!canUseMicrophone()) {
      recorder.stopRecording();
      walkie.endPress();
    }
    walkie.updateWalkie();
  };

  const startTalking = recipientId => {
    checkNotInterrupted();
    if (canUseMicrophone() && !recorder.isRecording()) {
      isVoxPress = false;
      clipPlayer.pauseClip();
      walkie.beginPress(recipientId);
    }
  };

  const startRecording = request => {
    checkNotInterrupted();
    if (canUseMicrophone()) {
      clipPlayer.closeClip();
      walkie.endPress();
      recorder.startRecording(request);
    }
  };

  /** @throws {AppError} VOICE_BUSY, if `shouldPlay` while live voice runs. */
  const openClip = clip => {
    if (clip.shouldPlay) {
      checkNotInterrupted();
      recorder.stopRecording();
      const {talkStatus, isIncomingAudible} = walkie.getState();
      if (talkStatus !== 'idle' || isIncomingAudible) {
        throw new AppError('VOICE_BUSY', 'Live voice is using the player');
      }
    }
    clipPlayer.openClip(clip);
  };

  events.on('talkFailed', vox.startHoldoff);
  events.on('playoutStarting', clipPlayer.pauseClip);
  events.on('audio', (transmission, {levels}) => {
    const isShown =
      transmission.speakerId === context.identity.id ||
      transmission === walkie.getState().incoming;
    if (isShown && levels.length > 0) {
      events.emit('level', Math.max(...levels));
    }
  });

  return {
    on: events.on.bind(events),
    setOptions,
    /** An SOS alarm silences voice and closes the microphone. */
    setSuspended: isSuspended => setOptions({isSuspended}),
    startTalking,
    stopTalking: walkie.releasePress,
    cancelTalking: walkie.endPress,
    isPressed: walkie.isPressed,
    startRecording,
    stopDraft: recorder.stopDraft,
    finishDraft: recorder.finishDraft,
    discardDraft: recorder.discardDraft,
    getDraftLevels: recorder.getDraftLevels,
    openClip,
    pauseClip: clipPlayer.pauseClip,
    closeClip: clipPlayer.closeClip,
    getClipPositionMs: clipPlayer.getPositionMs,
  };
};
