import styled from 'styled-components/native';

import AppText from './AppText';
import IconTile from './IconTile';

/** One point of a list of tips or features. */
const IconLine = ({icon, text}) => (
  <Row>
    <IconTile icon={icon} />
    <Sentence variant="secondary">{text}</Sentence>
  </Row>
);

const Row = styled.View`
  flex-direction: row;
  align-items: center;
  gap: 12px;
`;

const Sentence = styled(AppText)`
  flex: 1;
`;

export default IconLine;
