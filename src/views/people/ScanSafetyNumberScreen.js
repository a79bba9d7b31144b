import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {verifyScannedCode} from '../../redux/peerThunks';
import {useRunThunk} from '../hooks/useRunThunk';
import Notice from '../kit/Notice';
import QrScanView from '../kit/QrScanView';
import ScreenLayout from '../kit/ScreenLayout';
import {usePeerLabel} from './usePeer';

const FAILURE_KEYS = {mismatch: 'safety.mismatch', foreign: 'safety.foreign'};

const ScanSafetyNumberScreen = ({navigation, route}) => {
  const {peerId} = route.params;
  const {t} = useTranslation();
  const runThunk = useRunThunk();
  const name = usePeerLabel(peerId);
  const [failureKey, setFailureKey] = useState(null);

  const verifyCode = async text => {
    const result = await runThunk(verifyScannedCode(peerId, text));
    setFailureKey(FAILURE_KEYS[result]);
    if (result === 'match' && navigation.isFocused()) {
      navigation.goBack();
    }
  };

  return (
    <ScreenLayout title={t('safety.scan')}>
      <QrScanView onCode={verifyCode}>
        <Notice
          variant={failureKey ? 'danger' : 'info'}
          message={t(failureKey ?? 'safety.scanHint', {name})}
        />
      </QrScanView>
    </ScreenLayout>
  );
};

export default ScanSafetyNumberScreen;
