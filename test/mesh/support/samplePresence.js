export const PRESENCE = {
  sequenceNumber: 2 ** 46,
  token: 'ab'.repeat(8),
  name: 'Rin 🏔',
  color: 11,
  neighborIds: [],
};
