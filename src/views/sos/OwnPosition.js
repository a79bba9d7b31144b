import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {useSelector} from 'react-redux';
import styled, {useTheme} from 'styled-components/native';

import {fixCheck} from '../../redux/checksThunks';
import {selectLocationErrorCode} from '../../redux/sosSlice';
import {useRunThunk} from '../hooks/useRunThunk';
import AppText from '../kit/AppText';
import PillButton from '../kit/PillButton';
import CoordinatesText from './CoordinatesText';
import {joinDetails, useLocationText} from './useLocationText';

/** The user's coordinates, large enough to read out, or why there are none. */
const OwnPosition = ({fix}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const runThunk = useRunThunk();
  const {formatAccuracy, formatTimeSince} = useLocationText();
  const errorCode = useSelector(selectLocationErrorCode);

  return (
    <Column aria-live={fix ? 'off' : 'polite'}>
      {fix && (
        <>
          <CoordinatesText
            position={fix}
            variant="title"
            size={26}
            isCentered
            selectable
          />
          <AppText variant="secondary" tone="secondaryText" isCentered>
            {joinDetails(
              t('location.own'),
              formatTimeSince(fix.measuredAtMs),
              formatAccuracy(fix),
            )}
          </AppText>
        </>
      )}
      {errorCode && (
        <>
          <AppText variant="label" isCentered>
            {t(`location.errors.${errorCode}`)}
          </AppText>
          <FixButton
            label={t('common.fix')}
            isCompact
            onPress={() => runThunk(fixCheck('location'))}
          />
        </>
      )}
      {!fix && !errorCode && (
        <>
          <ActivityIndicator color={colors.accent} />
          <AppText variant="label" isCentered>
            {t('location.searching')}
          </AppText>
          <AppText variant="secondary" tone="secondaryText" isCentered>
            {t('location.searchingHelp')}
          </AppText>
        </>
      )}
    </Column>
  );
};

const Column = styled.View`
  align-items: center;
  gap: 4px;
`;

const FixButton = styled(PillButton)`
  margin-top: 8px;
`;

export default OwnPosition;
