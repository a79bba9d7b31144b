import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import styled from 'styled-components/native';

import {describeMessage} from '../../../redux/describeMessage';
import AppText from '../../kit/AppText';
import {usePeerLabel} from '../../people/usePeer';

/** The sender and the start of the message that is being replied to. */
const ReplyQuote = ({message, isOnPrimary, style}) => {
  const {t} = useTranslation();
  const senderName = usePeerLabel(message.senderId);
  const isOwn = useSelector(state => state.profile.id === message.senderId);
  const tone = isOnPrimary ? 'onPrimary' : 'accent';
  return (
    <Quote $tone={tone} $isOnPrimary={isOnPrimary} style={style}>
      {isOnPrimary && <Scrim />}
      <AppText variant="caption" size={13} tone={tone} isBold numberOfLines={1}>
        {isOwn ? t('common.you') : senderName}
      </AppText>
      <AppText
        variant="secondary"
        tone={isOnPrimary ? 'onPrimary' : 'secondaryText'}
        isUserText
        numberOfLines={2}
      >
        {describeMessage(t, message)}
      </AppText>
    </Quote>
  );
};

const Quote = styled.View`
  min-height: 48px;
  justify-content: center;
  padding: 5px 10px;
  border-radius: 8px;
  border-start-width: 3px;
  border-color: ${({theme, $tone}) => theme.colors[$tone]};
  background-color: ${({theme, $isOnPrimary}) =>
    $isOnPrimary ? 'transparent' : theme.colors.background};
`;

// Darker than the bubble in every theme, which keeps white text readable.
const Scrim = styled.View`
  position: absolute;
  top: 0;
  bottom: 0;
  start: 0;
  end: 0;
  opacity: 0.35;
  background-color: ${({theme}) => theme.colors.scrim};
`;

export default ReplyQuote;
