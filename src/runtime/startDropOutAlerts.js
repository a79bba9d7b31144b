import {formatCoordinates} from '../messaging/formatCoordinates';
import {watchDropOuts} from '../messaging/watchDropOuts';
import {selectPeerLabel} from '../redux/peersSlice';
import {createFormatters} from '../utils/format';
import {watchLockEnabled} from './watchLockEnabled';

const getNotificationId = peerId => `dropOut-${peerId}`;

/** Notifies when a watched person drops out, and withdraws it on their return. */
export const startDropOutAlerts = (context, peers, session) => {
  const {services, store, mesh, i18n, logger} = context;
  const {clock, notifier} = services;
  const logError = logger.logErrorIn('dropOutAlerts');

  const getLabel = peerId => selectPeerLabel(store.getState(), peerId);

  const describeLastSeen = ({lastSeen, parentId, lastLocation}) => {
    const {formatTime, formatAge} = createFormatters(i18n, services);
    const time = formatTime(lastSeen);
    const lines = [
      parentId
        ? i18n.t('dropOut.seenNear', {time, name: getLabel(parentId)})
        : i18n.t('dropOut.seenDirectly', {time}),
    ];
    if (lastLocation) {
      const coordinates = formatCoordinates(lastLocation);
      const age = formatAge(clock.getWallClockMs() - lastLocation.measuredAtMs);
      lines.push(i18n.t('dropOut.location', {coordinates, age}));
    }
    return lines.join('\n');
  };

  const showAlert = peer => {
    const [title, body] = store.getState().settings.lock
      ? [i18n.t('dropOut.hiddenTitle'), i18n.t('dropOut.hiddenBody')]
      : [
          i18n.t('dropOut.title', {name: getLabel(peer.id)}),
          describeLastSeen(peer),
        ];
    const route = {name: 'DirectChat', params: {peerId: peer.id}};
    // Only a message notification stays off the phone's lock screen.
    notifier
      .show('message', title, body, {id: getNotificationId(peer.id), route})
      .catch(logError);
    peers.updatePeer(peer.id, {alertedLastSeen: peer.lastSeen}).catch(logError);
  };

  const cancelAlert = ({id, alertedLastSeen}) => {
    if (alertedLastSeen !== null) {
      notifier.cancel(getNotificationId(id)).catch(logError);
    }
  };

  watchDropOuts({clock, mesh, peers, session, onDropOut: showAlert});
  peers.on('changed', changedPeers =>
    changedPeers.filter(peer => peer.isReachable).forEach(cancelAlert),
  );
  watchLockEnabled(store, () => peers.listPeers().forEach(cancelAlert));
};
