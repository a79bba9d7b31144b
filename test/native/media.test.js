import {existsSync, readdirSync, readFileSync, writeFileSync} from 'node:fs';
import {createNativeError} from '../fakes/createNativeError';
import {installAndroid, startServices} from './support/installAndroid';

const PICKER_COPY_PREFIX = 'rn_image_picker_lib_temp_';
const CANCELLATION = createNativeError('OPERATION_CANCELED');

const listCachedFiles = ({cacheDirectory}) =>
  readdirSync(cacheDirectory, {recursive: true, withFileTypes: true})
    .filter(entry => entry.isFile())
    .map(entry => `${entry.parentPath}/${entry.name}`);

const startWithFile = async name => {
  const android = await startServices();
  const path = `${android.files.documentDirectory}/stored`;
  writeFileSync(path, 'content');
  return {...android, file: {path, name, mimeType: 'text/plain'}};
};

const startWithPickedDocument = async size => {
  const android = await startWithFile('notes.txt');
  android.native.RNDocumentPicker.pick.mockResolvedValue([
    {
      uri: `content://${android.file.path}`,
      name: 'a.txt',
      type: null,
      nativeType: null,
      size,
    },
  ]);
  return android;
};

describe('pickers', () => {
  test('keeps one copy of a picked photo', async () => {
    const {pickers, files, native} = await startServices();
    const prefix = `${files.cacheDirectory}/${PICKER_COPY_PREFIX}`;
    native.ImagePicker.launchImageLibrary.mockImplementation((_, respond) => {
      writeFileSync(`${prefix}1.jpg`, 'GPS');
      writeFileSync(`${prefix}2.jpg`, 'GPS');
      respond({assets: [{uri: `file://${prefix}1.jpg`}]});
    });

    const {path} = await pickers.pickPhoto();

    expect(listCachedFiles(files)).toEqual([path]);
  });

  test('deletes copies that an earlier process left', async () => {
    const android = installAndroid();
    const cacheDirectory = android.native.RNFSManager.RNFSCachesDirectoryPath;
    writeFileSync(`${cacheDirectory}/${PICKER_COPY_PREFIX}1.jpg`, 'GPS');

    const {files} = await startServices(android);

    expect(listCachedFiles(files)).toEqual([]);
  });

  test('resolves null for a cancelled camera', async () => {
    const {pickers, native} = await startServices();
    native.ImagePicker.launchCamera.mockImplementation((_, respond) =>
      respond({didCancel: true}),
    );

    expect(await pickers.takePhoto()).toBeNull();
  });

  test('rejects a camera without permission', async () => {
    const {pickers, native} = await startServices();
    native.RNPermissions.statuses['android.permission.CAMERA'] = 'denied';

    await expect(pickers.takePhoto()).rejects.toMatchObject({
      code: 'CAMERA_DENIED',
    });
  });

  test('copies a document at the limit into the cache', async () => {
    const {pickers} = await startWithPickedDocument(7);

    const {path, ...metadata} = await pickers.pickFile({maxBytes: 7});

    expect(readFileSync(path, 'utf8')).toBe('content');
    expect(metadata).toEqual({
      name: 'a.txt',
      mimeType: 'application/octet-stream',
      sizeBytes: 7,
    });
  });

  test('does not copy a video over the limit', async () => {
    const {pickers, native} = await startWithPickedDocument(7);

    const {path} = await pickers.pickVideo({maxBytes: 6});

    expect(path).toBeNull();
    expect(native.RNFSManager.copyFile).not.toHaveBeenCalled();
  });

  test('discards a document of unknown size that is over the limit', async () => {
    const {pickers, files} = await startWithPickedDocument(null);

    const {path} = await pickers.pickFile({maxBytes: 6});

    expect(path).toBeNull();
    expect(listCachedFiles(files)).toEqual([]);
  });

  test('resolves null for a cancelled document picker', async () => {
    const {pickers, native} = await startServices();
    native.RNDocumentPicker.pick.mockRejectedValue(CANCELLATION);

    expect(await pickers.pickFile({maxBytes: 6})).toBeNull();
  });
});

describe('imageResizer', () => {
  const OPTIONS = {maxSidePx: 1280, quality: 80};

  test('asks for a downscaled JPEG without metadata, by URI', async () => {
    const {imageResizer, native} = await startServices();
    const {createResizedImage} = native.ImageResizer;
    createResizedImage.mockResolvedValue({});

    await imageResizer.resizeToJpeg('/a', OPTIONS);

    expect(createResizedImage.mock.calls).toEqual([
      ['file:///a', 1280, 1280, 'JPEG', 80, 'contain', true, 0, null, false],
    ]);
  });

  test('gives a corrupt image the code IMAGE_UNREADABLE', async () => {
    const {imageResizer, native} = await startServices();
    native.ImageResizer.createResizedImage.mockRejectedValue(
      new Error('Unable to load source image from path'),
    );

    await expect(
      imageResizer.resizeToJpeg('/a', OPTIONS),
    ).rejects.toMatchObject({code: 'IMAGE_UNREADABLE'});
  });
});

describe('sharing', () => {
  test('shares a copy under a name with URI syntax', async () => {
    const {sharing, native, file} = await startWithFile('Route #2?.txt');
    native.RNShare.open.mockResolvedValue({success: true});

    await sharing.shareFile(file);

    const [{url}] = native.RNShare.open.mock.lastCall;
    expect(url).toMatch(/\/Route%20%232%3F\.txt$/);
    expect(readFileSync(new URL(url), 'utf8')).toBe('content');
  });

  test('resolves false for a dismissed share sheet', async () => {
    const {sharing, native, file} = await startWithFile('notes.txt');
    native.RNShare.open.mockResolvedValue({success: false});

    expect(await sharing.shareFile(file)).toBe(false);
  });

  test.each(['../../escape', '..', ''])(
    'keeps the name "%s" inside the outgoing directory',
    async name => {
      const {sharing, native, file} = await startWithFile(name);

      await sharing.openFile(file);

      const [path] = native.EarshotIntent.viewFile.mock.lastCall;
      expect(path).toMatch(/\/cache\/outgoing\/[\w-]+\/[^/]*_[^/]*$/);
    },
  );

  test('deletes its copy after 30 minutes', async () => {
    const {sharing, native, file, advanceTime} = await startWithFile('a.txt');
    await sharing.openFile(file);
    const [path] = native.EarshotIntent.viewFile.mock.lastCall;

    await advanceTime(30 * 60 * 1000);

    expect(existsSync(path)).toBe(false);
  });

  test('resolves false for a cancelled save', async () => {
    const {sharing, native, file} = await startWithFile('notes.txt');
    native.RNDocumentPicker.saveDocument.mockRejectedValue(CANCELLATION);

    expect(await sharing.saveFile(file)).toBe(false);
  });

  test('rejects a save that the library reports only in its result', async () => {
    const {sharing, native, file} = await startWithFile('notes.txt');
    native.RNDocumentPicker.writeDocuments.mockResolvedValue([
      {error: 'No output stream'},
    ]);

    await expect(sharing.saveFile(file)).rejects.toThrow('No output stream');
  });
});
