import {useSelector} from 'react-redux';

import {selectPeerById} from '../../redux/peersSlice';
import Avatar from '../kit/Avatar';

/** The avatar of a peer or of the user. `hasPresence` adds the in-range dot. */
const PeerAvatar = ({peerId, hasPresence, ...avatarProps}) => {
  const person = useSelector(state =>
    peerId === state.profile.id ? state.profile : selectPeerById(state, peerId),
  );
  return (
    <Avatar
      name={person?.name}
      color={person?.color}
      isOnline={hasPresence && person?.isReachable && !person.blocked}
      {...avatarProps}
    />
  );
};

export default PeerAvatar;
