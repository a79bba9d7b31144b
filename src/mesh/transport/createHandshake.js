import {areCodesEqual, computeHmac} from '../../crypto/hashes';
import {getPeerId, PUBLIC_KEY_BYTES} from '../../crypto/signatures';
import {concatBytes, encodeUtf8} from '../../utils/bytes';
import {FrameType} from '../packetTypes';

const getTranscript = (isResponder, authenticationToken) =>
  concatBytes(
    encodeUtf8(`earshot/1/${isResponder ? 'responder' : 'initiator'}`),
    authenticationToken,
  );

/**
 * One side of the link handshake. Both proofs cover Nearby's token for this
 * connection and the side's role, so neither can be replayed or reflected.
 */
export const createHandshake = ({
  crypto,
  identity,
  keyring,
  linkKey,
  authenticationToken,
  isIncoming,
}) => {
  const ownTranscript = getTranscript(isIncoming, authenticationToken);
  const peerTranscript = getTranscript(!isIncoming, authenticationToken);
  let hasPeerProvedKey = false;

  const receiveProof = proof => {
    hasPeerProvedKey = areCodesEqual(
      crypto,
      proof,
      computeHmac(crypto, linkKey, peerTranscript),
    );
    return hasPeerProvedKey
      ? {
          identityBytes: concatBytes(
            identity.publicKey,
            identity.signBytes(ownTranscript),
          ),
        }
      : null;
  };

  const receiveIdentity = bytes => {
    const claimedKey = bytes.subarray(0, PUBLIC_KEY_BYTES);
    const signature = bytes.subarray(PUBLIC_KEY_BYTES);
    const peerId = getPeerId(crypto, claimedKey);
    const isValid =
      peerId !== identity.id &&
      keyring.isSignedBy({
        peerId,
        claimedKey,
        bytes: peerTranscript,
        signature,
      });
    return isValid ? {peerId} : null;
  };

  /**
   * Returns `{identityBytes}` to send next, `{peerId}` when the handshake is
   * complete, or null if the peer failed it.
   */
  const receiveFrame = (frameType, bytes) => {
    if (hasPeerProvedKey) {
      return frameType === FrameType.LINK_IDENTITY
        ? receiveIdentity(bytes)
        : null;
    }
    return frameType === FrameType.LINK_PROOF ? receiveProof(bytes) : null;
  };

  return {proof: computeHmac(crypto, linkKey, ownTranscript), receiveFrame};
};
