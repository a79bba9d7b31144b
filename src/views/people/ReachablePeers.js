import {useSelector} from 'react-redux';
import styled from 'styled-components/native';

import {selectReachablePeers} from '../../redux/peersSlice';
import AppText from '../kit/AppText';
import Avatar from '../kit/Avatar';

const MAX_SHOWN_COUNT = 8;

/** The avatars of the people in range, who appear as they arrive. */
const ReachablePeers = ({avatarSize = 40}) => {
  const peers = useSelector(selectReachablePeers);
  if (peers.length === 0) {
    return null;
  }
  return (
    <Grid aria-live="polite">
      {peers.slice(0, MAX_SHOWN_COUNT).map(({id, name, color}) => (
        <Cell key={id}>
          <Avatar name={name} color={color} size={avatarSize} isOnline />
          <AppText variant="caption" numberOfLines={1}>
            {name}
          </AppText>
        </Cell>
      ))}
    </Grid>
  );
};

const Grid = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  justify-content: center;
  gap: 8px;
`;

const Cell = styled.View`
  align-items: center;
  width: 64px;
  gap: 4px;
`;

export default ReachablePeers;
