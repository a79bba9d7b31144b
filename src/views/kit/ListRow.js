import {useWindowDimensions, View} from 'react-native';
import styled, {useTheme} from 'styled-components/native';

import AppText from './AppText';
import Icon from './Icon';
import IconTile from './IconTile';
import PremiumMarker from './PremiumMarker';
import Touchable from './Touchable';

const MIN_INLINE_VALUE_WIDTH_DP = 340;

/**
 * A pressable row ends in a chevron unless `trailing` is given, even as null.
 * `isPremium` adds the marker only; `usePremiumGate` guards the action.
 */
const ListRow = ({
  icon,
  leading,
  title,
  subtitle,
  value,
  trailing,
  tone = 'accent',
  isPremium,
  onPress,
  onLongPress,
  ...rowProps
}) => {
  const {width, fontScale} = useWindowDimensions();
  const {textScale} = useTheme();
  const isValueInline =
    width / (textScale * fontScale) >= MIN_INLINE_VALUE_WIDTH_DP;
  const isPressable = Boolean(onPress || onLongPress);
  const detail = subtitle || (isValueInline ? null : value);

  return (
    <Row
      as={isPressable ? Touchable : View}
      {...(isPressable && {onPress, onLongPress})}
      {...rowProps}
    >
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <TextColumn>
        <AppText
          variant="label"
          tone={isPressable && tone === 'danger' ? 'danger' : 'text'}
        >
          {title}
        </AppText>
        {detail ? (
          <AppText variant="secondary" tone="secondaryText">
            {detail}
          </AppText>
        ) : null}
      </TextColumn>
      {isPremium && <PremiumMarker />}
      {value && detail !== value ? (
        <Value variant="secondary" tone="secondaryText">
          {value}
        </Value>
      ) : null}
      {trailing === undefined && onPress ? (
        <Icon name="chevron-right" />
      ) : (
        trailing
      )}
    </Row>
  );
};

const Row = styled.View`
  flex-direction: row;
  align-items: center;
  gap: 12px;
  min-height: 56px;
  padding: 10px 16px;
`;

const TextColumn = styled.View`
  flex: 1;
`;

const Value = styled(AppText)`
  max-width: 35%;
`;

export default ListRow;
