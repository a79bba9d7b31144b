import {ActivityIndicator} from 'react-native';
import styled, {useTheme} from 'styled-components/native';

import {useRowDensity} from '../hooks/useRowDensity';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const VARIANTS = {
  primary: {tone: 'onPrimary', fill: 'primary'},
  secondary: {tone: 'accent', fill: 'accentContainer'},
  text: {tone: 'accent'},
  danger: {tone: 'onPrimary', fill: 'dangerFill'},
  inverse: {tone: 'dangerFill', fill: 'onPrimary'},
  inverseOutline: {tone: 'onPrimary', hasBorder: true},
  inverseText: {tone: 'onPrimary'},
};

const PillButton = ({
  label,
  icon,
  variant = 'primary',
  isCompact,
  isLoading,
  disabled,
  ...touchableProps
}) => {
  const {colors} = useTheme();
  const {fitsIcon} = useRowDensity();
  const {tone} = VARIANTS[variant];
  return (
    <Pill
      label={label}
      aria-busy={isLoading}
      disabled={Boolean(disabled || isLoading)}
      hitSlop={isCompact ? 4 : 0}
      $variant={VARIANTS[variant]}
      $isCompact={isCompact}
      $isDimmed={disabled}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator color={colors[tone]} />}
      {icon && fitsIcon && !isLoading && (
        <Icon name={icon} size={isCompact ? 18 : 20} tone={tone} />
      )}
      <Label
        variant="label"
        size={isCompact ? 14 : 16}
        tone={tone}
        isBold
        isCentered
      >
        {label}
      </Label>
    </Pill>
  );
};

const Pill = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: ${({$isCompact}) => ($isCompact ? 40 : 52)}px;
  min-width: 64px;
  max-width: 100%;
  padding: ${({$isCompact}) => ($isCompact ? '6px 16px' : '8px 20px')};
  border-radius: 28px;
  opacity: ${({$isDimmed}) => ($isDimmed ? 0.45 : 1)};
  background-color: ${({theme, $variant}) =>
    theme.colors[$variant.fill] ?? 'transparent'};
  border-width: ${({$variant}) => ($variant.hasBorder ? 1.5 : 0)}px;
  border-color: ${({theme}) => theme.colors.onPrimary};
`;

const Label = styled(AppText)`
  flex-shrink: 1;
`;

export default PillButton;
