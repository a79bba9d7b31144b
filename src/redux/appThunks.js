import {requestErasure} from '../storage/eraseStorage';
import {encodeUtf8} from '../utils/bytes';
import {setLockState} from './appSlice';
import {goOffline} from './connectionThunks';

const CRASH_LOG_FILE_NAME = 'earshot-crash-log.txt';

export const restartApp =
  () =>
  (dispatch, getState, {services}) =>
    services.system.restartApp();

/** Resolves to whether the app was unlocked. */
export const unlockApp =
  () =>
  async (dispatch, getState, {services: {biometrics}, i18n}) => {
    // Removing the phone's screen lock takes that lock, and leaves nothing to ask for.
    const isAllowed =
      !(await biometrics.isAvailable()) ||
      (await biometrics.authenticate(i18n.t('appLock.prompt')));
    if (isAllowed) {
      dispatch(setLockState(false));
    }
    return isAllowed;
  };

/** Erases all messages, files, keys and settings, and restarts at onboarding. */
export const eraseAllData =
  () =>
  async (dispatch, getState, {services}) => {
    await dispatch(goOffline());
    await requestErasure(services);
    dispatch(restartApp());
  };

export const readCrashLog =
  () =>
  (dispatch, getState, {logger}) =>
    logger.readEntries();

export const clearCrashLog =
  () =>
  (dispatch, getState, {logger}) =>
    logger.clearEntries();

const formatLogEntry = ({atMs, scope, name, code, stack}) =>
  `${new Date(atMs).toISOString()} ${scope} ${code ?? name}\n${stack}`;

export const shareCrashLog =
  () =>
  async (dispatch, getState, {services: {files, sharing, system}, logger}) => {
    const entries = (await logger.readEntries()).map(formatLogEntry);
    const text = [`Earshot ${system.getAppVersion()}`, ...entries].join('\n\n');
    const path = `${files.cacheDirectory}/${CRASH_LOG_FILE_NAME}`;
    await files.deletePath(path);
    await files.appendBytes(path, encodeUtf8(text));
    return sharing.shareFile({
      path,
      name: CRASH_LOG_FILE_NAME,
      mimeType: 'text/plain',
    });
  };
