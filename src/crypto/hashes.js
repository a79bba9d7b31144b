import {encodeUtf8} from '../utils/bytes';

export const KEY_BYTES = 32;
const HKDF_SALT = encodeUtf8('earshot/1');

export const computeSha256 = (crypto, bytes) =>
  new Uint8Array(crypto.createHash('sha256').update(bytes).digest());

export const computeHmac = (crypto, key, bytes) =>
  new Uint8Array(crypto.createHmac('sha256', key).update(bytes).digest());

/** Returns the HKDF-SHA-256 key for the purpose that `label` names. */
export const deriveKey = (crypto, secret, label) =>
  new Uint8Array(
    crypto.hkdfSync('sha256', secret, HKDF_SALT, encodeUtf8(label), KEY_BYTES),
  );

/** Compares authentication codes in constant time. */
export const areCodesEqual = (crypto, first, second) =>
  first.length === second.length && crypto.timingSafeEqual(first, second);
