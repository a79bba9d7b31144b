import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {setAppLock} from '../../redux/settingsThunks';
import {useRunThunk} from '../hooks/useRunThunk';
import {useServices} from '../hooks/useServices';
import ConfirmDialog from '../kit/ConfirmDialog';
import SwitchRow from '../kit/SwitchRow';

/** On a phone without a screen lock, leads to where one is set up. */
const AppLockRow = () => {
  const {t} = useTranslation();
  const {system} = useServices();
  const runThunk = useRunThunk();
  const isLockOn = useSelector(state => state.settings.lock);
  const [needsScreenLock, setNeedsScreenLock] = useState(false);

  const changeLock = isOn =>
    runThunk(dispatch =>
      dispatch(setAppLock(isOn)).catch(error => {
        if (error.code !== 'NO_SCREEN_LOCK') {
          throw error;
        }
        setNeedsScreenLock(true);
      }),
    );

  const openSecuritySettings = () => {
    setNeedsScreenLock(false);
    runThunk(() => system.openSettings('security'));
  };

  return (
    <>
      <SwitchRow
        icon="fingerprint"
        title={t('settings.appLock')}
        subtitle={t('settings.appLockHint')}
        value={isLockOn}
        onValueChange={changeLock}
      />
      <ConfirmDialog
        isVisible={needsScreenLock}
        title={t('errors.NO_SCREEN_LOCK')}
        confirmLabel={t('common.openSettings')}
        onConfirm={openSecuritySettings}
        onClose={() => setNeedsScreenLock(false)}
      />
    </>
  );
};

export default AppLockRow;
