import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {requestPermission} from '../../redux/checksThunks';
import {useRunThunk} from '../hooks/useRunThunk';
import {useServices} from '../hooks/useServices';
import EmptyState from '../kit/EmptyState';
import Notice from '../kit/Notice';
import PillButton from '../kit/PillButton';
import ScreenLayout from '../kit/ScreenLayout';
import {PERMISSION_ICONS} from './permissionIcons';

/** Explains a refused permission, and closes once it has been granted. */
const PermissionRationaleScreen = ({navigation, route}) => {
  const {permission} = route.params;
  const {t} = useTranslation();
  const {system} = useServices();
  const runThunk = useRunThunk();
  const isFocused = useIsFocused();
  const isGranted = useSelector(
    state => state.checks.permissions[permission] === 'granted',
  );
  const settingsPage = permission === 'notifications' ? permission : 'app';

  useEffect(() => {
    if (isGranted && isFocused) {
      navigation.goBack();
    }
  }, [isGranted, isFocused, navigation]);

  const openSettings = () => runThunk(() => system.openSettings(settingsPage));

  const askAgain = async () => {
    if ((await runThunk(requestPermission(permission))) === 'blocked') {
      await openSettings();
    }
  };

  return (
    <ScreenLayout
      title={t(`permissions.${permission}.title`)}
      footer={
        <>
          <PillButton label={t('permissions.allow')} onPress={askAgain} />
          <PillButton
            label={t('common.openSettings')}
            variant="text"
            onPress={openSettings}
          />
        </>
      }
    >
      <EmptyState
        icon={PERMISSION_ICONS[permission]}
        title={t('permissions.needed')}
        message={t(`permissions.${permission}.reason`)}
      >
        <Notice icon="settings" message={t('permissions.settingsHint')} />
      </EmptyState>
    </ScreenLayout>
  );
};

export default PermissionRationaleScreen;
