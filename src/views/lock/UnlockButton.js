import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {unlockApp} from '../../redux/appThunks';
import {useIsCovered} from '../hooks/useIsCovered';
import {useRunThunk} from '../hooks/useRunThunk';
import {useServices} from '../hooks/useServices';
import PillButton from '../kit/PillButton';

// Lets an SOS from a shortcut or a notification cover the lock first.
const PROMPT_DELAY_MS = 300;

/** Also opens the system prompt by itself, once, when the lock is first seen. */
const UnlockButton = () => {
  const {t} = useTranslation();
  const {clock} = useServices();
  const runThunk = useRunThunk();
  const isCovered = useIsCovered();
  const isForeground = useSelector(state => state.app.isForeground);
  const hasPrompted = useRef(false);

  useEffect(() => {
    if (isForeground && !isCovered && !hasPrompted.current) {
      return clock.startTimer(PROMPT_DELAY_MS, () => {
        hasPrompted.current = true;
        runThunk(unlockApp());
      });
    }
  }, [isForeground, isCovered, clock, runThunk]);

  const handlePress = () => {
    hasPrompted.current = true;
    runThunk(unlockApp());
  };

  return (
    <PillButton
      label={t('lock.unlock')}
      icon="fingerprint"
      onPress={handlePress}
    />
  );
};

export default UnlockButton;
