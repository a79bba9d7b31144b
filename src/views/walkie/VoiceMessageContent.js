import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';

import AppText from '../kit/AppText';
import IconButton from '../kit/IconButton';
import ProgressBar from '../kit/ProgressBar';
import {useTransfer} from '../media/useTransfer';
import {getTransferAction, useTransferText} from '../media/useTransferText';
import ClipControls from './ClipControls';

const VoiceMessageContent = ({message, onLongPress}) => {
  const {t} = useTranslation();
  const {media, mediaPath, isOwn} = message;
  const transfer = useTransfer(message);
  const statusText = useTransferText(media, transfer);
  const action = getTransferAction(t, transfer);
  const tone = isOwn ? 'onPrimary' : 'secondaryText';
  // The ticks already say that an own message waits.
  const hasStatus = transfer.errorCode || transfer.isActive || !mediaPath;

  return (
    <Column>
      <ClipControls
        path={mediaPath}
        durationMs={media.durationMs ?? 0}
        waveform={media.waveform}
        variant={isOwn ? 'primary' : 'surface'}
        onLongPress={onLongPress}
      />
      {hasStatus ? (
        <StatusRow>
          <Status>
            {transfer.isPending && (
              <ProgressBar
                progress={transfer.progress}
                tone={isOwn ? 'onPrimary' : 'accent'}
              />
            )}
            <AppText variant="caption" tone={tone} isTabular>
              {statusText}
            </AppText>
          </Status>
          {action && <IconButton size={32} tone={tone} {...action} />}
        </StatusRow>
      ) : null}
    </Column>
  );
};

const Column = styled.View`
  width: 220px;
  max-width: 100%;
`;

const StatusRow = styled.View`
  flex-direction: row;
  align-items: center;
  gap: 8px;
`;

const Status = styled.View`
  flex: 1;
  gap: 3px;
`;

export default VoiceMessageContent;
