import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import ListRow from '../kit/ListRow';
import PillButton from '../kit/PillButton';
import RunningMicrophoneTest from './RunningMicrophoneTest';

/** Records a few seconds and plays them back. Nothing is sent or stored. */
const MicrophoneTestRow = () => {
  const {t} = useTranslation();
  const isFocused = useIsFocused();
  const [isRunning, setIsRunning] = useState(false);

  if (isRunning && !isFocused) {
    setIsRunning(false);
  }

  return isRunning ? (
    <RunningMicrophoneTest onEnd={() => setIsRunning(false)} />
  ) : (
    <ListRow
      icon="mic"
      title={t('voiceClip.test')}
      subtitle={t('voiceClip.testHint')}
      action={
        <PillButton
          label={t('sos.alarmTest.start')}
          accessibilityHint={t('voiceClip.test')}
          variant="secondary"
          isCompact
          onPress={() => setIsRunning(true)}
        />
      }
    />
  );
};

export default MicrophoneTestRow;
