import {View} from 'react-native';
import styled from 'styled-components/native';

import {useRowDensity} from '../hooks/useRowDensity';
import AppText from './AppText';
import Icon from './Icon';
import IconTile from './IconTile';
import PremiumMarker from './PremiumMarker';
import Touchable from './Touchable';

/**
 * A pressable row ends in a chevron unless `trailing` is given, even as null.
 * `value` and `action` (a button) move under the text when space is short.
 * `isPremium` adds the marker only; `usePremiumGate` guards the action.
 */
const ListRow = ({
  icon,
  leading,
  title,
  subtitle,
  value,
  action,
  trailing,
  tone = 'accent',
  isPremium,
  onPress,
  ...rowProps
}) => {
  const {fitsValue, fitsIcon} = useRowDensity();
  const isPressable = Boolean(onPress);
  const extras = (value || action) && (
    <Extras $isInline={fitsValue}>
      {value ? (
        <AppText variant="secondary" tone="secondaryText">
          {value}
        </AppText>
      ) : null}
      {action ? <Action $isInline={fitsValue}>{action}</Action> : null}
    </Extras>
  );

  return (
    <Row
      as={isPressable ? Touchable : View}
      {...(isPressable && {onPress})}
      {...rowProps}
    >
      {leading ?? (icon && fitsIcon && <IconTile icon={icon} tone={tone} />)}
      <TextColumn>
        <AppText
          variant="label"
          android_hyphenationFrequency={fitsIcon ? 'none' : 'normal'}
          tone={isPressable && tone === 'danger' ? 'danger' : 'text'}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="secondary" tone="secondaryText">
            {subtitle}
          </AppText>
        ) : null}
        {extras && !fitsValue ? extras : null}
      </TextColumn>
      {isPremium && <PremiumMarker />}
      {extras && fitsValue ? extras : null}
      {trailing === undefined && onPress && fitsIcon ? (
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

const Extras = styled.View`
  align-items: flex-start;
  max-width: ${({$isInline}) => ($isInline ? 40 : 100)}%;
`;

const Action = styled.View`
  margin-top: ${({$isInline}) => ($isInline ? 0 : 8)}px;
`;

export default ListRow;
