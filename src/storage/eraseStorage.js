import {IDENTITY_SECRET_NAME} from '../crypto/identity';
import {CHANNELS_SECRET_NAME} from './channelStorage';

const ERASE_REQUEST_KEY = 'eraseRequest';

const clearAllStores = async ({keyValueStore, keychain, files, notifier}) => {
  await notifier.cancelAll();
  for (const directory of [files.documentDirectory, files.cacheDirectory]) {
    await files.deletePath(directory);
    await files.createDirectory(directory);
  }
  await keychain.deleteSecret(CHANNELS_SECRET_NAME);
  await keychain.deleteSecret(IDENTITY_SECRET_NAME);
  await keyValueStore.clear();
};

/**
 * Marks all data for erasure at the next launch, when nothing else writes. The
 * mark goes last, so an interrupted erasure starts again. A disk too full for
 * the mark is erased at once.
 */
export const requestErasure = async services => {
  const writeMark = () =>
    services.keyValueStore.setMany({[ERASE_REQUEST_KEY]: 'true'});
  try {
    await writeMark();
  } catch {
    await clearAllStores(services);
    // The data is already gone; the mark only covers writes made since.
    await writeMark().catch(() => {});
  }
};

export const eraseIfRequested = async services => {
  if ((await services.keyValueStore.getItem(ERASE_REQUEST_KEY)) !== null) {
    await clearAllStores(services);
  }
};
