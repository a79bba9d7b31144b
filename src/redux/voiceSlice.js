import {createSlice} from '@reduxjs/toolkit';

import {FREE_MESSAGE_MS, PREMIUM_MESSAGE_MS} from '../voice/voiceLimits';
import {selectPeerById, selectReachableCount} from './peersSlice';
import {selectIsPremium, selectSettings} from './settingsSlice';

const voiceSlice = createSlice({
  name: 'voice',
  initialState: {
    talkStatus: 'idle',
    talkStartedAt: null,
    isLatched: false,
    wasPreempted: false,
    isUnheard: false,
    blockerId: null,
    incoming: null,
    isIncomingAudible: false,
    isVoxListening: false,
    isVoxPress: false,
    clipId: null,
    isClipPlaying: false,
    clipPositionMs: 0,
    recordingDraftId: null,
    drafts: {},
    microphoneErrorCode: null,
    isInCall: false,
    route: 'speaker',
    isWalkieOpen: false,
    targetPeerId: null,
    history: [],
    recordings: [],
  },
  reducers: {
    voiceChanged: (state, {payload}) => ({...state, ...payload}),
  },
});

export const {voiceChanged} = voiceSlice.actions;

export const selectMaxMessageMs = state =>
  selectIsPremium(state) ? PREMIUM_MESSAGE_MS : FREE_MESSAGE_MS;

/** The unsent recording `{errorCode}` of a conversation, or null. */
export const selectVoiceDraft = ({voice}, draftId) =>
  voice.drafts[draftId] ?? null;

/** The number of people that a press would reach now. */
export const selectListenerCount = state => {
  const {targetPeerId} = state.voice;
  if (targetPeerId === null) {
    return selectReachableCount(state);
  }
  const target = selectPeerById(state, targetPeerId);
  return target?.isReachable && !target.blocked ? 1 : 0;
};

/**
 * What the Walkie tab shows: `offline`, `inCall`, `talking`, `waiting`,
 * `receiving`, `alone`, `noMicrophone` or `free`.
 */
export const selectWalkieStatus = state => {
  const {talkStatus, incoming, isInCall, microphoneErrorCode} = state.voice;
  if (state.connection.status !== 'online') {
    return 'offline';
  }
  if (isInCall) {
    return 'inCall';
  }
  if (talkStatus !== 'idle') {
    return talkStatus;
  }
  if (incoming) {
    return 'receiving';
  }
  if (selectListenerCount(state) === 0) {
    return 'alone';
  }
  return microphoneErrorCode || state.checks.permissions.microphone === 'denied'
    ? 'noMicrophone'
    : 'free';
};

/** Null unless VOX is on and the Walkie tab shows that the microphone is open. */
export const selectVoxSensitivity = state =>
  state.voice.isWalkieOpen &&
  state.voice.microphoneErrorCode === null &&
  state.checks.permissions.microphone === 'granted' &&
  selectListenerCount(state) > 0
    ? selectSettings(state).voxLevel
    : null;

/** The newest history entry of someone else, or undefined. */
export const selectLastTalk = ({voice, profile}) =>
  voice.history.find(({senderId}) => senderId !== profile.id);

/** The file of the history entry `entryId`, or null if it was not recorded. */
export const selectRecordingPath = ({voice}, entryId) =>
  voice.recordings.find(({id}) => id === entryId)?.path ?? null;

export default voiceSlice.reducer;
