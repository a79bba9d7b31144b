import ListRow from './ListRow';
import SwitchTrack from './SwitchTrack';

/** A `ListRow` that is a switch as a whole. */
const SwitchRow = ({value, onValueChange, ...rowProps}) => (
  <ListRow
    role="switch"
    aria-checked={Boolean(value)}
    trailing={<SwitchTrack isOn={value} />}
    onPress={() => onValueChange(!value)}
    {...rowProps}
  />
);

export default SwitchRow;
