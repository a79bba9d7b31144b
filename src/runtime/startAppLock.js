import {setForeground, setLockState} from '../redux/appSlice';
import {SECOND_MS} from '../utils/time';
import {watchState} from './watchState';

const LOCK_DELAY_MS = 30 * SECOND_MS;

/** Tracks the foreground, and locks on launch and after 30 s away. */
export const startAppLock = ({services: {system, clock}, store}) => {
  let leftAtMs = null;
  let cancelLockTimer = null;

  const lockIfEnabled = () => {
    if (store.getState().settings.lock) {
      store.dispatch(setLockState(true));
    }
  };

  // The timer covers the content while the app is away, so none flashes on
  // return. The elapsed time decides if deep sleep delayed the timer.
  const handleForegroundChange = isForeground => {
    if (isForeground) {
      cancelLockTimer?.();
      if (
        leftAtMs !== null &&
        clock.getMonotonicMs() - leftAtMs >= LOCK_DELAY_MS
      ) {
        lockIfEnabled();
      }
      leftAtMs = null;
    } else if (leftAtMs === null) {
      leftAtMs = clock.getMonotonicMs();
      cancelLockTimer = clock.startTimer(LOCK_DELAY_MS, lockIfEnabled);
    }
    store.dispatch(setForeground(isForeground));
  };

  lockIfEnabled();
  handleForegroundChange(system.isForeground());
  system.on('foregroundChanged', handleForegroundChange);
  // A recents thumbnail would show the chats that the lock hides.
  watchState(
    store,
    ({settings}) => settings.hideRecents || settings.lock,
    system.setRecentsHidden,
  );
};
