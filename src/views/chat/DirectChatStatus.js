import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import styled from 'styled-components/native';

import {selectIsTyping} from '../../redux/conversationsSlice';
import {updatePeer} from '../../redux/peerThunks';
import {useRunThunk} from '../hooks/useRunThunk';
import Notice from '../kit/Notice';
import {usePeer, usePeerLabel} from '../people/usePeer';
import StatusLine from './StatusLine';
import WaitingStatus from './WaitingStatus';

/** Says that the person is blocked, out of range or typing. */
const DirectChatStatus = ({peerId}) => {
  const {t} = useTranslation();
  const runThunk = useRunThunk();
  const peer = usePeer(peerId);
  const name = usePeerLabel(peerId);
  const isTyping = useSelector(state => selectIsTyping(state, peerId));
  if (peer?.blocked) {
    return (
      <BlockedNotice
        icon="block"
        title={t('chat.blocked', {name})}
        message={t('people.blockMessage')}
        actionLabel={t('people.unblock')}
        onAction={() => runThunk(updatePeer(peerId, {blocked: false}))}
      />
    );
  }
  if (!peer?.isReachable) {
    return <WaitingStatus outOfRangeText={t('chat.peerAway', {name})} />;
  }
  return isTyping ? <StatusLine text={t('chat.typing', {name})} /> : null;
};

const BlockedNotice = styled(Notice)`
  margin: 8px 12px;
`;

export default DirectChatStatus;
