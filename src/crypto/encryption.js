import {concatBytes} from '../utils/bytes';

export const NONCE_BYTES = 12;
export const TAG_BYTES = 16;
const ALGORITHM = 'aes-256-gcm';
const CIPHER_OPTIONS = {authTagLength: TAG_BYTES};

/** Returns the AES-256-GCM ciphertext followed by its tag. */
export const encryptBytes = (
  crypto,
  {key, nonce, associatedData},
  plaintext,
) => {
  const cipher = crypto.createCipheriv(ALGORITHM, key, nonce, CIPHER_OPTIONS);
  cipher.setAAD(associatedData);
  return concatBytes(
    cipher.update(plaintext),
    cipher.final(),
    cipher.getAuthTag(),
  );
};

/** Returns the plaintext, or null if `sealedBytes` fails authentication. */
export const decryptBytes = (
  crypto,
  {key, nonce, associatedData},
  sealedBytes,
) => {
  // react-native-quick-crypto accepts a truncated tag.
  if (sealedBytes.length < TAG_BYTES) {
    return null;
  }
  const decipher = crypto.createDecipheriv(
    ALGORITHM,
    key,
    nonce,
    CIPHER_OPTIONS,
  );
  decipher.setAAD(associatedData);
  decipher.setAuthTag(sealedBytes.slice(-TAG_BYTES));
  try {
    return concatBytes(
      decipher.update(sealedBytes.subarray(0, -TAG_BYTES)),
      decipher.final(),
    );
  } catch {
    return null;
  }
};
