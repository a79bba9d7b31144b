import {openPacketStore} from '../mesh/packetStore/openPacketStore';
import {carriedCountChanged} from '../redux/connectionSlice';
import {selectBlockedPeers} from '../redux/peersSlice';
import {watchState} from './watchState';

export const startPacketStore = async context => {
  const {store} = context;
  const packetStore = await openPacketStore(context);

  const updateCarriedCount = () => {
    const carriedCount = packetStore.getCarriedCount();
    if (carriedCount !== store.getState().connection.carriedCount) {
      store.dispatch(carriedCountChanged(carriedCount));
    }
  };

  packetStore.on('changed', updateCarriedCount);
  updateCarriedCount();
  watchState(store, selectBlockedPeers, peers =>
    peers.forEach(peer => packetStore.removePacketsFrom(peer.id)),
  );
  return packetStore;
};
