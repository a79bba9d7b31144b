import {watchState} from './watchState';

/** Calls `onEnabled` each time that the user switches app lock on. */
export const watchLockEnabled = (store, onEnabled) => {
  let wasEnabled = store.getState().settings.lock;
  watchState(
    store,
    state => state.settings.lock,
    isEnabled => {
      if (isEnabled && !wasEnabled) {
        onEnabled();
      }
      wasEnabled = isEnabled;
    },
  );
};
