import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';

import {describeMessage} from '../../../redux/describeMessage';
import {getTextDirection} from '../../../utils/text';
import AppText from '../../kit/AppText';
import {usePeerLabel} from '../../people/usePeer';
import MessageSummaryRow from '../MessageSummaryRow';
import {splitAtMatch} from './splitAtMatch';

const SearchResultRow = ({message, query}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const senderName = usePeerLabel(message.senderId);
  const {id: messageId, peerId, kind, isOwn, scope} = message;
  const {before, match, after} = splitAtMatch(
    kind === 'text' ? message.body : describeMessage(t, message),
    query,
  );

  const openMessage = () =>
    scope === 'group'
      ? navigation.popTo('Home', {screen: 'Group', params: {messageId}})
      : navigation.navigate('DirectChat', {peerId, messageId}, {pop: true});

  return (
    <MessageSummaryRow message={message} onPress={openMessage}>
      {(isOwn || scope === 'group') && (
        <AppText
          variant="caption"
          tone="secondaryText"
          numberOfLines={1}
          isBold
        >
          {isOwn ? t('common.you') : senderName}
        </AppText>
      )}
      <AppText
        variant="secondary"
        tone="secondaryText"
        direction={getTextDirection(before + match + after)}
        numberOfLines={3}
      >
        {before}
        <Match>{match}</Match>
        {after}
      </AppText>
    </MessageSummaryRow>
  );
};

const Match = styled.Text`
  font-weight: 600;
  color: ${({theme}) => theme.colors.accent};
`;

export default memo(SearchResultRow);
