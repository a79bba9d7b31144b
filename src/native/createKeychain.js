import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

const getServiceName = name => `app.earshot.${name}`;

/** The `keychain` service. Secrets stay readable while the screen is locked. */
export const createKeychain = () => ({
  getSecret: async name => {
    const credentials = await getGenericPassword({
      service: getServiceName(name),
    });
    return credentials ? credentials.password : null;
  },

  setSecret: async (name, text) => {
    const result = await setGenericPassword(name, text, {
      service: getServiceName(name),
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`Keychain secret "${name}" was not stored`);
    }
  },

  deleteSecret: async name => {
    await resetGenericPassword({service: getServiceName(name)});
  },
});
