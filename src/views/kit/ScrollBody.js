import styled from 'styled-components/native';

import ScrollPane from './ScrollPane';

/** A scrolling column with the screen margin, centered on wide screens. */
const ScrollBody = ({bottomInset = 0, children, ...paneProps}) => (
  <ScrollPane {...paneProps}>
    <Column $bottomInset={bottomInset}>{children}</Column>
  </ScrollPane>
);

const Column = styled.View`
  flex-grow: 1;
  align-self: center;
  width: 100%;
  max-width: 640px;
  gap: 12px;
  padding: 16px 16px ${({$bottomInset}) => $bottomInset + 16}px;
`;

export default ScrollBody;
