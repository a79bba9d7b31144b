// STUB: the SOS owner replaces this file.
export const createFakeSensors = () => ({
  location: {getLastFix: async () => null},
  compass: {},
});
