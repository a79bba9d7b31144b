import blockPeer from './blockPeer';
import goOffline from './goOffline';
import goOnline from './goOnline';
import movePhone from './movePhone';
import mutePeer from './mutePeer';
import recordNetworkState from './recordNetworkState';
import restartPhone from './restartPhone';
import sendFile from './sendFile';
import sendSos from './sendSos';
import sendText from './sendText';
import transmitVoice from './transmitVoice';

/**
 * An action is `{fields, startAction}`. `fields` holds the schemas of its event
 * fields. `startAction({simulation, event, phone, recipient})` runs at `atMs`,
 * and may return a function that gives the event's entry at the end.
 */
export const ACTIONS = {
  blockPeer,
  goOffline,
  goOnline,
  movePhone,
  mutePeer,
  recordNetworkState,
  restartPhone,
  sendFile,
  sendSos,
  sendText,
  transmitVoice,
};
