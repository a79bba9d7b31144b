import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';

import {openMedia, saveMedia} from '../../redux/mediaThunks';
import {useRunThunk} from '../hooks/useRunThunk';
import AppText from '../kit/AppText';
import Icon from '../kit/Icon';
import IconButton from '../kit/IconButton';
import ProgressBar from '../kit/ProgressBar';
import Touchable from '../kit/Touchable';
import {useTransfer} from './useTransfer';
import {getTransferAction, useTransferText} from './useTransferText';

const ICONS_BY_TYPE = new Map([
  ['video', 'movie'],
  ['audio', 'audiotrack'],
  ['image', 'image'],
]);

const OWN_TONES = {text: 'onPrimary', detail: 'onPrimary', accent: 'onPrimary'};
const RECEIVED_TONES = {
  text: 'text',
  detail: 'secondaryText',
  accent: 'accent',
};

const FileContent = ({message, onLongPress}) => {
  const {t} = useTranslation();
  const runThunk = useRunThunk();
  const {media, mediaPath, isOwn} = message;
  const transfer = useTransfer(message);
  const statusText = useTransferText(media, transfer);
  const tones = isOwn ? OWN_TONES : RECEIVED_TONES;
  const transferAction = getTransferAction(t, transfer);
  const saveAction = {
    icon: 'save-alt',
    label: t('common.save'),
    onPress: () => runThunk(saveMedia(message)),
  };
  const action = transferAction ?? (mediaPath && !isOwn ? saveAction : null);

  const handlePress = () => {
    if (mediaPath) {
      runThunk(openMedia(message));
    } else if (transfer.canRetry) {
      transfer.retryTransfer();
    }
  };

  return (
    <Row>
      <Summary
        label={`${media.name}, ${statusText}`}
        onPress={handlePress}
        onLongPress={onLongPress}
      >
        <Icon
          name={
            ICONS_BY_TYPE.get(media.mimeType.split('/')[0]) ?? 'description'
          }
          size={30}
          tone={tones.accent}
        />
        <Details>
          <AppText
            size={15}
            tone={tones.text}
            isBold
            numberOfLines={1}
            ellipsizeMode="middle"
          >
            {media.name}
          </AppText>
          {transfer.isPending && (
            <ProgressBar progress={transfer.progress} tone={tones.accent} />
          )}
          <AppText variant="caption" tone={tones.detail} isTabular>
            {statusText}
          </AppText>
        </Details>
      </Summary>
      {action && <ActionButton size={40} tone={tones.detail} {...action} />}
    </Row>
  );
};

const Row = styled.View`
  flex-direction: row;
  align-items: center;
  width: 228px;
  max-width: 100%;
`;

const Summary = styled(Touchable)`
  flex: 1;
  flex-direction: row;
  align-items: center;
  gap: 8px;
  min-height: 48px;
  border-radius: 8px;
`;

const Details = styled.View`
  flex: 1;
  gap: 3px;
`;

const ActionButton = styled(IconButton)`
  margin-start: 2px;
  margin-end: -8px;
`;

export default FileContent;
