import {useContext} from 'react';
import {StyleSheet, View} from 'react-native';

import {IsCoveredContext} from '../hooks/useIsCovered';
import {CoverContext, LAYER_NAMES} from './CoverProvider';

/** While covered, a layer stays mounted but is not drawn, touched or read. */
const ScreenLayer = ({layer, children}) => {
  const {topLayerIndex} = useContext(CoverContext);
  const layerIndex = LAYER_NAMES.indexOf(layer);
  const isCovered = topLayerIndex > layerIndex;
  return (
    <IsCoveredContext value={isCovered}>
      <View
        aria-hidden={isCovered}
        collapsable={false}
        style={[
          StyleSheet.absoluteFill,
          {zIndex: layerIndex},
          isCovered && COVERED_STYLE,
        ]}
      >
        {children}
      </View>
    </IsCoveredContext>
  );
};

const COVERED_STYLE = {opacity: 0, pointerEvents: 'none'};

export default ScreenLayer;
