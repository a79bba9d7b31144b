import {FlashList} from '@shopify/flash-list';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import styled, {useTheme} from 'styled-components/native';

import {selectDirectConversations} from '../../redux/conversationsSlice';
import {MINUTE_MS} from '../../utils/time';
import {useFormat} from '../hooks/useFormat';
import {useNow} from '../hooks/useNow';
import Divider from '../kit/Divider';
import EmptyState from '../kit/EmptyState';
import PillButton from '../kit/PillButton';
import ChatsToolbar from './ChatsToolbar';
import ConversationMenu from './ConversationMenu';
import ConversationRow from './ConversationRow';

// The padding lets the last row scroll clear of the floating button.
const CONTENT_STYLE = {paddingBottom: 88};
const SCROLL_ANCHOR = {disabled: true};

const RowDivider = () => <Divider inset={80} />;

const ChatsTab = ({navigation}) => {
  const {t} = useTranslation();
  const {shadows} = useTheme();
  const {formatListTime} = useFormat();
  const conversations = useSelector(selectDirectConversations);
  const [menuConversationId, setMenuConversationId] = useState(null);
  // A row's time becomes "Yesterday" at midnight.
  useNow(MINUTE_MS);

  const nearbyButtonProps = {
    label: t('people.nearby'),
    icon: 'radar',
    onPress: () => navigation.navigate('Nearby'),
  };
  const openChat = useCallback(
    peerId => navigation.navigate('DirectChat', {peerId}),
    [navigation],
  );
  const renderRow = ({item}) => (
    <ConversationRow
      conversation={item}
      timeLabel={item.lastMessage && formatListTime(item.lastMessage.createdAt)}
      onOpenChat={openChat}
      onOpenMenu={setMenuConversationId}
    />
  );

  return (
    <Screen>
      {conversations.length === 0 ? (
        <>
          <ChatsToolbar />
          <EmptyState icon="forum" title={t('chats.empty')}>
            <PillButton {...nearbyButtonProps} />
          </EmptyState>
        </>
      ) : (
        <>
          <FlashList
            data={conversations}
            keyExtractor={conversation => conversation.id}
            renderItem={renderRow}
            ListHeaderComponent={ChatsToolbar}
            ItemSeparatorComponent={RowDivider}
            contentContainerStyle={CONTENT_STYLE}
            maintainVisibleContentPosition={SCROLL_ANCHOR}
          />
          <FloatingButton
            {...nearbyButtonProps}
            style={{boxShadow: shadows.floating}}
          />
        </>
      )}
      <ConversationMenu
        conversationId={menuConversationId}
        onClose={() => setMenuConversationId(null)}
      />
    </Screen>
  );
};

const Screen = styled.View`
  flex: 1;
  background-color: ${({theme}) => theme.colors.surface};
`;

const FloatingButton = styled(PillButton)`
  position: absolute;
  bottom: 16px;
  end: 16px;
`;

export default ChatsTab;
