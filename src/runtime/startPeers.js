import {getDirectConversationId} from '../messaging/conversationIds';
import {createPeerDirectory} from '../messaging/createPeerDirectory';
import {selectConversation} from '../redux/conversationsSlice';
import {peersChanged, peersRemoved} from '../redux/peersSlice';
import {MINUTE_MS, startInterval} from '../utils/time';
import {startDropOutAlerts} from './startDropOutAlerts';

const LAST_SEEN_SAVE_INTERVAL_MS = 5 * MINUTE_MS;

/** Keeps `state.peers` in step with the mesh. Returns the peer directory. */
export const startPeers = async context => {
  const {services, store, mesh} = context;
  const session = {
    getChannel: () => store.getState().connection.channel,
    hasConversation: peerId =>
      Boolean(
        selectConversation(store.getState(), getDirectConversationId(peerId))
          ?.lastMessage,
      ),
  };
  const peers = await createPeerDirectory(context, session);
  let stopLastSeenSaves = null;

  store.dispatch(peersChanged(peers.listPeers()));
  peers.on('changed', changed => store.dispatch(peersChanged(changed)));
  peers.on('removed', peerId => store.dispatch(peersRemoved([peerId])));
  mesh.setPeerDirectory(peers);
  mesh.on('peersChanged', () =>
    peers.setReachablePeers(mesh.getReachablePeers()),
  );
  mesh.on('started', () => {
    stopLastSeenSaves?.();
    stopLastSeenSaves = startInterval(
      services.clock,
      LAST_SEEN_SAVE_INTERVAL_MS,
      peers.refreshLastSeen,
    );
  });
  mesh.on('stopped', () => {
    stopLastSeenSaves?.();
    peers.setReachablePeers([]);
  });
  startDropOutAlerts(context, peers, session);
  return peers;
};
