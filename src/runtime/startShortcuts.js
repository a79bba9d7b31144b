import {requestRoute} from '../redux/appSlice';
import {goOffline, goOnline} from '../redux/connectionThunks';
import {startSosCountdown} from '../redux/sosThunks';

const openTab = screen => requestRoute({name: 'Home', params: {screen}});

const LAUNCH_ACTIONS = {
  group: () => openTab('Group'),
  walkie: () => openTab('Walkie'),
  sos: startSosCountdown,
  goOnline,
  goOffline,
};

/** Acts on notification presses, app shortcuts and the quick-settings tile. */
export const startShortcuts = ({
  services: {system, notifier},
  store,
  logger,
}) => {
  const runLaunchAction = async name => {
    if (store.getState().settings.isOnboarded) {
      await store.dispatch(LAUNCH_ACTIONS[name]());
    }
  };

  notifier.on(
    'press',
    ({route}) => route && store.dispatch(requestRoute(route)),
  );
  system.on('launchAction', name =>
    runLaunchAction(name).catch(logger.logErrorIn('shortcut')),
  );
};
