import {memo} from 'react';
import {useTranslation} from 'react-i18next';

import {useMenuProps} from '../hooks/useMenuProps';
import Tag from '../kit/Tag';
import PeerRow from './PeerRow';
import {usePresenceText} from './usePresenceText';

const PRESENCE_KEYS = {directKey: 'people.now', relayedKey: 'people.nowVia'};

const NearbyRow = ({peer, onOpenChat, onOpenMenu}) => {
  const {t} = useTranslation();
  const presenceText = usePresenceText(peer, PRESENCE_KEYS);
  const menuProps = useMenuProps(() => onOpenMenu(peer.id));
  const hopsTag =
    peer.hops === 0 ? (
      <Tag label={t('common.direct')} variant="success" />
    ) : (
      <Tag label={t('common.hopCount', {count: peer.hops})} />
    );
  return (
    <PeerRow
      peerId={peer.id}
      subtitle={presenceText}
      trailing={peer.isReachable && hopsTag}
      onPress={() => onOpenChat(peer.id)}
      {...menuProps}
    />
  );
};

export default memo(NearbyRow);
