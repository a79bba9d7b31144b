import {StyleSheet} from 'react-native';

import {normalizeAngle} from '../../../src/sos/geometry';

/** Returns the rotation of the topmost arrow on `screen`, in whole degrees. */
export const getArrowDeg = screen => {
  const arrow = screen
    .getAllByTestId('direction-arrow', {includeHiddenElements: true})
    .at(-1);
  const [{rotate}] = StyleSheet.flatten(arrow.props.style).transform;
  return Math.round(normalizeAngle(parseFloat(rotate)));
};
