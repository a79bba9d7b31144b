import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Animated} from 'react-native';
import {useSelector} from 'react-redux';
import styled, {ThemeProvider} from 'styled-components/native';

import {createTheme} from '../../assets/themes';
import {saveMedia, shareMedia} from '../../redux/mediaThunks';
import {selectPeerLabel} from '../../redux/peersSlice';
import {selectSettings} from '../../redux/settingsSlice';
import {useFormat} from '../hooks/useFormat';
import {useIsShortWindow} from '../hooks/useIsShortWindow';
import {useRunThunk} from '../hooks/useRunThunk';
import {useServices} from '../hooks/useServices';
import ErrorState from '../kit/ErrorState';
import IconButton from '../kit/IconButton';
import PillButton from '../kit/PillButton';
import ScreenLayout from '../kit/ScreenLayout';
import {usePhotoZoom} from './usePhotoZoom';

const PhotoViewerScreen = ({route}) => {
  const {message} = route.params;
  const {media, mediaPath, createdAt} = message;
  const {t} = useTranslation();
  const {files} = useServices();
  const {formatDay, formatTime} = useFormat();
  const runThunk = useRunThunk();
  const paletteIndex = useSelector(state => selectSettings(state).theme);
  const senderLabel = useSelector(state =>
    selectPeerLabel(state, message.senderId),
  );
  const uri = useMemo(() => files.getUri(mediaPath), [files, mediaPath]);
  const [isUnreadable, setIsUnreadable] = useState(false);
  const zoom = usePhotoZoom({
    width: media.width ?? 1,
    height: media.height ?? 1,
  });

  const isShortWindow = useIsShortWindow();

  const zoomAction = {
    icon: zoom.isZoomed ? 'zoom-out' : 'zoom-in',
    label: t(zoom.isZoomed ? 'media.zoomOut' : 'media.zoomIn'),
    onPress: zoom.toggleZoom,
  };
  const exportActions = [
    {
      icon: 'save-alt',
      label: t('common.save'),
      onPress: () => runThunk(saveMedia(message)),
    },
    {
      icon: 'share',
      label: t('common.share'),
      onPress: () => runThunk(shareMedia(message)),
    },
  ];
  const barActions = isShortWindow
    ? [zoomAction, ...exportActions]
    : [zoomAction];
  const barButtons = barActions.map((action, index) => (
    <IconButton key={index} variant="header" {...action} />
  ));
  const footer = !isShortWindow && (
    <ButtonRow>
      {exportActions.map(action => (
        <RowButton key={action.icon} variant="secondary" {...action} />
      ))}
    </ButtonRow>
  );

  return (
    <ThemeProvider
      theme={theme => createTheme({...theme, paletteIndex, isDark: true})}
    >
      <ScreenLayout
        title={message.isOwn ? t('common.you') : senderLabel}
        subtitle={`${formatDay(createdAt)} · ${formatTime(createdAt)}`}
        actions={!isUnreadable && barButtons}
        footer={!isUnreadable && footer}
      >
        {isUnreadable ? (
          <ErrorState message={t('errors.IMAGE_UNREADABLE')} />
        ) : (
          <Frame
            accessible
            role="img"
            aria-label={t('messages.kinds.photo')}
            {...zoom.frameProps}
          >
            <Animated.Image
              source={{uri}}
              resizeMode="contain"
              // Android would otherwise decode it at the size of the frame.
              resizeMethod="scale"
              style={[PHOTO_STYLE, {transform: zoom.transform}]}
              onError={() => setIsUnreadable(true)}
            />
          </Frame>
        )}
      </ScreenLayout>
    </ThemeProvider>
  );
};

const PHOTO_STYLE = {width: '100%', height: '100%'};

const Frame = styled.View`
  flex: 1;
  overflow: hidden;
`;

const ButtonRow = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  gap: 12px;
`;

const RowButton = styled(PillButton)`
  flex-grow: 1;
  min-width: 120px;
`;

export default PhotoViewerScreen;
