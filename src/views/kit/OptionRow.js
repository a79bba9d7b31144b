import Icon from './Icon';
import ListRow from './ListRow';

/** A `ListRow` that is one option of a single choice. */
const OptionRow = ({isSelected, ...rowProps}) => (
  <ListRow
    role="radio"
    aria-checked={isSelected}
    trailing={
      <Icon
        name={isSelected ? 'radio-button-checked' : 'radio-button-unchecked'}
        tone={isSelected ? 'accent' : 'outline'}
      />
    }
    {...rowProps}
  />
);

export default OptionRow;
