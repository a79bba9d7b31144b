import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {updatePeer} from '../../redux/peerThunks';
import {usePremiumGate} from '../hooks/usePremiumGate';
import {useRunThunk} from '../hooks/useRunThunk';
import {usePeer, usePeerLabel} from './usePeer';

/** Returns the `ConfirmingActionSheet` actions for a person; none if unknown. */
export const usePeerActions = peerId => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const runThunk = useRunThunk();
  const gateAction = usePremiumGate();
  const peer = usePeer(peerId);
  const name = usePeerLabel(peerId);
  if (!peer) {
    return [];
  }

  const toggleFlag = flag =>
    runThunk(updatePeer(peerId, {[flag]: !peer[flag]}));
  if (peer.blocked) {
    return [
      {
        icon: 'block',
        label: t('people.unblock'),
        onPress: () => toggleFlag('blocked'),
      },
    ];
  }
  return [
    {
      icon: 'verified-user',
      label: t(peer.verified ? 'safety.title' : 'people.verify'),
      onPress: () => navigation.navigate('SafetyNumber', {peerId}),
    },
    peer.lastLocation && {
      icon: 'explore',
      label: t('people.compass'),
      isPremium: true,
      onPress: gateAction(() => navigation.navigate('Compass', {peerId})),
    },
    {
      icon: 'wifi-tethering-error',
      label: t(peer.isDropOutAlertOn ? 'people.alertOff' : 'people.alertOn'),
      subtitle: !peer.isDropOutAlertOn && t('people.alertHint'),
      onPress: () => toggleFlag('isDropOutAlertOn'),
    },
    {
      icon: peer.muted ? 'notifications' : 'notifications-off',
      label: t(peer.muted ? 'people.unmute' : 'people.mute'),
      subtitle: !peer.muted && t('people.muteHint'),
      onPress: () => toggleFlag('muted'),
    },
    {
      icon: 'block',
      label: t('people.block'),
      isDestructive: true,
      confirmation: {
        title: t('people.blockTitle', {name}),
        message: t('people.blockMessage'),
      },
      onPress: () => toggleFlag('blocked'),
    },
  ];
};
