import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import styled, {useTheme} from 'styled-components/native';

import {selectIsPremium} from '../../redux/settingsSlice';
import AppText from '../kit/AppText';
import Halo from '../kit/Halo';
import Icon from '../kit/Icon';
import IconLine from '../kit/IconLine';
import Panel from '../kit/Panel';
import PillButton from '../kit/PillButton';
import ScreenLayout from '../kit/ScreenLayout';
import PurchaseControls from './PurchaseControls';

const FEATURE_ICONS = {
  buttons: 'headset-mic',
  vox: 'record-voice-over',
  recordings: 'history',
  sound: 'volume-up',
  compass: 'explore',
  files: 'attach-file',
  media: 'high-quality',
  chat: 'manage-search',
  themes: 'palette',
};

const PremiumScreen = ({navigation}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const isPremium = useSelector(selectIsPremium);
  const tone = isPremium ? 'success' : 'accent';

  return (
    <ScreenLayout
      isScrollable
      title={t('premium.title')}
      footer={
        isPremium ? (
          <PillButton
            label={t('common.done')}
            onPress={() => navigation.goBack()}
          />
        ) : (
          <PurchaseControls />
        )
      }
    >
      <Intro aria-live="polite">
        <Halo size={96} color={colors[tone]} hasDisc>
          <Icon
            name={isPremium ? 'verified' : 'workspace-premium'}
            size={36}
            tone={tone}
          />
        </Halo>
        <AppText role="heading" variant="title" isCentered>
          {t(isPremium ? 'premium.owned' : 'premium.tagline')}
        </AppText>
        <AppText variant="secondary" tone="secondaryText" isCentered>
          {t('premium.alwaysFree')}
        </AppText>
      </Intro>
      <Panel isPadded>
        {Object.entries(FEATURE_ICONS).map(([feature, icon]) => (
          <IconLine
            key={feature}
            icon={icon}
            text={t(`premium.features.${feature}`)}
          />
        ))}
      </Panel>
    </ScreenLayout>
  );
};

const Intro = styled.View`
  align-items: center;
  gap: 6px;
  padding: 0 8px 4px;
`;

export default PremiumScreen;
