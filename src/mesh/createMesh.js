// STUB: the mesh owner replaces this file.
const doNothing = () => {};
export const createMesh = () => ({
  on: () => doNothing,
  onPacket: doNothing,
  onFrame: doNothing,
  start: async () => {},
  stop: async () => {},
  setProfile: doNothing,
  setPeerDirectory: doNothing,
  getRoute: () => null,
  getReachablePeers: () => [],
  getLinkPeerIds: () => [],
  isOnline: () => false,
});
