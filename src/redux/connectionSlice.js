import {createSlice} from '@reduxjs/toolkit';

const connectionSlice = createSlice({
  name: 'connection',
  initialState: {
    status: 'offline',
    errorCode: null,
    isInterrupted: false,
    onlineSinceMs: null,
    channel: {id: null, number: 1, passphrase: null},
    recentChannels: [],
    carriedCount: 0,
  },
  reducers: {
    connectionStarting: state => {
      state.status = 'starting';
      state.errorCode = null;
    },
    connectionStarted: (state, {payload: onlineSinceMs}) => ({
      ...state,
      status: 'online',
      isInterrupted: false,
      onlineSinceMs,
    }),
    connectionStopped: (
      state,
      {payload: {errorCode = null, isInterrupted = false}},
    ) => ({
      ...state,
      status: 'offline',
      errorCode,
      isInterrupted,
      onlineSinceMs: null,
    }),
    channelsChanged: (state, {payload: [channel, ...recentChannels]}) => ({
      ...state,
      channel,
      recentChannels,
    }),
    carriedCountChanged: (state, {payload: carriedCount}) => {
      state.carriedCount = carriedCount;
    },
  },
});

export const {
  carriedCountChanged,
  channelsChanged,
  connectionStarted,
  connectionStarting,
  connectionStopped,
} = connectionSlice.actions;

export default connectionSlice.reducer;
