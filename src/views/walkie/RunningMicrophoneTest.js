import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';

import {showNotice} from '../../redux/appSlice';
import {discardDraft, playDraft} from '../../redux/voiceClipThunks';
import {useRunThunk} from '../hooks/useRunThunk';
import ListRow from '../kit/ListRow';
import LevelMeter from './LevelMeter';
import {useRecorder} from './useRecorder';

const DRAFT_ID = 'microphoneTest';
const TEST_DURATION_MS = 3000;

const RunningMicrophoneTest = ({onEnd}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const runThunk = useRunThunk();
  const isClipPlaying = useSelector(state => state.voice.isClipPlaying);
  const [wasPlayed, setWasPlayed] = useState(false);
  const {isStopped, errorCode} = useRecorder({
    draftId: DRAFT_ID,
    maxDurationMs: TEST_DURATION_MS,
    onDraftClosed: onEnd,
  });
  const isFinished = wasPlayed && !isClipPlaying;

  const playResult = useEffectEvent(async () => {
    if (errorCode) {
      dispatch(showNotice({key: `errors.${errorCode}`}));
    } else {
      await runThunk(playDraft(DRAFT_ID));
    }
    setWasPlayed(true);
  });

  useEffect(() => {
    if (isStopped) {
      playResult();
    }
  }, [isStopped]);

  useEffect(() => {
    if (isFinished) {
      onEnd();
    }
  }, [isFinished, onEnd]);

  useEffect(() => () => dispatch(discardDraft(DRAFT_ID)), [dispatch]);

  return (
    <ListRow
      icon={isStopped ? 'volume-up' : 'mic'}
      title={t('voiceClip.test')}
      subtitle={t(isStopped ? 'voiceClip.testPlaying' : 'voiceClip.testSpeak')}
      aria-live="polite"
      trailing={<LevelMeter barCount={12} />}
      onPress={onEnd}
    />
  );
};

export default RunningMicrophoneTest;
