import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {AUTO_DELETE_DAYS} from '../../redux/settingsSlice';
import ConfirmDialog from '../kit/ConfirmDialog';
import ChoiceRow from './ChoiceRow';
import {useSettings} from './useSettings';

/** Asks before a change that deletes messages which would have been kept. */
const AutoDeleteRow = () => {
  const {t} = useTranslation();
  const [{autoDeleteDays}, saveSettings] = useSettings();
  const [pendingDays, setPendingDays] = useState(null);

  const saveDays = days => {
    setPendingDays(null);
    saveSettings({autoDeleteDays: days});
  };

  const chooseDays = days => {
    if (days !== null && days < (autoDeleteDays ?? Infinity)) {
      setPendingDays(days);
    } else {
      saveDays(days);
    }
  };

  return (
    <>
      <ChoiceRow
        icon="auto-delete"
        title={t('settings.autoDelete')}
        options={AUTO_DELETE_DAYS.map(days => ({
          value: days,
          label: days ? t('settings.days', {count: days}) : t('common.off'),
        }))}
        value={autoDeleteDays}
        onChange={chooseDays}
      />
      <ConfirmDialog
        isVisible={pendingDays !== null}
        isDestructive
        title={
          pendingDays && t('settings.autoDeleteTitle', {count: pendingDays})
        }
        message={t('settings.autoDeleteMessage')}
        confirmLabel={t('settings.autoDeleteConfirm')}
        onConfirm={() => saveDays(pendingDays)}
        onClose={() => setPendingDays(null)}
      />
    </>
  );
};

export default AutoDeleteRow;
