import {updatePeer} from '../../../src/redux/peerThunks';
import {PHONE_NAME_SCHEMA} from '../fieldSchemas';
import {introducePeer} from '../introducePeer';

/** Returns an action that applies `changes` to the peer named `peerName`. */
export const createPeerAction = changes => ({
  fields: {phoneName: PHONE_NAME_SCHEMA, peerName: PHONE_NAME_SCHEMA},
  startAction: async ({simulation, phone, event}) => {
    const peer = simulation.getPhone(event.peerName);
    await introducePeer(phone, peer);
    await phone.dispatch(updatePeer(peer.id, changes));
  },
});
