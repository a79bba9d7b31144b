export const PERMISSION_ICONS = {
  nearby: 'near-me',
  location: 'location-on',
  notifications: 'notifications',
  microphone: 'mic',
  camera: 'photo-camera',
};
