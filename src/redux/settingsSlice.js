import {createSelector, createSlice} from '@reduxjs/toolkit';

import {DEFAULT_SETTINGS} from '../storage/settingsStorage';

export {AUTO_DELETE_DAYS, TEXT_SCALES} from '../storage/settingsStorage';

const PREMIUM_SETTING_NAMES = [
  'areTalkButtonsOn',
  'beep',
  'isRecordingOn',
  'isVoiceBoosted',
  'theme',
  'voxLevel',
];
const FREE_VALUES = Object.fromEntries(
  PREMIUM_SETTING_NAMES.map(name => [name, DEFAULT_SETTINGS[name]]),
);

const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged: (state, {payload}) => ({...state, ...payload}),
  },
});

export const {settingsChanged} = settingsSlice.actions;

export const selectIsPremium = state => state.settings.premium;

/** The settings in effect. Premium choices are kept, but need the purchase. */
export const selectSettings = createSelector(
  [state => state.settings, selectIsPremium],
  (settings, isPremium) => ({...settings, ...(isPremium ? {} : FREE_VALUES)}),
);

export default settingsSlice.reducer;
