import styled from 'styled-components/native';

import Notice from '../kit/Notice';

/** A `Notice` that spans the screen, directly under the Home bar. */
const HomeNotice = styled(Notice)`
  border-radius: 0;
`;

export default HomeNotice;
