import {useState} from 'react';

import ActionSheet from '../kit/ActionSheet';
import ListRow from '../kit/ListRow';

/** Shows the current one of `options`, and opens a sheet to choose another. */
const ChoiceRow = ({icon, title, options, value, onChange}) => {
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        value={options.find(option => option.value === value).label}
        onPress={() => setIsChoosing(true)}
      />
      <ActionSheet
        isVisible={isChoosing}
        title={title}
        actions={options.map(option => ({
          label: option.label,
          isSelected: option.value === value,
          onPress: () => onChange(option.value),
        }))}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
};

export default ChoiceRow;
