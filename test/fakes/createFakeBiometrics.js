/** The `biometrics` service. Tests set `hasScreenLock` and `isAccepted`. */
export const createFakeBiometrics = () => {
  const biometrics = {
    hasScreenLock: true,
    isAccepted: true,
    isAvailable: async () => biometrics.hasScreenLock,
    authenticate: async () => biometrics.hasScreenLock && biometrics.isAccepted,
  };
  return biometrics;
};
