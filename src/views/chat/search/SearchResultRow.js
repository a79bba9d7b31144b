import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {describeMessage} from '../../../redux/describeMessage';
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

  const leadingText =
    isOwn || scope === 'group'
      ? t('messages.fromSender', {
          name: isOwn ? t('common.you') : senderName,
          text: before,
        })
      : before;
  return (
    <MessageSummaryRow message={message} onPress={openMessage}>
      <AppText variant="secondary" tone="secondaryText" numberOfLines={3}>
        {leadingText}
        <AppText variant="secondary" tone="accent" isBold>
          {match}
        </AppText>
        {after}
      </AppText>
    </MessageSummaryRow>
  );
};

export default SearchResultRow;
