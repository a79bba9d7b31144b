import {createSlice} from '@reduxjs/toolkit';

const appSlice = createSlice({
  name: 'app',
  initialState: {
    launchStatus: 'loading',
    launchErrorCode: null,
    isLocked: false,
    isForeground: true,
    pendingRoute: null,
    notice: null,
    noticeCount: 0,
  },
  reducers: {
    launchSucceeded: state => {
      state.launchStatus = 'ready';
    },
    launchFailed: (state, {payload: errorCode}) => {
      state.launchStatus = 'error';
      state.launchErrorCode = errorCode;
    },
    setLockState: (state, {payload: isLocked}) => {
      state.isLocked = isLocked;
    },
    setForeground: (state, {payload: isForeground}) => {
      state.isForeground = isForeground;
    },
    requestRoute: (state, {payload: route}) => {
      state.pendingRoute = route;
    },
    clearPendingRoute: state => {
      state.pendingRoute = null;
    },
    showNotice: (state, {payload: notice}) => {
      state.noticeCount += 1;
      state.notice = {...notice, id: state.noticeCount};
    },
    clearNotice: state => {
      state.notice = null;
    },
  },
});

export const {
  clearNotice,
  clearPendingRoute,
  launchFailed,
  launchSucceeded,
  requestRoute,
  setForeground,
  setLockState,
  showNotice,
} = appSlice.actions;

export default appSlice.reducer;
