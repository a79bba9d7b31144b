import {useSelector} from 'react-redux';
import styled from 'styled-components/native';

import {selectVisibleAlerts} from '../../redux/sosSlice';
import AlertsBanner from './AlertsBanner';
import OwnSosBanner from './OwnSosBanner';

/** Keeps every SOS on Home until it ends or is dismissed, in at most two rows. */
const SosBanner = () => {
  const own = useSelector(state => state.sos.own);
  const alerts = useSelector(selectVisibleAlerts);
  if (!own && alerts.length === 0) {
    return null;
  }
  return (
    <Column>
      {own && <OwnSosBanner own={own} />}
      {alerts.length > 0 && <AlertsBanner alerts={alerts} />}
    </Column>
  );
};

const Column = styled.View`
  padding-bottom: 8px;
`;

export default SosBanner;
