import {ROGER_BEEP_NAMES} from '../voice/createCues';
import {ensurePermission} from './checksThunks';
import {updateSettings} from './settingsThunks';
import {voiceChanged} from './voiceSlice';

/** Asks for the microphone again, and lets the next press retry it. */
export const retryMicrophone = () => async dispatch => {
  await dispatch(ensurePermission('microphone'));
  dispatch(voiceChanged({microphoneErrorCode: null}));
};

/**
 * Presses the talk button. Without the permission it only asks, because the
 * system dialog takes the user's finger off the button.
 * @param isLatched The press lasts until the next one, without being held.
 */
export const startTalking =
  ({isLatched = false} = {}) =>
  async (dispatch, getState, {voice}) => {
    const {checks, voice: state} = getState();
    if (
      checks.permissions.microphone !== 'granted' ||
      state.microphoneErrorCode === 'MICROPHONE_DENIED'
    ) {
      await dispatch(retryMicrophone());
      return;
    }
    dispatch(voiceChanged({microphoneErrorCode: null, isLatched}));
    voice.startTalking(state.targetPeerId);
  };

export const stopTalking =
  () =>
  (dispatch, getState, {voice}) =>
    voice.stopTalking();

export const toggleTalking =
  () =>
  async (dispatch, getState, {voice}) =>
    dispatch(
      voice.isPressed() ? stopTalking() : startTalking({isLatched: true}),
    );

/** A null `targetPeerId` is everyone. A running press never changes audience. */
export const selectTalkTarget =
  targetPeerId =>
  (dispatch, getState, {voice}) => {
    if (targetPeerId !== getState().voice.targetPeerId) {
      voice.cancelTalking();
      dispatch(voiceChanged({targetPeerId}));
    }
  };

/** VOX, hardware buttons and a running press need the Walkie tab on screen. */
export const setWalkieOpen =
  isWalkieOpen =>
  (dispatch, getState, {voice}) => {
    if (!isWalkieOpen) {
      voice.cancelTalking();
    }
    dispatch(voiceChanged({isWalkieOpen, microphoneErrorCode: null}));
  };

/** Saves the beep, and plays it as a sample. */
export const chooseRogerBeep =
  beep =>
  async (dispatch, getState, {services}) => {
    await dispatch(updateSettings({beep}));
    await services.sounds.playSound(ROGER_BEEP_NAMES[beep]);
  };
