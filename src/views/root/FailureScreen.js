import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';
import styled from 'styled-components/native';

import {shareCrashLog} from '../../redux/appThunks';
import {useErrorText} from '../hooks/useErrorText';
import {useRunThunk} from '../hooks/useRunThunk';
import ErrorState from '../kit/ErrorState';
import PillButton from '../kit/PillButton';
import EraseDialog from '../settings/EraseDialog';
import BrandBar from './BrandBar';

/**
 * Shown when the launch failed with `errorCode`, or a screen failed to render.
 * In the second case the mesh is still running, so SOS stays available.
 */
const FailureScreen = ({errorCode, onRetry}) => {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const getErrorText = useErrorText();
  const runThunk = useRunThunk();
  const [isErasing, setIsErasing] = useState(false);
  const canSendSos = useSelector(
    ({app, settings}) => app.launchStatus === 'ready' && settings.isOnboarded,
  );

  return (
    <Screen $bottomInset={insets.bottom}>
      <BrandBar hasSosButton={canSendSos} />
      <ErrorState
        title={errorCode ? t('launch.failedTitle') : null}
        message={getErrorText(errorCode)}
        onRetry={onRetry}
      >
        <PillButton
          label={t('crashLog.share')}
          variant="text"
          onPress={() => runThunk(shareCrashLog())}
        />
        {errorCode === 'KEYCHAIN_UNREADABLE' && (
          <PillButton
            label={t('settings.erase')}
            variant="text"
            onPress={() => setIsErasing(true)}
          />
        )}
      </ErrorState>
      <EraseDialog isVisible={isErasing} onClose={() => setIsErasing(false)} />
    </Screen>
  );
};

const Screen = styled.View`
  flex: 1;
  padding-bottom: ${({$bottomInset}) => $bottomInset}px;
`;

export default FailureScreen;
