import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import styled from 'styled-components/native';

import {
  selectConversation,
  selectGroupConversationId,
} from '../../redux/conversationsSlice';
import {selectReachableCount} from '../../redux/peersSlice';
import ChannelEmptyState from '../home/ChannelEmptyState';
import {useIsShortWindow} from '../hooks/useIsShortWindow';
import {useKeyboardVisible} from '../hooks/useKeyboardVisible';
import AppText from '../kit/AppText';
import Icon from '../kit/Icon';
import IconButton from '../kit/IconButton';
import ConversationMenu from './ConversationMenu';
import ConversationView from './ConversationView';
import GroupWelcome from './GroupWelcome';
import WaitingStatus from './WaitingStatus';

const GroupTab = () => {
  const {t} = useTranslation();
  const conversationId = useSelector(selectGroupConversationId);
  const hasMessages = useSelector(state =>
    Boolean(selectConversation(state, conversationId)?.lastMessage),
  );
  const isOffline = useSelector(state => state.connection.status === 'offline');
  const isPrivate = useSelector(state =>
    Boolean(state.connection.channel.passphrase),
  );
  const isAlone = useSelector(state => selectReachableCount(state) === 0);
  const isKeyboardVisible = useKeyboardVisible();
  const isShortWindow = useIsShortWindow();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const audienceText = t(isPrivate ? 'chat.groupPrivate' : 'chat.groupPublic');

  return (
    <Screen>
      {hasMessages && !isKeyboardVisible && !isShortWindow && (
        <AudienceBar>
          <Icon name={isPrivate ? 'lock' : 'public'} size={16} />
          <AudienceText variant="caption" tone="secondaryText" maxScale={1.2}>
            {audienceText}
          </AudienceText>
          <IconButton
            icon="more-horiz"
            size={40}
            label={t('common.more')}
            onPress={() => setIsMenuOpen(true)}
          />
        </AudienceBar>
      )}
      <ConversationView
        key={conversationId}
        conversationId={conversationId}
        composerLabel={hasMessages || !isOffline ? t('composer.group') : null}
        emptyState={
          <ChannelEmptyState>
            <GroupWelcome audienceText={audienceText} />
          </ChannelEmptyState>
        }
      >
        {hasMessages && isAlone && (
          <WaitingStatus outOfRangeText={t('chat.alone')} />
        )}
      </ConversationView>
      <ConversationMenu
        conversationId={isMenuOpen ? conversationId : null}
        onClose={() => setIsMenuOpen(false)}
      />
    </Screen>
  );
};

const Screen = styled.View`
  flex: 1;
  background-color: ${({theme}) => theme.colors.background};
`;

const AudienceBar = styled.View`
  flex-direction: row;
  align-items: center;
  gap: 6px;
  padding-start: 16px;
  padding-end: 4px;
  border-bottom-width: 1px;
  border-color: ${({theme}) => theme.colors.divider};
`;

const AudienceText = styled(AppText)`
  flex: 1;
  padding: 6px 0;
`;

export default GroupTab;
