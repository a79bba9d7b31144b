import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import styled, {useTheme} from 'styled-components/native';

import {selectReachableCount} from '../../redux/peersSlice';
import {selectLocationErrorCode} from '../../redux/sosSlice';
import {cancelSosCountdown} from '../../redux/sosThunks';
import {COUNTDOWN_SECONDS} from '../../sos/createCountdown';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {useErrorText} from '../hooks/useErrorText';
import {useFormat} from '../hooks/useFormat';
import AppText from '../kit/AppText';
import Halo, {HALO_CORE_RATIO} from '../kit/Halo';
import PillButton from '../kit/PillButton';
import EmergencyFrame from './EmergencyFrame';
import {useIsCompactHeight} from './useIsCompactHeight';

const MAX_HALO_SIZE_DP = 262;

const SosCountdown = ({secondsLeft}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const dispatch = useDispatch();
  const {formatNumber} = useFormat();
  const getErrorText = useErrorText();
  const {channel, errorCode} = useSelector(state => state.connection);
  const count = useSelector(selectReachableCount);
  const canLocate = !useSelector(selectLocationErrorCode);
  const isCompact = useIsCompactHeight();
  const {height} = useWindowDimensions();
  const haloSize = Math.min(MAX_HALO_SIZE_DP, height / (isCompact ? 4 : 3));
  const reachText =
    count > 0
      ? t('sos.countdown.reach', {count, number: channel.number})
      : t('sos.countdown.alone');
  useAnnouncement(t('sos.countdown.announcement'));

  return (
    <EmergencyFrame
      footer={
        <PillButton
          label={t('common.cancel')}
          variant="inverse"
          onPress={() => dispatch(cancelSosCountdown())}
        />
      }
    >
      <Column $gap={isCompact ? 10 : 26}>
        <AppText role="heading" variant="title" tone="onPrimary" isCentered>
          {t('sos.countdown.title')}
        </AppText>
        <Halo
          size={haloSize}
          color={colors.onPrimary}
          progress={secondsLeft / COUNTDOWN_SECONDS}
        >
          <Disc $size={haloSize * HALO_CORE_RATIO}>
            <AppText variant="display" size={haloSize * 0.46} tone="dangerFill">
              {formatNumber(secondsLeft)}
            </AppText>
          </Disc>
        </Halo>
        <AppText size={isCompact ? 15 : 17} tone="onPrimary" isCentered>
          {getErrorText(errorCode) ?? reachText}
        </AppText>
      </Column>
      <AppText variant="secondary" tone="onPrimary" isCentered>
        {t(`sos.countdown.${canLocate ? 'withLocation' : 'withoutLocation'}`)}
        {'\n'}
        {t('sos.countdown.disclaimer')}
      </AppText>
    </EmergencyFrame>
  );
};

const Column = styled.View`
  align-items: center;
  gap: ${({$gap}) => $gap}px;
  padding: 0 8px;
`;

const Disc = styled.View`
  width: ${({$size}) => $size}px;
  height: ${({$size}) => $size}px;
  border-radius: ${({$size}) => $size / 2}px;
  align-items: center;
  justify-content: center;
  background-color: ${({theme}) => theme.colors.onPrimary};
`;

export default SosCountdown;
