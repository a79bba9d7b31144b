import {AppError} from '../utils/AppError';
import {decodeHex, encodeHex} from '../utils/bytes';
import {deriveKey, KEY_BYTES} from './hashes';
import {getPeerId, importSigningKey, signBytes} from './signatures';

export const IDENTITY_SECRET_NAME = 'identity';
const CURVE_ORDER_HEX =
  'ffffffff00000000ffffffffffffffffbce6faada7179e84f3b9cac2fc632551';

const isValidPrivateKey = privateKeyHex =>
  /^(?!0+$)[0-9a-f]{64}$/.test(privateKeyHex) &&
  privateKeyHex < CURVE_ORDER_HEX;

const generatePrivateKey = random => {
  const privateKeyHex = encodeHex(random.getBytes(KEY_BYTES));
  return isValidPrivateKey(privateKeyHex)
    ? privateKeyHex
    : generatePrivateKey(random);
};

/** Returns the operations of a P-256 key pair. The private key stays inside. */
export const createIdentity = (crypto, privateKeyHex) => {
  // Keys go in as hex, because react-native-quick-crypto's ECDH refuses a
  // plain Uint8Array.
  const ecdh = crypto.createECDH('prime256v1');
  ecdh.setPrivateKey(privateKeyHex, 'hex');
  const publicKey = new Uint8Array(ecdh.getPublicKey());
  const signingKey = importSigningKey(
    crypto,
    decodeHex(privateKeyHex),
    publicKey,
  );
  return {
    id: getPeerId(crypto, publicKey),
    publicKey,
    signBytes: bytes => signBytes(crypto, signingKey, bytes),
    deriveDirectKey: peerPublicKey =>
      deriveKey(
        crypto,
        ecdh.computeSecret(encodeHex(peerPublicKey), 'hex'),
        'direct',
      ),
  };
};

const readOrCreatePrivateKey = async ({keychain, random}) => {
  const storedKeyHex = await keychain.getSecret(IDENTITY_SECRET_NAME);
  if (storedKeyHex === null) {
    const privateKeyHex = generatePrivateKey(random);
    await keychain.setSecret(IDENTITY_SECRET_NAME, privateKeyHex);
    return privateKeyHex;
  }
  if (!isValidPrivateKey(storedKeyHex)) {
    throw new RangeError('The stored identity is not a P-256 private key');
  }
  return storedKeyHex;
};

/**
 * Returns this phone's identity, and creates it only if none was ever stored.
 * @throws {AppError} KEYCHAIN_UNREADABLE
 */
export const loadIdentity = async services => {
  try {
    return createIdentity(
      services.crypto,
      await readOrCreatePrivateKey(services),
    );
  } catch (cause) {
    throw new AppError(
      'KEYCHAIN_UNREADABLE',
      `Keychain secret "${IDENTITY_SECRET_NAME}" could not be loaded`,
      {cause},
    );
  }
};
