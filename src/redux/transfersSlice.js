import {createSlice} from '@reduxjs/toolkit';

import {isTrustedPeer} from '../messaging/peerRules';
import {selectPeerById} from './peersSlice';

// A sender cannot tell when the last group member is done, so old entries go.
const MAX_ENTRY_COUNT = 500;

const transfersSlice = createSlice({
  name: 'transfers',
  initialState: {},
  reducers: {
    transferChanged: (state, {payload: {messageId, progress, isActive}}) => {
      if (!(messageId in state)) {
        Object.keys(state)
          .slice(0, 1 - MAX_ENTRY_COUNT)
          .forEach(oldId => delete state[oldId]);
      }
      state[messageId] = {progress, isActive};
    },
    transferEnded: (state, {payload: messageId}) => {
      delete state[messageId];
    },
  },
});

export const {transferChanged, transferEnded} = transfersSlice.actions;

/** `{progress, isActive}` for a message whose file is on its way. */
export const selectTransfer = (state, messageId) => state.transfers[messageId];

/** True for a photo on a public channel from someone neither written to nor verified. */
export const selectShouldBlurPhoto = (state, {isOwn, scope, senderId}) =>
  !isOwn &&
  scope === 'group' &&
  !state.connection.channel.passphrase &&
  !isTrustedPeer(selectPeerById(state, senderId) ?? {});

export default transfersSlice.reducer;
