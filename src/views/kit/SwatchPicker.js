import styled from 'styled-components/native';

import Icon from './Icon';
import PremiumMarker from './PremiumMarker';
import Touchable from './Touchable';

/** A grid of `swatches`, each `{color, label, isPremium}`. */
const SwatchPicker = ({
  label,
  swatches,
  columnCount,
  selectedIndex,
  onSelect,
}) => (
  <Grid role="radiogroup" aria-label={label}>
    {swatches.map((swatch, index) => {
      const isSelected = index === selectedIndex;
      return (
        <Cell key={swatch.color} $columnCount={columnCount}>
          <Ring
            role="radio"
            label={swatch.label}
            aria-checked={isSelected}
            onPress={() => onSelect(index)}
            $isSelected={isSelected}
          >
            <Swatch $color={swatch.color}>
              {isSelected && <Icon name="check" size={22} tone="onPrimary" />}
            </Swatch>
          </Ring>
          {swatch.isPremium && <CornerMarker />}
        </Cell>
      );
    })}
  </Grid>
);

const Grid = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  row-gap: 4px;
  margin: 0 -8px;
`;

const Cell = styled.View`
  width: ${({$columnCount}) => Math.floor(1000 / $columnCount) / 10}%;
  align-items: center;
`;

const Ring = styled(Touchable)`
  width: 48px;
  height: 48px;
  padding: 2px;
  border-radius: 24px;
  border-width: 2px;
  border-color: ${({theme, $isSelected}) =>
    $isSelected ? theme.colors.text : 'transparent'};
`;

const Swatch = styled.View`
  flex: 1;
  align-items: center;
  justify-content: center;
  border-radius: 20px;
  background-color: ${({$color}) => $color};
`;

const CornerMarker = styled(PremiumMarker)`
  position: absolute;
  bottom: 0;
  start: 55%;
  pointer-events: none;
`;

export default SwatchPicker;
