import styled from 'styled-components/native';

import SwitchTrack from './SwitchTrack';
import Touchable from './Touchable';

const ToggleSwitch = ({value, onValueChange, ...touchableProps}) => (
  <Target
    role="switch"
    aria-checked={value}
    onPress={() => onValueChange(!value)}
    {...touchableProps}
  >
    <SwitchTrack isOn={value} />
  </Target>
);

const Target = styled(Touchable)`
  padding: 11px 4px;
  border-radius: 24px;
`;

export default ToggleSwitch;
