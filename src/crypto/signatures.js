import {concatBytes, decodeHex, encodeHex} from '../utils/bytes';
import {computeSha256} from './hashes';

export const PEER_ID_BYTES = 16;
export const PUBLIC_KEY_BYTES = 65;
export const SIGNATURE_BYTES = 64;
const UNCOMPRESSED_POINT_TAG = 4;
const DSA_ENCODING = 'ieee-p1363';

// Node and react-native-quick-crypto both import DER, but not raw P-256 keys.
const SPKI_PREFIX = decodeHex(
  '3059301306072a8648ce3d020106082a8648ce3d030107034200',
);
const PKCS8_PREFIX = decodeHex(
  '308187020100301306072a8648ce3d020106082a8648ce3d030107046d306b0201010420',
);
const PKCS8_PUBLIC_KEY_PREFIX = decodeHex('a144034200');

/** Returns the first 16 bytes of the SHA-256 of `publicKey`, in hex. */
export const getPeerId = (crypto, publicKey) =>
  encodeHex(computeSha256(crypto, publicKey).subarray(0, PEER_ID_BYTES));

export const importSigningKey = (crypto, privateKey, publicKey) =>
  crypto.createPrivateKey({
    key: concatBytes(
      PKCS8_PREFIX,
      privateKey,
      PKCS8_PUBLIC_KEY_PREFIX,
      publicKey,
    ),
    format: 'der',
    type: 'pkcs8',
  });

/** Returns a key object, or null unless `publicKey` is an uncompressed P-256 point. */
export const importVerificationKey = (crypto, publicKey) => {
  if (
    publicKey.length !== PUBLIC_KEY_BYTES ||
    publicKey[0] !== UNCOMPRESSED_POINT_TAG
  ) {
    return null;
  }
  try {
    return crypto.createPublicKey({
      key: concatBytes(SPKI_PREFIX, publicKey),
      format: 'der',
      type: 'spki',
    });
  } catch {
    return null;
  }
};

/** Returns the ECDSA signature as r followed by s. */
export const signBytes = (crypto, signingKey, bytes) =>
  new Uint8Array(
    crypto.sign('sha256', bytes, {key: signingKey, dsaEncoding: DSA_ENCODING}),
  );

export const verifySignature = (crypto, verificationKey, bytes, signature) =>
  signature.length === SIGNATURE_BYTES &&
  crypto.verify(
    'sha256',
    bytes,
    {key: verificationKey, dsaEncoding: DSA_ENCODING},
    signature,
  );
