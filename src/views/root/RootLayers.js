import {useDispatch, useSelector} from 'react-redux';

import {restartApp} from '../../redux/appThunks';
import ScreenLayer from '../kit/ScreenLayer';
import LockScreen from '../lock/LockScreen';
import RootNavigator from '../navigation/RootNavigator';
import OnboardingFlow from '../onboarding/OnboardingFlow';
import SosOverlay from '../sos/SosOverlay';
import ErrorBoundary from './ErrorBoundary';
import FailureScreen from './FailureScreen';
import LaunchScreen from './LaunchScreen';
import Snackbar from './Snackbar';

/** From back to front: the screens, the lock, SOS and the snackbar. */
const RootLayers = () => {
  const dispatch = useDispatch();
  const launchStatus = useSelector(state => state.app.launchStatus);
  const launchErrorCode = useSelector(state => state.app.launchErrorCode);
  const isLocked = useSelector(state => state.app.isLocked);
  const isOnboarded = useSelector(state => state.settings.isOnboarded);

  if (launchStatus === 'loading') {
    return <LaunchScreen />;
  }
  return (
    <>
      <ScreenLayer layer="content">
        {launchStatus === 'error' ? (
          <FailureScreen
            errorCode={launchErrorCode}
            onRetry={() => dispatch(restartApp())}
          />
        ) : (
          <ErrorBoundary>
            {isOnboarded ? <RootNavigator /> : <OnboardingFlow />}
          </ErrorBoundary>
        )}
      </ScreenLayer>
      {launchStatus === 'ready' && isLocked && <LockScreen />}
      {launchStatus === 'ready' && <SosOverlay />}
      <Snackbar />
    </>
  );
};

export default RootLayers;
