import {areBytesEqual, encodeBase64} from '../../src/utils/bytes';
import {createLruCache} from '../../src/utils/createLruCache';
import {nodeCrypto} from '../../test/fakes/nodeCrypto';

const MAX_KEY_COUNT = 512;
const MAX_SIGNATURE_COUNT = 1024;

/**
 * The `crypto` service for many phones in one process. Each public key is
 * imported once, and each signature verified once for the same key and bytes.
 * That hides work which every real phone does, so CPU benchmarks do not use it.
 */
export const createSharedCrypto = () => {
  const publicKeys = createLruCache(MAX_KEY_COUNT);
  const verifications = createLruCache(MAX_SIGNATURE_COUNT);

  const createPublicKey = options => {
    const cacheKey = encodeBase64(options.key);
    return (
      publicKeys.get(cacheKey) ??
      publicKeys.set(cacheKey, nodeCrypto.createPublicKey(options))
    );
  };

  const verify = (algorithm, bytes, options, signature) => {
    const cacheKey = encodeBase64(signature);
    const cached = verifications.get(cacheKey);
    if (cached?.key === options.key && areBytesEqual(cached.bytes, bytes)) {
      return cached.isValid;
    }
    const isValid = nodeCrypto.verify(algorithm, bytes, options, signature);
    verifications.set(cacheKey, {
      key: options.key,
      bytes: new Uint8Array(bytes),
      isValid,
    });
    return isValid;
  };

  return {...nodeCrypto, createPublicKey, verify};
};
