import {createNativeError} from '../fakes/createNativeError';
import {startServices} from './support/installAndroid';

const BYTES = Uint8Array.of(1, 2, 3, 4);

const startWithPath = async () => {
  const android = await startServices();
  return {...android, path: `${android.files.documentDirectory}/file`};
};

describe('files', () => {
  test('writes a view at a position, leaving zeros before it', async () => {
    const {files, path} = await startWithPath();

    await files.writeBytes(path, BYTES.subarray(2), 3);

    expect([...(await files.readBytes(path, 0, 99))]).toEqual([0, 0, 0, 3, 4]);
  });

  test('reads the requested range of appended bytes', async () => {
    const {files, path} = await startWithPath();
    await files.appendBytes(path, BYTES);
    await files.appendBytes(path, BYTES);

    expect([...(await files.readBytes(path, 3, 2))]).toEqual([4, 1]);
  });

  test('hashes a file with SHA-256', async () => {
    const {files, path} = await startWithPath();
    await files.appendBytes(path, Uint8Array.of(97, 98, 99));

    expect(await files.hashFile(path)).toBe(
      'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
    );
  });

  test('treats a missing path as empty', async () => {
    const {files, path} = await startWithPath();

    await files.deletePath(path);

    expect(await files.getSize(path)).toBeNull();
    expect(await files.listDirectory(path)).toEqual([]);
  });

  test('lists files without directories', async () => {
    const {files, path} = await startWithPath();
    await files.appendBytes(path, BYTES);
    await files.createDirectory(`${files.documentDirectory}/directory`);

    expect(await files.listDirectory(files.documentDirectory)).toEqual([
      'file',
    ]);
  });

  test('gives a full disk the code ENOSPC', async () => {
    const {files, native, path} = await startWithPath();
    native.RNFSManager.write.mockRejectedValue(
      new Error('write failed: ENOSPC (No space left on device)'),
    );

    await expect(files.writeBytes(path, BYTES, 0)).rejects.toMatchObject({
      code: 'ENOSPC',
    });
  });
});

describe('keychain', () => {
  test('returns a stored secret until it is deleted', async () => {
    const {keychain} = await startServices();

    await keychain.setSecret('identity', 'secret');
    expect(await keychain.getSecret('identity')).toBe('secret');

    await keychain.deleteSecret('identity');
    expect(await keychain.getSecret('identity')).toBeNull();
  });

  test('stores a secret that needs no unlocked screen', async () => {
    const {keychain, native} = await startServices();

    await keychain.setSecret('identity', 'secret');

    const [options] =
      native.RNKeychainManager.setGenericPasswordForOptions.mock.lastCall;
    expect(options.storage).toBe('KeystoreAESGCM_NoAuth');
  });

  test('rejects on a read error instead of reporting no secret', async () => {
    const {keychain, native} = await startServices();
    const error = createNativeError('E_CRYPTO_FAILED');
    native.RNKeychainManager.getGenericPasswordForOptions.mockRejectedValue(
      error,
    );

    await expect(keychain.getSecret('identity')).rejects.toBe(error);
  });
});

test('keyValueStore reads a missing key as null', async () => {
  const {keyValueStore} = await startServices();

  await keyValueStore.setMany({first: '1'});

  expect(await keyValueStore.getMany(['first', 'second'])).toEqual({
    first: '1',
    second: null,
  });
});
