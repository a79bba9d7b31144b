import {useSelector} from 'react-redux';

import {selectOpenAlert, setSosStatusOpen} from '../../redux/sosSlice';
import {cancelSosCountdown, closeAlert} from '../../redux/sosThunks';
import {useRunThunk} from '../hooks/useRunThunk';
import ScreenCover from '../kit/ScreenCover';
import EndedAlert from './EndedAlert';
import IncomingAlert from './IncomingAlert';
import OwnSosStatus from './OwnSosStatus';
import SosCountdown from './SosCountdown';

// The countdown comes first, so that it can always be cancelled.
const getTopView = ({secondsLeft, alert, own}) => {
  if (secondsLeft !== null) {
    return {
      element: <SosCountdown secondsLeft={secondsLeft} />,
      backAction: cancelSosCountdown(),
    };
  }
  if (alert) {
    const AlertView = alert.isActive ? IncomingAlert : EndedAlert;
    return {
      element: <AlertView key={alert.senderId} alert={alert} />,
      backAction: closeAlert(),
    };
  }
  return (
    own && {
      element: <OwnSosStatus own={own} />,
      backAction: setSosStatusOpen(false),
    }
  );
};

/** Everything about SOS that takes the whole screen, above the app lock too. */
const SosOverlay = () => {
  const runThunk = useRunThunk();
  const view = getTopView({
    secondsLeft: useSelector(state => state.sos.secondsLeft),
    alert: useSelector(selectOpenAlert),
    own: useSelector(({sos}) => (sos.isStatusOpen ? sos.own : null)),
  });

  return (
    view && (
      <ScreenCover onBack={() => runThunk(view.backAction)}>
        {view.element}
      </ScreenCover>
    )
  );
};

export default SosOverlay;
