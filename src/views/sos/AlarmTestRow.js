import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';

import {silenceAlarm, testAlarm} from '../../redux/sosThunks';
import ListRow from '../kit/ListRow';
import PillButton from '../kit/PillButton';

const AlarmTestRow = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const isRinging = useSelector(state => state.sos.isRinging);
  return (
    <ListRow
      icon="notifications-active"
      title={t('sos.alarmTest.title')}
      subtitle={t('sos.alarmTest.subtitle')}
      action={
        <PillButton
          label={t(isRinging ? 'sos.alarmTest.stop' : 'sos.alarmTest.start')}
          accessibilityHint={t('sos.alarmTest.title')}
          variant="secondary"
          isCompact
          onPress={() => dispatch(isRinging ? silenceAlarm() : testAlarm())}
        />
      }
    />
  );
};

export default AlarmTestRow;
