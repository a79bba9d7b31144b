import {useNavigation} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import styled from 'styled-components/native';

import {getThumbnailUri} from '../../media/preparePhoto';
import {selectShouldBlurPhoto} from '../../redux/transfersSlice';
import {useServices} from '../hooks/useServices';
import Touchable from '../kit/Touchable';
import {getPreviewSize} from './photoGeometry';
import PhotoOverlay from './PhotoOverlay';
import {useTransfer} from './useTransfer';
import {getTransferAction, useTransferText} from './useTransferText';

const PLACEHOLDER_BLUR_RADIUS_DP = 6;

// The photo reaches into the bubble's padding, which leaves a thin border.
const BLEED_DP = 8;

const isFirstInBubble = ({isOwn, scope, replyTo}) =>
  !replyTo && (isOwn || scope === 'direct');

const PhotoContent = ({message, onLongPress}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {files} = useServices();
  const {media, mediaPath} = message;
  const transfer = useTransfer(message);
  const statusText = useTransferText(media, transfer);
  const [isRevealed, setIsRevealed] = useState(false);
  const [isUnreadable, setIsUnreadable] = useState(false);
  const shouldBlur = useSelector(state =>
    selectShouldBlurPhoto(state, message),
  );
  const isBlurred = shouldBlur && !isRevealed;
  const isShown = Boolean(mediaPath) && !isBlurred;
  const thumbnailUri = useMemo(
    () => getThumbnailUri(media.thumbnail),
    [media.thumbnail],
  );
  const photoUri = useMemo(
    () => (isShown ? files.getUri(mediaPath) : null),
    [files, isShown, mediaPath],
  );
  const revealPhoto = () => setIsRevealed(true);

  const handlePress = () => {
    if (isShown) {
      navigation.navigate('PhotoViewer', {message});
    } else if (mediaPath) {
      revealPhoto();
    } else if (transfer.canRetry) {
      transfer.retryTransfer();
    }
  };

  const getOverlay = () => {
    if (!transfer.isComplete) {
      return {action: getTransferAction(t, transfer), text: statusText};
    }
    if (isBlurred) {
      const text = t('media.tapToView');
      return {
        action: {icon: 'visibility', label: text, onPress: revealPhoto},
        text,
      };
    }
    return isUnreadable ? {text: t('errors.IMAGE_UNREADABLE')} : null;
  };

  const overlay = getOverlay();
  const {width, height} = getPreviewSize(media);
  return (
    <Slot $width={width} $isFirst={isFirstInBubble(message)}>
      <Frame $height={height}>
        <Surface
          label={t('messages.kinds.photo')}
          onPress={handlePress}
          onLongPress={onLongPress}
        >
          {thumbnailUri && (
            <Picture
              source={{uri: thumbnailUri}}
              blurRadius={PLACEHOLDER_BLUR_RADIUS_DP}
            />
          )}
          {photoUri && (
            <Picture
              testID="photo"
              source={{uri: photoUri}}
              resizeMethod="resize"
              onError={() => setIsUnreadable(true)}
            />
          )}
        </Surface>
        {overlay && (
          <PhotoOverlay
            {...overlay}
            progress={transfer.isPending ? transfer.progress : null}
          />
        )}
      </Frame>
    </Slot>
  );
};

const Slot = styled.View`
  width: ${({$width}) => $width - 2 * BLEED_DP}px;
  max-width: 100%;
  margin-top: ${({$isFirst}) => ($isFirst ? -4 : 0)}px;
`;

const Frame = styled.View`
  min-height: ${({$height}) => $height}px;
  margin: 0 -${BLEED_DP}px 2px;
  overflow: hidden;
  border-radius: 14px;
  background-color: ${({theme}) => theme.colors.surfaceVariant};
`;

const Surface = styled(Touchable)`
  position: absolute;
  width: 100%;
  height: 100%;
`;

const Picture = styled.Image`
  position: absolute;
  width: 100%;
  height: 100%;
`;

export default PhotoContent;
