/** Factories for the objects under react-native-vision-camera, with no camera. */
export const createCameraHybridObjects = () => ({
  CameraFactory: () => ({
    createCameraSession: () => Promise.reject(new Error('No camera')),
    createDeviceFactory: () => new Promise(() => {}),
    createPreviewOutput: () => ({}),
    createOrientationManager: () => ({
      startOrientationUpdates: () => {},
      stopOrientationUpdates: () => {},
    }),
  }),
});
