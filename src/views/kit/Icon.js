import {MaterialIcons} from '@react-native-vector-icons/material-icons/static';
import {useTheme} from 'styled-components/native';

const DIRECTIONAL_ICONS = new Set([
  'arrow-back',
  'arrow-forward',
  'chevron-left',
  'chevron-right',
  'logout',
  'open-in-new',
  'reply',
  'send',
  'schedule-send',
]);

/** A decorative Material icon: its control or its text carries the label. */
const Icon = ({name, size = 24, tone = 'secondaryText', color, style}) => {
  const theme = useTheme();
  const isMirrored = theme.isRightToLeft && DIRECTIONAL_ICONS.has(name);
  return (
    <MaterialIcons
      aria-hidden
      name={name}
      size={size}
      color={color ?? theme.colors[tone]}
      style={[isMirrored && MIRRORED_STYLE, style]}
    />
  );
};

const MIRRORED_STYLE = {transform: [{scaleX: -1}]};

export default Icon;
