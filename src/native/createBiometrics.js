import ReactNativeBiometrics from 'react-native-biometrics';

/** The `biometrics` service. */
export const createBiometrics = () => {
  const library = new ReactNativeBiometrics({allowDeviceCredentials: true});
  return {
    isAvailable: async () => (await library.isSensorAvailable()).available,

    // The library rejects when Android closes the prompt, after a lockout or a
    // switch of app. The prompt has shown the reason, and the app stays locked.
    authenticate: title =>
      library.simplePrompt({promptMessage: title}).then(
        result => result.success,
        () => false,
      ),
  };
};
