import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {selectShouldOfferPowerSaving} from '../../redux/checksSlice';
import {updateSettings} from '../../redux/settingsThunks';
import {useRunThunk} from '../hooks/useRunThunk';
import Notice from '../kit/Notice';

/** Offers power saving on a low battery. Declining holds until the next time. */
const PowerSavingOffer = ({isHidden}) => {
  const {t} = useTranslation();
  const runThunk = useRunThunk();
  const shouldOffer = useSelector(selectShouldOfferPowerSaving);
  const [isDeclined, setIsDeclined] = useState(false);

  if (isDeclined && !shouldOffer) {
    setIsDeclined(false);
  }
  if (!shouldOffer || isDeclined || isHidden) {
    return null;
  }
  return (
    <Notice
      isBanner
      icon="battery-alert"
      title={t('home.lowBattery')}
      message={t('settings.powerSavingHint')}
      actionLabel={t('home.savePower')}
      onAction={() => runThunk(updateSettings({powerSave: true}))}
      onDismiss={() => setIsDeclined(true)}
    />
  );
};

export default PowerSavingOffer;
