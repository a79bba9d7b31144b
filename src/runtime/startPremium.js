import {recheckPremium} from '../redux/premiumThunks';
import {watchState} from './watchState';

const selectCanRecheck = state =>
  state.app.isForeground && state.checks.deviceState.hasInternet;

/** Rechecks the purchase on launch, on resume and when the internet returns. */
export const startPremium = ({store, logger}) =>
  watchState(store, selectCanRecheck, canRecheck => {
    if (canRecheck) {
      store.dispatch(recheckPremium()).catch(logger.logErrorIn('premium'));
    }
  });
