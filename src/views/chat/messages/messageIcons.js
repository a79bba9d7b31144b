export const STATUS_ICONS = {
  queued: 'schedule',
  sent: 'done',
  delivered: 'done-all',
  read: 'done-all',
  failed: 'error-outline',
};

export const KIND_ICONS = {
  photo: 'photo',
  voice: 'mic',
  location: 'location-on',
  file: 'insert-drive-file',
  sos: 'warning',
};
