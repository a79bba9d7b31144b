import {createNativeError} from './createNativeError';

/** The keychain in memory. Tests set `isBroken` to make every call fail. */
export const createFakeKeychain = (secrets = new Map()) => {
  const getSecrets = () => {
    if (keychain.isBroken) {
      throw createNativeError('E_KEYSTORE_ACCESS_ERROR');
    }
    return secrets;
  };
  const keychain = {
    secrets,
    isBroken: false,
    getSecret: async name => getSecrets().get(name) ?? null,
    setSecret: async (name, text) => {
      getSecrets().set(name, text);
    },
    deleteSecret: async name => {
      getSecrets().delete(name);
    },
  };
  return keychain;
};
