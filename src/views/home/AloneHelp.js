import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import styled from 'styled-components/native';

import ChannelActions from '../channel/ChannelActions';
import AppText from '../kit/AppText';
import IconLine from '../kit/IconLine';
import Panel from '../kit/Panel';
import PillButton from '../kit/PillButton';
import ScrollBody from '../kit/ScrollBody';

/** The usual reasons why nobody is found. */
const AloneHelp = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {number, passphrase} = useSelector(state => state.connection.channel);

  return (
    <ScrollBody>
      <Column>
        <Block>
          <AppText role="heading" variant="heading" size={21} isCentered>
            {t('home.aloneTitle')}
          </AppText>
          <AppText tone="secondaryText" isCentered>
            {t('home.aloneMessage')}
          </AppText>
        </Block>
        <Panel isPadded>
          <IconLine
            icon="tag"
            text={t(
              passphrase ? 'home.tipPrivateChannel' : 'home.tipPublicChannel',
              {number},
            )}
          />
          <IconLine icon="social-distance" text={t('home.tipRange')} />
          <IconLine icon="android" text={t('home.tipAndroid')} />
        </Panel>
        <Actions>
          <PillButton
            label={t('checks.title')}
            icon="network-check"
            onPress={() => navigation.navigate('ConnectionCheck')}
          />
          <ChannelActions />
        </Actions>
      </Column>
    </ScrollBody>
  );
};

const Column = styled.View`
  flex-grow: 1;
  justify-content: center;
  gap: 16px;
`;

const Block = styled.View`
  gap: 4px;
`;

const Actions = styled.View`
  gap: 8px;
`;

export default AloneHelp;
