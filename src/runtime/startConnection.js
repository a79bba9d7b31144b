import {
  connectionStarted,
  connectionStarting,
  connectionStopped,
} from '../redux/connectionSlice';
import {settingsChanged} from '../redux/settingsSlice';
import {updateSettings} from '../redux/settingsThunks';
import {createTaskQueue} from '../utils/createTaskQueue';
import {AppError} from '../utils/AppError';
import {SECOND_MS} from '../utils/time';
import {startConnectionNotifications} from './startConnectionNotifications';
import {watchState} from './watchState';

const RETRY_DELAY_MS = 30 * SECOND_MS;

/**
 * Starts and stops the mesh. `settings.online` is the user's choice; while it
 * is set and the mesh is down, the connection is interrupted and resumes by
 * itself.
 */
export const startConnection = context => {
  const {services, store, mesh, channels, logger} = context;
  const {clock, permissions} = services;
  const {dispatch, getState} = store;
  const runInOrder = createTaskQueue();
  const notifications = startConnectionNotifications(context);
  let cancelRetryTimer = null;

  const runInBackground = runTask =>
    runInOrder(runTask).catch(logger.logErrorIn('connection'));

  // The choice applies at once, however slow or full the disk is.
  const saveOnlineChoice = online => {
    dispatch(settingsChanged({online}));
    return dispatch(updateSettings({online})).catch(
      logger.logErrorIn('connection'),
    );
  };

  const reportFailure = errorCode => {
    const isInterrupted = getState().settings.online;
    dispatch(connectionStopped({errorCode, isInterrupted}));
    cancelRetryTimer?.();
    if (isInterrupted && errorCode === 'START_FAILED') {
      cancelRetryTimer = clock.startTimer(RETRY_DELAY_MS, resumeConnection);
    }
  };

  const startMesh = async () => {
    const {profile, settings} = getState();
    const {number, passHash} = channels.getCurrent();
    dispatch(connectionStarting());
    try {
      if ((await permissions.getStatus('nearby')) !== 'granted') {
        throw new AppError('NEARBY_DENIED', 'Permission "nearby" is denied');
      }
      await mesh.start({
        channelNumber: number,
        passHash,
        profile: {name: profile.name, color: profile.color},
        isPowerSaving: settings.powerSave,
      });
    } catch (error) {
      logger.logError('connection', error);
      reportFailure(error instanceof AppError ? error.code : 'START_FAILED');
      return false;
    }
    dispatch(connectionStarted(clock.getWallClockMs()));
    return true;
  };

  const startMeshIfChosen = async () => {
    if (getState().settings.online && !mesh.isOnline()) {
      await startMesh();
    }
  };

  /** Goes online if the user was online when the app or the radios stopped. */
  const resumeConnection = () => runInBackground(startMeshIfChosen);

  const restartMesh = async applyChange => {
    await mesh.stop();
    try {
      await applyChange?.();
    } finally {
      await startMeshIfChosen();
    }
  };

  const goOnline = async () => {
    const isOnline = mesh.isOnline() || (await startMesh());
    if (isOnline) {
      await saveOnlineChoice(true);
    }
    return isOnline;
  };

  const goOffline = async () => {
    await saveOnlineChoice(false);
    await mesh.stop();
    dispatch(connectionStopped({}));
  };

  const changeChannel = async input => {
    const channel = await channels.resolveChannel(input);
    await restartMesh(() => channels.selectChannel(channel));
  };

  mesh.on('failed', ({code}) => reportFailure(code));
  watchState(
    store,
    state => state.checks,
    () => getState().connection.isInterrupted && resumeConnection(),
  );
  watchState(
    store,
    state => state.settings.powerSave,
    () => mesh.isOnline() && runInBackground(restartMesh),
  );

  return {
    goOnline: () => runInOrder(goOnline),
    goOffline: () => runInOrder(goOffline),
    changeChannel: input => runInOrder(() => changeChannel(input)),
    resumeConnection,
    setUsesLocation: notifications.setUsesLocation,
  };
};
