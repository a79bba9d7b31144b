import {useTranslation} from 'react-i18next';

import IconButton from '../kit/IconButton';

const PlayButton = ({isPlaying, ...buttonProps}) => {
  const {t} = useTranslation();
  return (
    <IconButton
      icon={isPlaying ? 'pause' : 'play-arrow'}
      label={t(isPlaying ? 'voiceClip.pause' : 'voiceClip.play')}
      size={40}
      {...buttonProps}
    />
  );
};

export default PlayButton;
