import {refreshChecks} from '../redux/checksThunks';

/** Keeps the connection check current, also after a visit to system settings. */
export const startChecks = async ({
  services: {system, nearby},
  store,
  logger,
}) => {
  const updateChecks = () =>
    store.dispatch(refreshChecks()).catch(logger.logErrorIn('checks'));

  system.on(
    'foregroundChanged',
    isForeground => isForeground && updateChecks(),
  );
  system.on('deviceStateChanged', updateChecks);
  nearby.on('radioStateChanged', updateChecks);
  await updateChecks();
};
