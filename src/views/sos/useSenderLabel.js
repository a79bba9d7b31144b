import {useSelector} from 'react-redux';

import {selectPeerById, selectPeerLabel} from '../../redux/peersSlice';

/** Returns the sender's name, told apart from others with the same name. */
export const useSenderLabel = ({senderId, name}) =>
  useSelector(state =>
    selectPeerById(state, senderId) ? selectPeerLabel(state, senderId) : name,
  );
