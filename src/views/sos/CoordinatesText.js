import {formatCoordinates} from '../../messaging/formatCoordinates';
import AppText from '../kit/AppText';

// Without the mark, a right-to-left line would swap latitude and longitude.
const LEFT_TO_RIGHT_MARK = '\u200e';

const CoordinatesText = ({position, ...textProps}) => (
  <AppText isTabular {...textProps}>
    {LEFT_TO_RIGHT_MARK + formatCoordinates(position)}
  </AppText>
);

export default CoordinatesText;
