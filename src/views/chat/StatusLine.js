import styled from 'styled-components/native';

import AppText from '../kit/AppText';
import Icon from '../kit/Icon';

/** A passing remark above the composer. `children` is its action. */
const StatusLine = ({icon, text, children}) => (
  <Row aria-live="polite">
    {icon && <Icon name={icon} size={16} />}
    <Text variant="secondary" tone="secondaryText" maxScale={1.3}>
      {text}
    </Text>
    {children}
  </Row>
);

const Row = styled.View`
  flex-direction: row;
  align-items: center;
  gap: 6px;
  padding: 4px 14px 2px;
`;

const Text = styled(AppText)`
  flex: 1;
`;

export default StatusLine;
