import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';

import AppText from '../kit/AppText';
import Tag from '../kit/Tag';

/** A channel's number and passphrase, large enough to read out. */
const ChannelSummary = ({channel: {number, passphrase}}) => {
  const {t} = useTranslation();
  return (
    <Column>
      <AppText variant="title" isCentered>
        {t('common.channel', {number})}
      </AppText>
      {passphrase ? (
        <>
          <AppText variant="caption" tone="secondaryText" isBold>
            {t('channel.passphrase')}
          </AppText>
          <AppText
            variant="heading"
            tone="accent"
            isCentered
            isUserText
            selectable
          >
            {passphrase}
          </AppText>
        </>
      ) : (
        <Tag icon="public" label={t('channel.public')} />
      )}
    </Column>
  );
};

const Column = styled.View`
  align-items: center;
  gap: 4px;
  padding-bottom: 4px;
`;

export default ChannelSummary;
