import {requestRoute} from './appSlice';
import {checksRefreshed} from './checksSlice';

const PERMISSION_NAMES = [
  'nearby',
  'location',
  'notifications',
  'microphone',
  'camera',
];

const readPermissions = async permissions =>
  Object.fromEntries(
    await Promise.all(
      PERMISSION_NAMES.map(async name => [
        name,
        await permissions.getStatus(name),
      ]),
    ),
  );

export const refreshChecks =
  () =>
  async (dispatch, getState, {services}) => {
    const [permissions, radioState, deviceState] = await Promise.all([
      readPermissions(services.permissions),
      services.nearby.getRadioState(),
      services.system.getDeviceState(),
    ]);
    dispatch(checksRefreshed({permissions, radioState, deviceState}));
  };

/** Shows the system dialog. Resolves to `granted`, `denied` or `blocked`. */
export const requestPermission =
  name =>
  async (dispatch, getState, {services}) => {
    const status = await services.permissions.request(name);
    await dispatch(refreshChecks());
    return status;
  };

export const openRationale = permission =>
  requestRoute({name: 'PermissionRationale', params: {permission}});

/** Resolves to true if granted; otherwise opens the rationale screen. */
export const ensurePermission =
  name =>
  async (dispatch, getState, {services}) => {
    const isGranted =
      (await services.permissions.getStatus(name)) === 'granted' ||
      (await dispatch(requestPermission(name))) === 'granted';
    if (!isGranted) {
      dispatch(openRationale(name));
    }
    return isGranted;
  };

/**
 * Asks for the permission of row `id`, or opens its system setting. Resolves to
 * false if the user refused the dialog.
 */
export const fixCheck =
  id =>
  async (dispatch, getState, {services: {system}}) => {
    const permissionStatus = getState().checks.permissions[id];
    if (permissionStatus === undefined || permissionStatus === 'granted') {
      await system.openSettings(id === 'nearby' ? 'app' : id);
      return true;
    }
    const answer = await dispatch(requestPermission(id));
    if (answer === 'blocked') {
      await system.openSettings(id === 'notifications' ? id : 'app');
    }
    return answer !== 'denied';
  };

/** Like `fixCheck`, and shows the rationale after a refusal. */
export const fixOrExplainCheck = id => async dispatch => {
  if (!(await dispatch(fixCheck(id)))) {
    dispatch(openRationale(id));
  }
};
