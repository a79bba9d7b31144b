import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import styled from 'styled-components/native';

import {requestPermission} from '../../redux/checksThunks';
import {updateSettings} from '../../redux/settingsThunks';
import {PERMISSION_ICONS} from '../checks/permissionIcons';
import {useRunThunk} from '../hooks/useRunThunk';
import Icon from '../kit/Icon';
import ListRow from '../kit/ListRow';
import PillButton from '../kit/PillButton';
import OnboardingLayout from './OnboardingLayout';

const PERMISSION_NAMES = ['nearby', 'location', 'notifications', 'microphone'];

/** Explains each permission, then asks for all of them with one press. */
const PermissionsStep = () => {
  const {t} = useTranslation();
  const runThunk = useRunThunk();
  const permissions = useSelector(state => state.checks.permissions);
  const [isAsking, setIsAsking] = useState(false);

  const finishOnboarding = () => runThunk(updateSettings({isOnboarded: true}));

  const requestPermissions = async () => {
    setIsAsking(true);
    for (const name of PERMISSION_NAMES) {
      await runThunk(requestPermission(name));
    }
    await finishOnboarding();
    setIsAsking(false);
  };

  return (
    <OnboardingLayout
      title={t('onboarding.permissionsTitle')}
      message={t('onboarding.permissionsMessage')}
      footer={
        <>
          <PillButton
            label={t('permissions.allow')}
            isLoading={isAsking}
            onPress={requestPermissions}
          />
          <PillButton
            label={t('common.notNow')}
            variant="text"
            disabled={isAsking}
            onPress={finishOnboarding}
          />
        </>
      }
    >
      {PERMISSION_NAMES.map(name => (
        <PermissionRow
          key={name}
          accessible
          icon={PERMISSION_ICONS[name]}
          title={t(`permissions.${name}.title`)}
          subtitle={t(`permissions.${name}.reason`)}
          trailing={
            permissions[name] === 'granted' && (
              <Icon name="check-circle" tone="success" />
            )
          }
        />
      ))}
    </OnboardingLayout>
  );
};

const PermissionRow = styled(ListRow)`
  padding: 0;
`;

export default PermissionsStep;
