import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import styled from 'styled-components/native';

import AppText from '../kit/AppText';
import Icon from '../kit/Icon';
import Touchable from '../kit/Touchable';

const ChannelButton = ({isCompact, onPress}) => {
  const {t} = useTranslation();
  const {number, passphrase} = useSelector(state => state.connection.channel);
  const title = t('common.channel', {number});

  return (
    <Target
      label={title}
      aria-valuetext={t(passphrase ? 'channel.private' : 'channel.public')}
      accessibilityHint={t('channel.change')}
      onPress={onPress}
    >
      <Labels>
        <TitleRow>
          <Title
            adjustsFontSizeToFit
            variant={isCompact ? 'label' : 'title'}
            size={isCompact ? 17 : 23}
            tone="onHeader"
            maxScale={1.1}
            numberOfLines={1}
            isBold
          >
            {title}
          </Title>
          {passphrase && <LockIcon name="lock" size={16} tone="onHeader" />}
          {!isCompact && <Icon name="expand-more" tone="onHeader" />}
        </TitleRow>
        {!passphrase && (
          <PublicTag>
            <AppText
              variant="caption"
              size={11}
              tone="onHeader"
              maxScale={1.1}
              isBold
            >
              {t('channel.public')}
            </AppText>
          </PublicTag>
        )}
      </Labels>
    </Target>
  );
};

const Target = styled(Touchable)`
  flex-shrink: 1;
  flex-direction: row;
  align-items: center;
  min-height: 48px;
  margin-end: auto;
  padding-start: 4px;
  border-radius: 12px;
`;

const Labels = styled.View`
  flex-shrink: 1;
  flex-direction: row;
  flex-wrap: wrap;
  align-items: center;
  column-gap: 4px;
`;

const TitleRow = styled.View`
  max-width: 100%;
  flex-direction: row;
  align-items: center;
`;

const Title = styled(AppText)`
  flex-shrink: 1;
`;

const LockIcon = styled(Icon)`
  margin-start: 6px;
`;

const PublicTag = styled.View`
  padding: 1px 6px;
  border-radius: 10px;
  border-width: 1px;
  border-color: ${({theme}) => theme.colors.onHeader};
`;

export default ChannelButton;
