import styled from 'styled-components/native';

import AppText from '../kit/AppText';
import IconButton from '../kit/IconButton';
import ProgressBar from '../kit/ProgressBar';

/** Lies over a photo: one round `action`, and a strip with `text` and `progress`. */
const PhotoOverlay = ({action, text, progress}) => (
  <Layer>
    <Center>{action && <RoundButton tone="onPrimary" {...action} />}</Center>
    <Strip>
      <AppText variant="caption" tone="onPrimary" isTabular>
        {text}
      </AppText>
      {progress !== null && (
        <ProgressBar progress={progress} tone="onPrimary" />
      )}
    </Strip>
  </Layer>
);

const Layer = styled.View.attrs({pointerEvents: 'box-none'})`
  flex-grow: 1;
`;

const Center = styled(Layer)`
  align-items: center;
  justify-content: center;
  padding: 16px 0 8px;
`;

const RoundButton = styled(IconButton)`
  background-color: ${({theme}) => theme.colors.scrim};
`;

const Strip = styled.View.attrs({pointerEvents: 'none'})`
  gap: 4px;
  padding: 6px 10px 8px;
  background-color: ${({theme}) => theme.colors.scrim};
`;

export default PhotoOverlay;
