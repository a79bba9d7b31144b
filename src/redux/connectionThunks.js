import {CHANNEL_SCHEMA} from '../mesh/channel';
import {createPrivateChannel} from '../mesh/createPrivateChannel';
import {parseInput} from '../utils/parseInput';
import {requestPermission} from './checksThunks';

/** Resolves to true, or to false with the reason in `connection.errorCode`. */
export const goOnline =
  () =>
  async (dispatch, getState, {connection}) => {
    const {app, checks} = getState();
    if (app.isForeground && checks.permissions.nearby !== 'granted') {
      await dispatch(requestPermission('nearby'));
    }
    return connection.goOnline();
  };

export const goOffline =
  () =>
  (dispatch, getState, {connection}) =>
    connection.goOffline();

/** Rejects with CHANNEL_INVALID or PASSPHRASE_TOO_LONG. Resolves to the channel. */
export const changeChannel =
  input =>
  async (dispatch, getState, {connection}) => {
    await connection.changeChannel(
      parseInput(CHANNEL_SCHEMA, input, 'channel'),
    );
    return getState().connection.channel;
  };

export const createPrivateGroup =
  () =>
  (dispatch, getState, {services}) =>
    dispatch(changeChannel(createPrivateChannel(services.random)));

export const removeRecentChannel =
  channelId =>
  (dispatch, getState, {channels}) =>
    channels.removeRecentChannel(channelId);
