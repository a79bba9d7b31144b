import {useSelector} from 'react-redux';

import {selectPeerById, selectPeerLabel} from '../../redux/peersSlice';

/** Returns the peer, or undefined if `peerId` is unknown. */
export const usePeer = peerId =>
  useSelector(state => selectPeerById(state, peerId));

/** Returns the name to show, which tells people with the same name apart. */
export const usePeerLabel = peerId =>
  useSelector(state => selectPeerLabel(state, peerId));
