import {gcm} from '@noble/ciphers/aes.js';
import {equalBytes} from '@noble/ciphers/utils.js';
import {p256} from '@noble/curves/nist.js';
import {hkdf} from '@noble/hashes/hkdf.js';
import {hmac} from '@noble/hashes/hmac.js';
import {scryptAsync} from '@noble/hashes/scrypt.js';
import {sha256} from '@noble/hashes/sha2.js';

import {concatBytes, decodeHex, encodeHex} from '../../../src/utils/bytes';

const TAG_BYTES = 16;
const PUBLIC_KEY_BYTES = 65;
const PKCS8_SCALAR_RANGE = [36, 68];

const wrapHash = state => {
  const hash = {
    update: bytes => {
      state.update(bytes);
      return hash;
    },
    digest: encoding =>
      encoding === 'hex' ? encodeHex(state.digest()) : state.digest(),
  };
  return hash;
};

const createECDH = () => {
  let privateKey;
  return {
    setPrivateKey: privateKeyHex => {
      privateKey = decodeHex(privateKeyHex);
    },
    getPublicKey: () => p256.getPublicKey(privateKey, false),
    computeSecret: publicKeyHex =>
      p256.getSharedSecret(privateKey, decodeHex(publicKeyHex)).slice(1),
  };
};

// @noble's GCM does not stream, so `update` collects and `final` does the work.
const createGcmOperation = (key, nonce, finishOperation) => {
  const state = {parts: []};
  return {
    setAAD: bytes => {
      state.associatedData = bytes;
    },
    setAuthTag: bytes => {
      state.tag = bytes;
    },
    getAuthTag: () => state.tag,
    update: bytes => {
      state.parts.push(bytes);
      return new Uint8Array(0);
    },
    final: () => finishOperation(gcm(key, nonce, state.associatedData), state),
  };
};

const finishEncryption = (cipher, state) => {
  const sealedBytes = cipher.encrypt(concatBytes(...state.parts));
  state.tag = sealedBytes.slice(-TAG_BYTES);
  return sealedBytes.slice(0, -TAG_BYTES);
};

const finishDecryption = (cipher, {parts, tag}) =>
  cipher.decrypt(concatBytes(...parts, tag));

/**
 * The `crypto` service for a browser: the calls of `node:crypto` that the app
 * makes, always with SHA-256, P-256 and AES-256-GCM.
 */
export const nobleCrypto = {
  createHash: () => wrapHash(sha256.create()),
  createHmac: (algorithm, key) => wrapHash(hmac.create(sha256, key)),
  hkdfSync: (algorithm, secret, salt, info, byteCount) =>
    hkdf(sha256, secret, salt, info, byteCount),
  scrypt: (password, salt, dkLen, {N, r, p}, callback) => {
    scryptAsync(password, salt, {N, r, p, dkLen}).then(
      key => callback(null, key),
      callback,
    );
  },
  timingSafeEqual: equalBytes,
  createECDH,
  createPrivateKey: ({key}) => key.slice(...PKCS8_SCALAR_RANGE),
  createPublicKey: ({key}) =>
    p256.Point.fromBytes(key.slice(-PUBLIC_KEY_BYTES)).toBytes(false),
  sign: (algorithm, bytes, {key}) => p256.sign(bytes, key),
  verify: (algorithm, bytes, {key}, signature) =>
    p256.verify(signature, bytes, key, {lowS: false}),
  createCipheriv: (algorithm, key, nonce) =>
    createGcmOperation(key, nonce, finishEncryption),
  createDecipheriv: (algorithm, key, nonce) =>
    createGcmOperation(key, nonce, finishDecryption),
};
