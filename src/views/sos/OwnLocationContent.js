import {useTranslation} from 'react-i18next';

import AppText from '../kit/AppText';
import Icon from '../kit/Icon';
import BubbleRow from './BubbleRow';
import CoordinatesText from './CoordinatesText';
import {joinDetails, useLocationText} from './useLocationText';

const OwnLocationContent = ({fix, onLongPress}) => {
  const {t} = useTranslation();
  const {formatAccuracy, formatTimeSince} = useLocationText();
  return (
    <BubbleRow
      role="none"
      symbol={<Icon name="place" size={28} tone="onPrimary" />}
      symbolFill="onPrimaryMuted"
      title={t('location.own')}
      tone="onPrimary"
      onLongPress={onLongPress}
    >
      <CoordinatesText position={fix} variant="secondary" tone="onPrimary" />
      <AppText variant="secondary" tone="onPrimary">
        {joinDetails(formatTimeSince(fix.measuredAtMs), formatAccuracy(fix))}
      </AppText>
    </BubbleRow>
  );
};

export default OwnLocationContent;
