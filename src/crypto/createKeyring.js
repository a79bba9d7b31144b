import {areBytesEqual} from '../utils/bytes';
import {createLruCache} from '../utils/createLruCache';
import {getPeerId, importVerificationKey, verifySignature} from './signatures';

const MAX_KEY_COUNT = 512;

/**
 * Peers' keys, imported once. A key is used only for the id that is its hash.
 * `findPublicKey(peerId)` supplies those that are not cached.
 */
export const createKeyring = ({crypto, identity, findPublicKey}) => {
  const entries = createLruCache(MAX_KEY_COUNT);

  const importEntry = (peerId, publicKey) => {
    const verificationKey =
      publicKey &&
      getPeerId(crypto, publicKey) === peerId &&
      importVerificationKey(crypto, publicKey);
    return verificationKey
      ? entries.set(peerId, {
          publicKey: new Uint8Array(publicKey),
          verificationKey,
        })
      : null;
  };

  const getEntry = (peerId, claimedKey) => {
    const entry = entries.get(peerId);
    if (!entry) {
      return importEntry(peerId, claimedKey ?? findPublicKey(peerId));
    }
    return !claimedKey || areBytesEqual(entry.publicKey, claimedKey)
      ? entry
      : null;
  };

  return {
    getPublicKey: peerId => getEntry(peerId)?.publicKey ?? null,

    /** Returns the AES key shared with `peerId`, or null if its key is unknown. */
    getDirectKey: (peerId, claimedKey) => {
      const entry = getEntry(peerId, claimedKey);
      if (entry) {
        entry.directKey ??= identity.deriveDirectKey(entry.publicKey);
      }
      return entry?.directKey ?? null;
    },

    isSignedBy: ({peerId, claimedKey, bytes, signature}) => {
      const entry = getEntry(peerId, claimedKey);
      return (
        entry !== null &&
        verifySignature(crypto, entry.verificationKey, bytes, signature)
      );
    },
  };
};
