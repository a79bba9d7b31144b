import {computeSafetyNumber} from '../crypto/safetyNumber';
import {getDirectConversationId} from '../messaging/conversationIds';
import {decodeHex} from '../utils/bytes';

const SAFETY_CODE_PREFIX = 'earshot-safety:1:';

/** Sets any of `muted`, `blocked`, `verified` and `isDropOutAlertOn`. */
export const updatePeer =
  (id, changes) =>
  (dispatch, getState, {peers}) =>
    peers.updatePeer(id, changes);

/** Returns the 30 `digits`, and the `qrText` that holds the whole digest. */
export const getSafetyNumber =
  id =>
  (dispatch, getState, {services, identity, peers}) => {
    const {digits, digestHex} = computeSafetyNumber(
      services.crypto,
      identity.publicKey,
      decodeHex(peers.getPeer(id).publicKey),
    );
    return {digits, qrText: SAFETY_CODE_PREFIX + digestHex};
  };

/** Resolves `match`, which also verifies the peer, `mismatch` or `foreign`. */
export const verifyScannedCode = (id, text) => async dispatch => {
  if (!text.startsWith(SAFETY_CODE_PREFIX)) {
    return 'foreign';
  }
  if (text !== dispatch(getSafetyNumber(id)).qrText) {
    return 'mismatch';
  }
  await dispatch(updatePeer(id, {verified: true}));
  return 'match';
};

/** Moves the chat and its waiting messages to the new key. */
export const confirmKeyChange =
  ({oldPeerId, newPeerId}) =>
  async (dispatch, getState, {peers, messaging}) => {
    await messaging.moveConversation(
      getDirectConversationId(oldPeerId),
      getDirectConversationId(newPeerId),
    );
    await peers.replacePeer(oldPeerId, newPeerId);
  };

/** Records that the two keys belong to different people. */
export const dismissKeyChange = ({newPeerId}) =>
  updatePeer(newPeerId, {sameNamePeerId: null});
