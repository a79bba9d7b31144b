import styled from 'styled-components/native';

/** `inset` is the space left free at the start, under a row's icon. */
const Divider = ({inset = 0}) => <Line $inset={inset} />;

const Line = styled.View`
  height: 1px;
  margin-start: ${({$inset}) => $inset}px;
  background-color: ${({theme}) => theme.colors.divider};
`;

export default Divider;
