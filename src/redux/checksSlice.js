import {createSelector, createSlice} from '@reduxjs/toolkit';

const LOW_BATTERY_LEVEL = 0.2;

const checksSlice = createSlice({
  name: 'checks',
  initialState: {permissions: {}, radioState: {}, deviceState: {}},
  reducers: {
    checksRefreshed: (state, {payload}) => payload,
  },
});

export const {checksRefreshed} = checksSlice.actions;

/** The six rows of the connection check, as `{id, isPassing}`. */
export const selectCheckRows = createSelector(
  state => state.checks,
  ({permissions, radioState, deviceState}) => [
    {id: 'nearby', isPassing: permissions.nearby === 'granted'},
    {id: 'bluetooth', isPassing: radioState.isBluetoothOn},
    {id: 'wifi', isPassing: radioState.isWifiOn},
    {
      id: 'location',
      isPassing: permissions.location === 'granted' && deviceState.isLocationOn,
    },
    {id: 'notifications', isPassing: permissions.notifications === 'granted'},
    {id: 'battery', isPassing: !deviceState.isBatteryOptimized},
  ],
);

export const selectFailedCheckCount = state =>
  selectCheckRows(state).filter(row => !row.isPassing).length;

export const selectShouldOfferPowerSaving = ({
  checks: {deviceState},
  connection,
  settings,
}) =>
  connection.status === 'online' &&
  !settings.powerSave &&
  !deviceState.isCharging &&
  deviceState.batteryLevel <= LOW_BATTERY_LEVEL;

export default checksSlice.reducer;
