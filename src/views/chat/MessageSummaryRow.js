import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import styled from 'styled-components/native';

import {useFormat} from '../hooks/useFormat';
import AppText from '../kit/AppText';
import IconTile from '../kit/IconTile';
import Touchable from '../kit/Touchable';
import PeerAvatar from '../people/PeerAvatar';
import {usePeerLabel} from '../people/usePeer';

/** A message outside its chat: the chat's name, the time and `children`. */
const MessageSummaryRow = ({message, trailing, onPress, children}) => {
  const {t} = useTranslation();
  const {formatListTime} = useFormat();
  const peerName = usePeerLabel(message.peerId);
  const isGroup = message.scope === 'group';
  return (
    <Row>
      <Summary as={onPress ? Touchable : View} {...(onPress && {onPress})}>
        {isGroup ? (
          <IconTile icon="groups" size={40} />
        ) : (
          <PeerAvatar peerId={message.peerId} size={40} hasPresence />
        )}
        <TextColumn>
          <TitleLine>
            <Title variant="label" numberOfLines={1}>
              {isGroup
                ? t('common.channel', {number: message.channel})
                : peerName}
            </Title>
            <AppText variant="caption" tone="secondaryText" maxScale={1.3}>
              {formatListTime(message.createdAt)}
            </AppText>
          </TitleLine>
          {children}
        </TextColumn>
      </Summary>
      {trailing}
    </Row>
  );
};

const Row = styled.View`
  flex-direction: row;
  align-items: center;
`;

const Summary = styled.View`
  flex: 1;
  flex-direction: row;
  align-items: center;
  gap: 12px;
  padding: 12px 16px;
`;

const TextColumn = styled.View`
  flex: 1;
`;

const TitleLine = styled.View`
  flex-direction: row;
  align-items: center;
  gap: 8px;
`;

const Title = styled(AppText)`
  flex: 1;
`;

export default MessageSummaryRow;
