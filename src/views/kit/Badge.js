import styled from 'styled-components/native';

import {useFormat} from '../hooks/useFormat';
import AppText from './AppText';

const MAX_SHOWN_COUNT = 99;

/** A count in a pill. It draws nothing for zero. */
const Badge = ({count, ...viewProps}) => {
  const {formatNumber} = useFormat();
  if (!count) {
    return null;
  }
  return (
    <Pill {...viewProps}>
      <AppText variant="caption" tone="onPrimary" maxScale={1.2} isBold>
        {count > MAX_SHOWN_COUNT
          ? `${formatNumber(MAX_SHOWN_COUNT)}+`
          : formatNumber(count)}
      </AppText>
    </Pill>
  );
};

const Pill = styled.View`
  min-width: 20px;
  height: 20px;
  padding: 0 5px;
  border-radius: 10px;
  align-items: center;
  justify-content: center;
  background-color: ${({theme}) => theme.colors.primary};
`;

export default Badge;
