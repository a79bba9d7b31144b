import styled from 'styled-components/native';

import AppText from './AppText';
import Touchable from './Touchable';

const SegmentedControl = ({options, value, onChange, label, style}) => (
  <Track role="radiogroup" aria-label={label} style={style}>
    {options.map(option => {
      const isSelected = option.value === value;
      return (
        <Segment
          key={String(option.value)}
          role="radio"
          label={option.label}
          aria-checked={isSelected}
          hitSlop={4}
          $isSelected={isSelected}
          onPress={() => onChange(option.value)}
        >
          <AppText
            variant="secondary"
            tone={isSelected ? 'text' : 'secondaryText'}
            maxScale={1.3}
            isBold
            isCentered
          >
            {option.label}
          </AppText>
        </Segment>
      );
    })}
  </Track>
);

const Track = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  padding: 4px;
  border-radius: 24px;
  background-color: ${({theme}) => theme.colors.surfaceVariant};
`;

const Segment = styled(Touchable)`
  flex-grow: 1;
  min-height: 40px;
  justify-content: center;
  padding: 2px 10px;
  border-radius: 20px;
  background-color: ${({theme, $isSelected}) =>
    $isSelected ? theme.colors.surface : 'transparent'};
`;

export default SegmentedControl;
