import styled from 'styled-components/native';

import {clampValue} from '../../utils/numbers';

/** `progress` is 0-1. */
const ProgressBar = ({progress, tone = 'accent', label}) => {
  const percent = Math.round(clampValue(progress, 0, 1) * 100);
  return (
    <Bar
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <Track $tone={tone} />
      <Fill $tone={tone} style={{width: `${percent}%`}} />
    </Bar>
  );
};

const Bar = styled.View`
  flex-direction: row;
  height: 4px;
  overflow: hidden;
  border-radius: 2px;
`;

const Fill = styled.View`
  height: 4px;
  border-radius: 2px;
  background-color: ${({theme, $tone}) => theme.colors[$tone]};
`;

const Track = styled(Fill)`
  position: absolute;
  width: 100%;
  opacity: 0.3;
`;

export default ProgressBar;
