import styled from 'styled-components/native';

import AppText from '../../kit/AppText';
import Icon from '../../kit/Icon';

/** A centered remark between messages, such as the day. */
const CaptionLine = ({icon, text}) => (
  <Row>
    {icon && <Icon name={icon} size={14} />}
    <Caption variant="caption" tone="secondaryText" isBold isCentered>
      {text}
    </Caption>
  </Row>
);

const Row = styled.View`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: 4px;
  padding: 10px 16px 2px;
`;

const Caption = styled(AppText)`
  flex-shrink: 1;
`;

export default CaptionLine;
