/** Calls `onChange({hasNewLink})` when it may have changed who can be sent to. */
export const watchReachability = ({mesh, peers}, onChange) => {
  const reportChange = () => onChange({hasNewLink: false});
  for (const eventName of [
    'started',
    'stopped',
    'peersChanged',
    'linkClosed',
  ]) {
    mesh.on(eventName, reportChange);
  }
  mesh.on('linkOpened', () => onChange({hasNewLink: true}));
  peers.on('blocked', reportChange);
  peers.on('unblocked', reportChange);
};

export const canReachPeer = (mesh, peerId) =>
  mesh.isOnline() && !mesh.isBlocked(peerId) && mesh.getRoute(peerId) !== null;

export const hasLink = mesh =>
  mesh.isOnline() && mesh.getLinkPeerIds().length > 0;
