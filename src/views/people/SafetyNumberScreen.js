import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';

import {updatePeer} from '../../redux/peerThunks';
import {useRunThunk} from '../hooks/useRunThunk';
import AppText from '../kit/AppText';
import ErrorState from '../kit/ErrorState';
import Notice from '../kit/Notice';
import PillButton from '../kit/PillButton';
import ScreenLayout from '../kit/ScreenLayout';
import SafetyNumberCard from './SafetyNumberCard';
import {usePeer, usePeerLabel} from './usePeer';

const SafetyNumberScreen = ({navigation, route}) => {
  const {peerId} = route.params;
  const {t} = useTranslation();
  const runThunk = useRunThunk();
  const peer = usePeer(peerId);
  const name = usePeerLabel(peerId);
  if (!peer) {
    return (
      <ScreenLayout title={t('safety.title')}>
        <ErrorState />
      </ScreenLayout>
    );
  }

  const setVerified = verified => runThunk(updatePeer(peerId, {verified}));
  const footer = peer.verified ? (
    <PillButton
      label={t('safety.clearVerified')}
      variant="text"
      onPress={() => setVerified(false)}
    />
  ) : (
    <>
      <PillButton
        label={t('safety.markVerified')}
        icon="verified-user"
        onPress={() => setVerified(true)}
      />
      <PillButton
        label={t('safety.scan')}
        icon="qr-code-scanner"
        variant="text"
        onPress={() => navigation.navigate('ScanSafetyNumber', {peerId})}
      />
    </>
  );

  return (
    <ScreenLayout
      title={t('safety.title')}
      subtitle={name}
      isScrollable
      footer={footer}
    >
      {peer.verified && (
        <Notice
          variant="success"
          icon="verified-user"
          title={t('people.verified')}
        />
      )}
      <SafetyNumberCard peerId={peerId} />
      <Explanation tone="secondaryText" isCentered>
        {t('safety.explanation', {name})}
      </Explanation>
    </ScreenLayout>
  );
};

const Explanation = styled(AppText)`
  padding: 4px 8px;
`;

export default SafetyNumberScreen;
