import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import styled from 'styled-components/native';

import {requestPermission} from '../../redux/checksThunks';
import {useIsCovered} from '../hooks/useIsCovered';
import {useRunThunk} from '../hooks/useRunThunk';
import {useServices} from '../hooks/useServices';
import EmptyState from './EmptyState';
import ErrorState from './ErrorState';
import LoadingState from './LoadingState';
import PillButton from './PillButton';
import ScanReticle from './ScanReticle';

const REPEAT_INTERVAL_MS = 2000;

/**
 * Fills its parent with the camera, after asking for the permission. A code
 * that stays in view is reported once. `children` go under a running camera.
 */
const QrScanView = ({onCode, children}) => {
  const {t} = useTranslation();
  const {views, clock, system} = useServices();
  const runThunk = useRunThunk();
  const isCovered = useIsCovered();
  const isForeground = useSelector(state => state.app.isForeground);
  const isGranted = useSelector(
    state => state.checks.permissions.camera === 'granted',
  );
  const [hasAsked, setHasAsked] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const lastScan = useRef({text: null, atMs: 0});

  useEffect(() => {
    runThunk(requestPermission('camera')).then(() => setHasAsked(true));
  }, [runThunk]);

  const handleCode = text => {
    const previous = lastScan.current;
    const atMs = clock.getMonotonicMs();
    lastScan.current = {text, atMs};
    if (text !== previous.text || atMs - previous.atMs > REPEAT_INTERVAL_MS) {
      onCode(text);
    }
  };

  if (!isGranted && !hasAsked) {
    return <LoadingState />;
  }
  if (!isGranted) {
    return (
      <EmptyState
        icon="no-photography"
        title={t('permissions.needed')}
        message={t('permissions.camera.reason')}
      >
        <PillButton
          label={t('common.openSettings')}
          onPress={() => runThunk(() => system.openSettings('app'))}
        />
      </EmptyState>
    );
  }
  if (hasFailed) {
    return (
      <ErrorState
        message={t('qr.cameraFailed')}
        onRetry={() => setHasFailed(false)}
      />
    );
  }
  return (
    <>
      <Viewport>
        {isForeground && !isCovered && (
          <views.QrCamera
            style={StyleSheet.absoluteFill}
            onCode={handleCode}
            onError={() => setHasFailed(true)}
          />
        )}
        <View pointerEvents="none">
          <ScanReticle />
        </View>
      </Viewport>
      <Caption>{children}</Caption>
    </>
  );
};

const Viewport = styled.View`
  flex: 1;
  overflow: hidden;
  align-items: center;
  justify-content: center;
  background-color: ${({theme}) => theme.colors.qrForeground};
`;

const Caption = styled.View`
  align-self: center;
  width: 100%;
  max-width: 640px;
  padding: 12px 16px;
`;

export default QrScanView;
