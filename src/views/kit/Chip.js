import styled from 'styled-components/native';

import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const Chip = ({
  label,
  icon,
  leading,
  trailing,
  isSelected,
  ...touchableProps
}) => {
  const tone = isSelected ? 'accent' : 'text';
  return (
    <Outline
      label={label}
      aria-selected={isSelected}
      hitSlop={4}
      $isSelected={isSelected}
      $hasLeading={Boolean(leading)}
      {...touchableProps}
    >
      {leading ?? (icon && <Icon name={icon} size={20} tone={tone} />)}
      <Label variant="secondary" tone={tone} numberOfLines={1} isBold>
        {label}
      </Label>
      {trailing}
    </Outline>
  );
};

const Outline = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 8px;
  min-height: 40px;
  max-width: 288px;
  padding-start: ${({$hasLeading}) => ($hasLeading ? 6 : 14)}px;
  padding-end: 14px;
  border-radius: 24px;
  border-width: 1px;
  border-color: ${({theme: {colors}, $isSelected}) =>
    $isSelected ? colors.accent : colors.divider};
  background-color: ${({theme: {colors}, $isSelected}) =>
    $isSelected ? colors.accentContainer : colors.surface};
`;

const Label = styled(AppText)`
  flex-shrink: 1;
`;

export default Chip;
