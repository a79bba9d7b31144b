import {readSettings, writeSettings} from '../storage/settingsStorage';
import {AppError} from '../utils/AppError';
import {settingsChanged} from './settingsSlice';

export const loadSettings =
  () =>
  async (dispatch, getState, {database}) => {
    dispatch(settingsChanged(await readSettings(database)));
  };

/** Stores `changes`, then applies them. A failed write changes nothing. */
export const updateSettings =
  changes =>
  (dispatch, getState, {database, runSettingsTask}) =>
    runSettingsTask(async () => {
      await writeSettings(database, {...getState().settings, ...changes});
      dispatch(settingsChanged(changes));
    });

/** Asks for the screen lock first. Resolves to whether the setting changed. */
export const setAppLock =
  isOn =>
  async (dispatch, getState, {services: {biometrics}, i18n}) => {
    if (await biometrics.isAvailable()) {
      if (!(await biometrics.authenticate(i18n.t('appLock.prompt')))) {
        return false;
      }
    } else if (isOn) {
      throw new AppError('NO_SCREEN_LOCK', 'The device has no screen lock');
    }
    await dispatch(updateSettings({lock: isOn}));
    return true;
  };
