import {IDENTITY_SECRET_NAME} from '../crypto/identity';
import {CHANNELS_SECRET_NAME} from './channelStorage';

const ERASE_REQUEST_KEY = 'eraseRequest';

/**
 * Marks all data for erasure at the next launch, when nothing else writes. The
 * mark goes last, so an interrupted erasure starts again.
 */
export const requestErasure = ({keyValueStore}) =>
  keyValueStore.setMany({[ERASE_REQUEST_KEY]: 'true'});

export const eraseIfRequested = async ({
  keyValueStore,
  keychain,
  files,
  notifier,
}) => {
  if ((await keyValueStore.getItem(ERASE_REQUEST_KEY)) === null) {
    return;
  }
  await notifier.cancelAll();
  for (const directory of [files.documentDirectory, files.cacheDirectory]) {
    await files.deletePath(directory);
    await files.createDirectory(directory);
  }
  await keychain.deleteSecret(CHANNELS_SECRET_NAME);
  await keychain.deleteSecret(IDENTITY_SECRET_NAME);
  await keyValueStore.clear();
};
