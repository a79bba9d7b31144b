import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import styled from 'styled-components/native';

import {
  discardDraft,
  pauseClip,
  playDraft,
  sendVoiceMessage,
  stopRecorder,
} from '../../redux/voiceClipThunks';
import {selectMaxMessageMs} from '../../redux/voiceSlice';
import {downsampleLevels, FRAME_MS} from '../../voice/audioFormat';
import {useErrorText} from '../hooks/useErrorText';
import {useFormat} from '../hooks/useFormat';
import {useIsCovered} from '../hooks/useIsCovered';
import {useRunThunk} from '../hooks/useRunThunk';
import AppText from '../kit/AppText';
import Icon from '../kit/Icon';
import IconButton from '../kit/IconButton';
import Waveform from '../kit/Waveform';
import LevelMeter from './LevelMeter';
import PlayButton from './PlayButton';
import {scaleLevel} from './scaleLevel';
import {useCountdown} from './useCountdown';
import {useRecorder} from './useRecorder';

const BAR_PITCH_DP = 5;

/**
 * Replaces the composer while a voice message is recorded and reviewed. Leaving
 * the chat stops the recording and keeps it as a draft.
 */
const VoiceRecorderBar = ({conversationId, replyToId, onSent, onClose}) => {
  const {t} = useTranslation();
  const runThunk = useRunThunk();
  const getErrorText = useErrorText();
  const {formatDuration} = useFormat();
  const isFocused = useIsFocused();
  const isCovered = useIsCovered();
  const isPlaying = useSelector(
    ({voice}) => voice.clipId === conversationId && voice.isClipPlaying,
  );
  const {isRecording, isStopped, errorCode, levels} = useRecorder({
    draftId: conversationId,
    onDraftClosed: onClose,
  });
  const recordedMs = levels.length * FRAME_MS;
  const limitMs = useSelector(selectMaxMessageMs);
  const {isEnding} = useCountdown(recordedMs, limitMs);
  const [meterWidth, setMeterWidth] = useState(0);
  const [isSending, setIsSending] = useState(false);
  const barCount = Math.max(1, Math.floor(meterWidth / BAR_PITCH_DP));
  const isHidden = !isFocused || isCovered;

  useEffect(() => {
    if (isHidden && (isRecording || isPlaying)) {
      runThunk(stopRecorder(conversationId));
    }
  }, [isHidden, isRecording, isPlaying, conversationId, runThunk]);

  const submitMessage = async () => {
    setIsSending(true);
    if (await runThunk(sendVoiceMessage(conversationId, replyToId))) {
      onSent();
    }
    setIsSending(false);
  };

  return (
    <Column>
      {errorCode && (
        <AppText role="alert" variant="secondary" tone="danger" isCentered>
          {getErrorText(errorCode)}
        </AppText>
      )}
      <Row>
        <IconButton
          icon="delete-outline"
          label={t('voiceClip.discard')}
          onPress={() => runThunk(discardDraft(conversationId))}
        />
        <Pill>
          {!isStopped && (
            <Icon name="fiber-manual-record" size={14} tone="danger" />
          )}
          <Time
            variant="secondary"
            tone={isEnding && !isStopped ? 'danger' : 'text'}
            maxScale={1.15}
            numberOfLines={1}
            isTabular
          >
            {(isStopped ? [recordedMs] : [recordedMs, limitMs])
              .map(formatDuration)
              .join(' / ')}
          </Time>
          <Meter
            onLayout={({nativeEvent}) =>
              setMeterWidth(nativeEvent.layout.width)
            }
          >
            {isStopped ? (
              <Waveform
                levels={downsampleLevels(levels, barCount).map(scaleLevel)}
                tone="secondaryText"
              />
            ) : (
              <LevelMeter barCount={barCount} />
            )}
          </Meter>
          {isStopped ? (
            <PlayButton
              tone="accent"
              isPlaying={isPlaying}
              onPress={() =>
                runThunk(isPlaying ? pauseClip() : playDraft(conversationId))
              }
            />
          ) : (
            <IconButton
              icon="stop"
              tone="danger"
              size={40}
              label={t('voiceClip.stop')}
              onPress={() => runThunk(stopRecorder(conversationId))}
            />
          )}
        </Pill>
        <IconButton
          icon="send"
          variant="filled"
          label={t('voiceClip.send')}
          disabled={isSending || recordedMs === 0}
          onPress={submitMessage}
        />
      </Row>
    </Column>
  );
};

const Column = styled.View`
  gap: 4px;
  padding: 8px;
`;

const Row = styled.View`
  flex-direction: row;
  align-items: center;
  gap: 6px;
`;

const Pill = styled(Row)`
  flex: 1;
  min-height: 48px;
  padding-start: 12px;
  padding-end: 4px;
  border-radius: 24px;
  border-width: 1px;
  border-color: ${({theme}) => theme.colors.divider};
  background-color: ${({theme}) => theme.colors.surface};
`;

const Time = styled(AppText)`
  flex-shrink: 1;
`;

const Meter = styled.View`
  flex: 1;
  overflow: hidden;
`;

export default VoiceRecorderBar;
