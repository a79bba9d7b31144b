import {createSelector} from '@reduxjs/toolkit';

import {showNotice} from '../redux/appSlice';
import {selectSettings} from '../redux/settingsSlice';
import {selectVoxSensitivity, voiceChanged} from '../redux/voiceSlice';
import {startTalking, stopTalking, toggleTalking} from '../redux/voiceThunks';
import {createVoice} from '../voice/createVoice';
import {openVoiceArchive} from '../voice/openVoiceArchive';
import {watchState} from './watchState';

// A Bluetooth headset whose microphone is open reports its button as `hangUp`.
const HEADSET_THUNKS = {toggle: toggleTalking, hangUp: stopTalking};
const BUTTON_THUNKS_BY_MODE = {
  hold: {...HEADSET_THUNKS, press: startTalking, release: stopTalking},
  toggle: {...HEADSET_THUNKS, press: toggleTalking},
};

const selectIsVisible = ({app}) => app.isForeground && !app.isLocked;

const selectIsWalkieVisible = state =>
  state.voice.isWalkieOpen && selectIsVisible(state);

// The screen stays on, because the microphone closes when it turns off.
const selectNeedsScreen = ({voice}) =>
  voice.isVoxListening ||
  voice.talkStatus !== 'idle' ||
  voice.recordingDraftId !== null;

const createOptionsSelector = () =>
  createSelector(
    [
      selectSettings,
      selectIsVisible,
      selectVoxSensitivity,
      state => state.voice.isInCall,
      state => state.voice.targetPeerId,
      // Muting or blocking the speaker takes effect in mid-sentence.
      ({voice, peers}) => peers.entities[voice.incoming?.speakerId],
    ],
    (settings, isVisible, voxSensitivity, isInCall, targetPeerId) => ({
      isVisible,
      isInCall,
      isSilenced: settings.isVoiceSilenced,
      isBoosted: settings.isVoiceBoosted,
      isRecordingOn: settings.isRecordingOn,
      beep: settings.beep,
      voxSensitivity,
      targetPeerId,
    }),
  );

const showError = (store, code) =>
  store.dispatch(showNotice({key: `errors.${code}`}));

const startTalkButtons = ({services: {talkButtons}, store}) => {
  watchState(
    store,
    state =>
      selectIsWalkieVisible(state) && selectSettings(state).areTalkButtonsOn,
    talkButtons.setEnabled,
  );
  talkButtons.on('button', async ({action}) => {
    const {pttMode} = store.getState().settings;
    const createThunk = BUTTON_THUNKS_BY_MODE[pttMode][action];
    if (!createThunk) {
      return;
    }
    try {
      await store.dispatch(createThunk());
    } catch (error) {
      showError(store, error.code ?? 'UNKNOWN');
    }
  });
};

const startArchive = async (context, voice, dispatchChanges) => {
  const {store, messaging, logger} = context;
  const closeIfOpen = path => {
    if (path && path === store.getState().voice.clipId) {
      voice.closeClip();
    }
  };
  const archive = await openVoiceArchive(context, changes => {
    const {recordings} = store.getState().voice;
    dispatchChanges(changes);
    const kept = new Set(store.getState().voice.recordings);
    recordings
      .filter(recording => !kept.has(recording))
      .forEach(({path}) => closeIfOpen(path));
  });
  voice.on('transmissionLogged', (entry, clip) =>
    archive.addTransmission(entry, clip).catch(error => {
      logger.logError('voice', error);
      showError(store, 'STORAGE_FULL');
    }),
  );
  messaging.on('autoDelete', cutoffMs =>
    archive.deleteOlderThan(cutoffMs).catch(logger.logErrorIn('voice')),
  );
  messaging.on('messageDeleted', ({mediaPath}) => closeIfOpen(mediaPath));
  return archive;
};

/** Builds voice, and connects it to the store and the phone's audio state. */
export const startVoice = async context => {
  const {store, services} = context;
  const {player, system} = services;
  const voice = createVoice(context);

  const dispatchChanges = changes => {
    const current = store.getState().voice;
    if (Object.keys(changes).some(key => changes[key] !== current[key])) {
      store.dispatch(voiceChanged(changes));
    }
  };

  voice.on('stateChanged', dispatchChanges);
  voice.on('talkFailed', code =>
    code.startsWith('MICROPHONE_')
      ? dispatchChanges({microphoneErrorCode: code})
      : showError(store, code),
  );
  dispatchChanges(await player.getAudioState());
  player.on('audioStateChanged', dispatchChanges);
  watchState(store, createOptionsSelector(), voice.setOptions);
  watchState(store, selectNeedsScreen, system.setScreenKeptOn);
  watchState(
    store,
    state => state.connection.channel?.id,
    () => dispatchChanges({targetPeerId: null}),
  );
  startTalkButtons(context);
  return {
    ...voice,
    archive: await startArchive(context, voice, dispatchChanges),
  };
};
