import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {fixOrExplainCheck} from '../../redux/checksThunks';
import {useRunThunk} from '../hooks/useRunThunk';
import Icon from '../kit/Icon';
import ListRow from '../kit/ListRow';
import PillButton from '../kit/PillButton';
import {PERMISSION_ICONS} from './permissionIcons';

const describePermission = name => ({
  icon: PERMISSION_ICONS[name],
  titleKey: `permissions.${name}.title`,
  passedKey: 'checks.allowed',
  failedKey: 'checks.notAllowed',
});

const CHECKS = {
  nearby: describePermission('nearby'),
  bluetooth: {
    icon: 'bluetooth',
    titleKey: 'checks.bluetooth',
    passedKey: 'common.on',
    failedKey: 'checks.bluetoothOff',
  },
  wifi: {
    icon: 'wifi',
    titleKey: 'checks.wifi',
    passedKey: 'common.on',
    failedKey: 'checks.wifiOff',
  },
  location: {...describePermission('location'), passedKey: 'common.on'},
  notifications: describePermission('notifications'),
  battery: {
    icon: 'battery-saver',
    titleKey: 'checks.battery',
    passedKey: 'checks.batteryUnrestricted',
    failedKey: 'checks.batteryOptimized',
  },
};

const CheckRow = ({id, isPassing}) => {
  const {t} = useTranslation();
  const runThunk = useRunThunk();
  const isLocationAllowed = useSelector(
    state => state.checks.permissions.location === 'granted',
  );
  const {icon, titleKey, passedKey, failedKey} = CHECKS[id];
  const reasonKey =
    id === 'location' && isLocationAllowed ? 'errors.LOCATION_OFF' : failedKey;

  return (
    <ListRow
      accessible={Boolean(isPassing)}
      icon={icon}
      tone={isPassing ? 'success' : 'danger'}
      title={t(titleKey)}
      subtitle={t(isPassing ? passedKey : reasonKey)}
      trailing={isPassing && <Icon name="check-circle" tone="success" />}
      action={
        !isPassing && (
          <PillButton
            label={t('common.fix')}
            aria-label={t('checks.fixItem', {item: t(titleKey)})}
            isCompact
            onPress={() => runThunk(fixOrExplainCheck(id))}
          />
        )
      }
    />
  );
};

export default CheckRow;
