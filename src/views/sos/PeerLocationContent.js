import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useTheme} from 'styled-components/native';

import {usePremiumGate} from '../hooks/usePremiumGate';
import AppText from '../kit/AppText';
import Icon from '../kit/Icon';
import BubbleRow from './BubbleRow';
import CoordinatesText from './CoordinatesText';
import {describeCardinalDirection, describeOwnFix} from './describeGuidance';
import DirectionArrow from './DirectionArrow';
import {useGuidance} from './useGuidance';
import {joinDetails, useLocationText} from './useLocationText';

const PeerLocationContent = ({fix, peerId, onLongPress}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const navigation = useNavigation();
  const gateAction = usePremiumGate();
  const locationText = useLocationText();
  const guidance = useGuidance(fix, useIsFocused());
  const {ownFix, arrowDeg, isVeryClose} = guidance;
  const ownFixNote = describeOwnFix(t, guidance, locationText);

  return (
    <BubbleRow
      symbol={
        arrowDeg === null || isVeryClose ? (
          <Icon name="place" size={28} tone="accent" />
        ) : (
          <DirectionArrow angleDeg={arrowDeg} size={28} color={colors.accent} />
        )
      }
      symbolFill="accentContainer"
      isPremium
      title={
        ownFix
          ? locationText.formatDistance(guidance.distanceM)
          : t('location.shared')
      }
      onPress={gateAction(() => navigation.navigate('Compass', {peerId}))}
      onLongPress={onLongPress}
    >
      <AppText variant="secondary" tone="secondaryText">
        {joinDetails(
          ownFix && describeCardinalDirection(t, guidance),
          locationText.formatTimeSince(fix.measuredAtMs),
          locationText.formatAccuracy(fix),
        )}
      </AppText>
      <CoordinatesText position={fix} variant="caption" tone="secondaryText" />
      {ownFixNote && (
        <AppText variant="caption" tone="accent">
          {ownFixNote}
        </AppText>
      )}
    </BubbleRow>
  );
};

export default PeerLocationContent;
