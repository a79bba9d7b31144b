import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';

import {fixCheck} from '../../redux/checksThunks';
import {useRunThunk} from '../hooks/useRunThunk';
import AppText from '../kit/AppText';
import PillButton from '../kit/PillButton';
import CompassDial from './CompassDial';
import CoordinatesText from './CoordinatesText';
import {
  describeCardinalDirection,
  describeOwnFix,
  describeRelativeDirection,
} from './describeGuidance';
import {useGuidance} from './useGuidance';
import {joinDetails, useLocationText} from './useLocationText';

const VARIANTS = {
  alert: {
    tone: 'onPrimary',
    detailTone: 'onPrimary',
    buttonVariant: 'inverseOutline',
    distanceSize: 46,
    describeDirection: describeCardinalDirection,
    showsAge: true,
  },
  screen: {
    tone: 'text',
    detailTone: 'secondaryText',
    buttonVariant: 'secondary',
    distanceSize: 56,
    describeDirection: describeRelativeDirection,
    showsAge: false,
  },
};

// Without a heading, the dial is a map with north at the top.
const getDialProps = guidance => {
  const {ownFix, errorCode, isVeryClose, hasCompass, headingDeg} = guidance;
  if (!ownFix) {
    return {icon: errorCode ? 'location-disabled' : 'location-searching'};
  }
  if (isVeryClose || (hasCompass && headingDeg === null)) {
    return {icon: 'place'};
  }
  return hasCompass
    ? {arrowDeg: guidance.arrowDeg, northDeg: -headingDeg}
    : {arrowDeg: guidance.bearingDeg, northDeg: 0};
};

/** The dial, distance, direction and coordinates of the fix `target`. */
const DirectionFinder = ({target, variant, isVisible = true}) => {
  const {t} = useTranslation();
  const runThunk = useRunThunk();
  const locationText = useLocationText();
  const guidance = useGuidance(target, isVisible);
  const {tone, detailTone, describeDirection, ...style} = VARIANTS[variant];
  const {ownFix, errorCode, hasCompass} = guidance;
  const distance = ownFix && locationText.formatDistance(guidance.distanceM);
  const ownFixNote = describeOwnFix(t, guidance, locationText);

  return (
    <>
      <CompassDial variant={variant} {...getDialProps(guidance)} />
      <Details>
        {ownFix ? (
          <AppText
            aria-label={joinDetails(
              distance,
              describeRelativeDirection(t, guidance),
            )}
            variant="display"
            size={style.distanceSize}
            tone={tone}
            isCentered
          >
            {distance}
          </AppText>
        ) : (
          <CoordinatesText
            position={target}
            variant="title"
            tone={tone}
            isCentered
            selectable
          />
        )}
        <AppText tone={detailTone} isCentered>
          {joinDetails(
            ownFix && describeDirection(t, guidance),
            style.showsAge && locationText.formatTimeSince(target.measuredAtMs),
            locationText.formatAccuracy(target),
          )}
        </AppText>
        {ownFix && (
          <CoordinatesText
            position={target}
            variant="secondary"
            tone={detailTone}
            isCentered
            selectable
          />
        )}
        {[ownFixNote, ownFix && !hasCompass && t('location.noCompass')]
          .filter(Boolean)
          .map(note => (
            <AppText
              key={note}
              variant="secondary"
              tone={tone}
              isBold
              isCentered
            >
              {note}
            </AppText>
          ))}
      </Details>
      {errorCode && (
        <FixButton
          label={t('common.fix')}
          variant={style.buttonVariant}
          isCompact
          onPress={() => runThunk(fixCheck('location'))}
        />
      )}
    </>
  );
};

const FixButton = styled(PillButton)`
  align-self: center;
`;

const Details = styled.View`
  gap: 2px;
`;

export default DirectionFinder;
