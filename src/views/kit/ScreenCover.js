import {useContext, useLayoutEffect} from 'react';
import {Keyboard} from 'react-native';

import {useBackButton} from '../hooks/useBackButton';
import {CoverContext, LAYER_NAMES} from './CoverProvider';
import ScreenLayer from './ScreenLayer';

/**
 * While mounted, covers the whole app: it hides the content with its sheets,
 * dialogs and keyboard, and takes the hardware back button.
 */
const ScreenCover = ({layer = 'sos', onBack, children}) => {
  const {topLayerIndex, addCover} = useContext(CoverContext);
  const layerIndex = LAYER_NAMES.indexOf(layer);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return addCover(layerIndex);
  }, [addCover, layerIndex]);
  useBackButton(topLayerIndex === layerIndex, onBack);

  return <ScreenLayer layer={layer}>{children}</ScreenLayer>;
};

export default ScreenCover;
