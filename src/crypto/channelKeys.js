import {encodeHex, encodeUtf8} from '../utils/bytes';
import {deriveKey, KEY_BYTES} from './hashes';

const SCRYPT_OPTIONS = {N: 2 ** 15, r: 8, p: 1, maxmem: 64 * 1024 * 1024};
const CHANNEL_ID_BYTES = 8;

/** Returns the channel's secret: scrypt of the passphrase, or zeros without one. */
export const derivePassHash = async (crypto, {number, passphrase}) => {
  const normalizedPassphrase = passphrase?.normalize('NFC').trim();
  if (!normalizedPassphrase) {
    return new Uint8Array(KEY_BYTES);
  }
  return new Promise((resolve, reject) =>
    crypto.scrypt(
      encodeUtf8(normalizedPassphrase),
      encodeUtf8(`earshot/1/channel/${number}`),
      KEY_BYTES,
      SCRYPT_OPTIONS,
      (error, key) => (error ? reject(error) : resolve(new Uint8Array(key))),
    ),
  );
};

export const deriveChannelKeys = (crypto, number, passHash) => ({
  discoveryKey: deriveKey(crypto, passHash, `discovery/${number}`),
  linkKey: deriveKey(crypto, passHash, `link/${number}`),
  groupKey: deriveKey(crypto, passHash, `group/${number}`),
});

/** Returns a hex id for a number and passphrase. It never leaves the phone. */
export const getChannelId = (crypto, number, passHash) =>
  encodeHex(
    deriveKey(crypto, passHash, `id/${number}`).subarray(0, CHANNEL_ID_BYTES),
  );
