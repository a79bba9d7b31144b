const PERMISSION_NAMES = [
  'nearby',
  'location',
  'notifications',
  'microphone',
  'camera',
];

const mapPermissions = status =>
  Object.fromEntries(PERMISSION_NAMES.map(name => [name, status]));

/** The `permissions` service. `answers` holds the user's reply to each dialog. */
export const createFakePermissions = (initialStatus = 'granted') => {
  const statuses = mapPermissions(initialStatus);
  const answers = mapPermissions('granted');
  return {
    statuses,
    answers,
    // Android reveals `blocked` only in the reply to a request.
    getStatus: async name =>
      statuses[name] === 'granted' ? 'granted' : 'denied',
    request: async name => {
      if (statuses[name] === 'denied') {
        statuses[name] = answers[name];
      }
      return statuses[name];
    },
  };
};
