import {createSelector, createSlice} from '@reduxjs/toolkit';

import {requestRoute} from './appSlice';

const findUnseenAlert = ({alerts}) => alerts.find(({isUnseen}) => isUnseen);

const sosSlice = createSlice({
  name: 'sos',
  initialState: {
    secondsLeft: null,
    own: null,
    isStatusOpen: false,
    alerts: [],
    openSenderId: null,
    isRinging: false,
    isStorageFailing: false,
  },
  reducers: {
    countdownChanged: (state, {payload: secondsLeft}) => {
      state.secondsLeft = secondsLeft;
    },
    ownSosChanged: (state, {payload: own}) => {
      state.own = own?.isActive ? own : null;
      state.isStatusOpen &&= state.own !== null;
    },
    setSosStatusOpen: (state, {payload: isOpen}) => {
      state.isStatusOpen = isOpen && state.own !== null;
      if (state.isStatusOpen) {
        state.openSenderId = findUnseenAlert(state)?.senderId ?? null;
      }
    },
    alertsChanged: (state, {payload: alerts}) => {
      state.alerts = alerts;
      const openAlert = alerts.find(
        ({senderId}) => senderId === state.openSenderId,
      );
      // An alert that was not looked at yet stays in front of later ones.
      const unseenAlert = openAlert?.isUnseen
        ? openAlert
        : findUnseenAlert(state);
      state.openSenderId = (unseenAlert ?? openAlert)?.senderId ?? null;
    },
    setOpenAlert: (state, {payload: senderId}) => {
      state.openSenderId = findUnseenAlert(state)?.senderId ?? senderId;
    },
    ringingChanged: (state, {payload: isRinging}) => {
      state.isRinging = isRinging;
    },
    sosWriteFinished: (state, {payload: hasSucceeded}) => {
      state.isStorageFailing = !hasSucceeded;
    },
  },
  // A chat or tab that the user asks for must not open beneath an SOS screen.
  // The route of an SOS notification has no params.
  extraReducers: builder =>
    builder.addCase(requestRoute, (state, {payload: route}) => {
      if (route.params) {
        state.isStatusOpen = false;
        state.openSenderId = findUnseenAlert(state)?.senderId ?? null;
      }
    }),
});

export const {
  alertsChanged,
  countdownChanged,
  ownSosChanged,
  ringingChanged,
  setOpenAlert,
  setSosStatusOpen,
  sosWriteFinished,
} = sosSlice.actions;

export const selectAlertBySender = (state, peerId) =>
  state.sos.alerts.find(({senderId}) => senderId === peerId);

export const selectOpenAlert = state =>
  selectAlertBySender(state, state.sos.openSenderId);

/** The alerts on Home: active ones first, then those that ended. */
export const selectVisibleAlerts = createSelector(
  state => state.sos.alerts,
  alerts =>
    alerts
      .filter(({isDismissed}) => !isDismissed)
      .sort((first, second) => second.isActive - first.isActive),
);

export const selectHasOtherAlerts = state =>
  selectVisibleAlerts(state).some(
    ({senderId}) => senderId !== state.sos.openSenderId,
  );

export const selectUnseenAlert = state => findUnseenAlert(state.sos);

/** Returns why this phone has no position, or null if it may get one. */
export const selectLocationErrorCode = ({checks}) => {
  if (checks.permissions.location !== 'granted') {
    return 'LOCATION_DENIED';
  }
  return checks.deviceState.isLocationOn ? null : 'LOCATION_OFF';
};

export default sosSlice.reducer;
