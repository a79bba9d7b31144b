import crypto from 'node:crypto';

const PRIVATE_KEY_TYPE = 2;
const DSA_ENCODINGS = ['der', 'ieee-p1363'];

const copyToArrayBuffer = bytes => new Uint8Array(bytes).buffer;

// Nitro accepts only an ArrayBuffer where the specification names one.
const readArrayBuffer = value => {
  if (!(value instanceof ArrayBuffer)) {
    throw new TypeError(`Expected an ArrayBuffer, received ${value}`);
  }
  return Buffer.from(new Uint8Array(value));
};

const createDigest = () => {
  let digest;
  return {
    createHash: algorithm => {
      digest = crypto.createHash(algorithm);
    },
    createHmac: (algorithm, key) => {
      digest = crypto.createHmac(algorithm, readArrayBuffer(key));
    },
    update: data => digest.update(readArrayBuffer(data)),
    digest: () => copyToArrayBuffer(digest.digest()),
  };
};

const createEcdh = () => {
  let ecdh;
  return {
    init: curveName => {
      ecdh = crypto.createECDH(curveName);
    },
    setPrivateKey: key => ecdh.setPrivateKey(readArrayBuffer(key)),
    getPublicKey: () => copyToArrayBuffer(ecdh.getPublicKey()),
    computeSecret: key =>
      copyToArrayBuffer(ecdh.computeSecret(readArrayBuffer(key))),
  };
};

const createKeyHandle = () => {
  const handle = {
    init: (keyType, data) => {
      const input = {key: readArrayBuffer(data), format: 'der'};
      handle.key =
        keyType === PRIVATE_KEY_TYPE
          ? crypto.createPrivateKey({...input, type: 'pkcs8'})
          : crypto.createPublicKey({...input, type: 'spki'});
    },
    getAsymmetricKeyType: () => handle.key.asymmetricKeyType,
  };
  return handle;
};

const createSignatureHandle = () => {
  let algorithm;
  let data;
  const getKeyInput = ({key}, encodingIndex) => ({
    key,
    dsaEncoding: DSA_ENCODINGS[encodingIndex],
  });
  return {
    init: name => {
      algorithm = name;
    },
    update: bytes => {
      data = readArrayBuffer(bytes);
    },
    sign: (handle, padding, saltLength, encodingIndex) =>
      copyToArrayBuffer(
        crypto.sign(algorithm, data, getKeyInput(handle, encodingIndex)),
      ),
    verify: (handle, signature, padding, saltLength, encodingIndex) =>
      crypto.verify(
        algorithm,
        data,
        getKeyInput(handle, encodingIndex),
        readArrayBuffer(signature),
      ),
  };
};

const createCipher = ({isCipher, cipherType, cipherKey, iv}) => {
  const create = isCipher ? crypto.createCipheriv : crypto.createDecipheriv;
  const cipher = create(cipherType, ...[cipherKey, iv].map(readArrayBuffer));
  return {
    setAAD: data => cipher.setAAD(readArrayBuffer(data)),
    setAuthTag: tag => cipher.setAuthTag(readArrayBuffer(tag)),
    getAuthTag: () => copyToArrayBuffer(cipher.getAuthTag()),
    update: data => copyToArrayBuffer(cipher.update(readArrayBuffer(data))),
    final: () => copyToArrayBuffer(cipher.final()),
  };
};

const deriveHkdfKey = (algorithm, key, salt, info, length) =>
  copyToArrayBuffer(
    crypto.hkdfSync(
      algorithm,
      ...[key, salt, info].map(readArrayBuffer),
      length,
    ),
  );

const deriveScryptKey = async (password, salt, N, r, p, maxmem, length) =>
  copyToArrayBuffer(
    crypto.scryptSync(...[password, salt].map(readArrayBuffer), length, {
      N,
      r,
      p,
      maxmem,
    }),
  );

/** Factories for the C++ objects under react-native-quick-crypto, by name. */
export const createCryptoHybridObjects = () => ({
  Cipher: () => ({getCipherInfo: name => crypto.getCipherInfo(name)}),
  CipherFactory: () => ({createCipher}),
  ECDH: createEcdh,
  Hash: createDigest,
  Hkdf: () => ({deriveKeySync: deriveHkdfKey}),
  Hmac: createDigest,
  KeyObjectHandle: createKeyHandle,
  Scrypt: () => ({deriveKey: deriveScryptKey}),
  SignHandle: createSignatureHandle,
  Utils: () => ({
    bufferToString: (buffer, encoding, start, end) =>
      readArrayBuffer(buffer).toString(encoding, start, end),
    stringToBuffer: (text, encoding) =>
      copyToArrayBuffer(Buffer.from(text, encoding)),
    timingSafeEqual: (...buffers) =>
      crypto.timingSafeEqual(...buffers.map(readArrayBuffer)),
  }),
  VerifyHandle: createSignatureHandle,
});
