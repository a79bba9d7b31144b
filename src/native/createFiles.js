import RNFS from 'react-native-fs';
import {fromByteArray, toByteArray} from 'react-native-quick-base64';
import {AppError} from '../utils/AppError';
import {reportUncaughtError} from './reportUncaughtError';

// react-native-fs names a full disk only in the error's message.
const rethrowWriteError = cause => {
  throw cause.message.includes('ENOSPC')
    ? new AppError('ENOSPC', 'No space left on device', {cause})
    : cause;
};

const getUri = path =>
  `file://${path.split('/').map(encodeURIComponent).join('/')}`;

// react-native-fs has no code for a missing path, and the path can vanish
// between a check and a call. Checking after a failure covers both.
const resolveNullIfMissing = async (path, error) => {
  if (await RNFS.exists(path)) {
    throw error;
  }
  return null;
};

const getSize = path =>
  RNFS.stat(path).then(
    stats => stats.size,
    error => resolveNullIfMissing(path, error),
  );

const listDirectory = async path => {
  const entries = await RNFS.readDir(path).catch(error =>
    resolveNullIfMissing(path, error),
  );
  return (entries ?? []).filter(entry => entry.isFile()).map(({name}) => name);
};

/** The `files` service. */
export const createFiles = () => {
  // The parent directory also holds the keychain's encrypted entries.
  const documentDirectory = `${RNFS.DocumentDirectoryPath}/documents`;
  // Native calls run in order, so this precedes every later call.
  RNFS.mkdir(documentDirectory).catch(reportUncaughtError);

  return {
    documentDirectory,
    cacheDirectory: RNFS.CachesDirectoryPath,
    getUri,
    getSize,
    listDirectory,
    readBytes: async (path, position, byteCount) =>
      toByteArray(await RNFS.read(path, byteCount, position, 'base64')),
    writeBytes: (path, bytes, position) =>
      RNFS.write(path, fromByteArray(bytes), position, 'base64').catch(
        rethrowWriteError,
      ),
    appendBytes: (path, bytes) =>
      RNFS.appendFile(path, fromByteArray(bytes), 'base64').catch(
        rethrowWriteError,
      ),
    hashFile: path => RNFS.hash(path, 'sha256'),
    createDirectory: path => RNFS.mkdir(path),
    moveFile: (from, to) => RNFS.moveFile(from, to).catch(rethrowWriteError),
    copyFile: (from, to) => RNFS.copyFile(from, to).catch(rethrowWriteError),
    deletePath: path =>
      RNFS.unlink(path).catch(error => resolveNullIfMissing(path, error)),
    getFreeBytes: async () => (await RNFS.getFSInfo()).freeSpace,
  };
};
