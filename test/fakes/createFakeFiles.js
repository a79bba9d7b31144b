import {encodeBase64} from '../../src/utils/bytes';
import {createNativeError} from './createNativeError';

const DEFAULT_FREE_BYTES = 8e9;

const getParentPath = path => path.slice(0, path.lastIndexOf('/'));

/** The `files` service in memory. Tests set `freeBytes` to fill the disk. */
export const createFakeFiles = ({crypto, contents = new Map()}) => {
  const directories = new Set(['/documents', '/cache']);
  [...contents.keys()].forEach(path => directories.add(getParentPath(path)));

  const getContent = path => {
    if (!contents.has(path)) {
      throw createNativeError('ENOENT');
    }
    return contents.get(path);
  };

  const setContent = (path, bytes) => {
    if (!directories.has(getParentPath(path))) {
      throw createNativeError('ENOENT');
    }
    contents.set(path, bytes);
  };

  // The backing buffer doubles, so that appending chunks stays linear.
  const resizeContent = (content, byteCount) => {
    if (byteCount <= content.buffer.byteLength) {
      return new Uint8Array(content.buffer, 0, byteCount);
    }
    const capacity = Math.max(byteCount, content.length * 2);
    const resized = new Uint8Array(new ArrayBuffer(capacity), 0, byteCount);
    resized.set(content);
    return resized;
  };

  const writeBytes = async (path, bytes, position) => {
    const content = contents.get(path) ?? new Uint8Array(0);
    const byteCount = Math.max(content.length, position + bytes.length);
    if (byteCount - content.length > files.freeBytes) {
      throw createNativeError('ENOSPC');
    }
    const resized = resizeContent(content, byteCount);
    resized.set(bytes, position);
    setContent(path, resized);
  };

  const files = {
    contents,
    freeBytes: DEFAULT_FREE_BYTES,
    documentDirectory: '/documents',
    cacheDirectory: '/cache',
    getUri: path =>
      `data:image/jpeg;base64,${encodeBase64(
        contents.get(path) ?? new Uint8Array(0),
      )}`,
    readBytes: async (path, position, byteCount) =>
      getContent(path).slice(position, position + byteCount),
    writeBytes,
    appendBytes: (path, bytes) =>
      writeBytes(path, bytes, contents.get(path)?.length ?? 0),
    getSize: async path => contents.get(path)?.length ?? null,
    hashFile: async path =>
      crypto.createHash('sha256').update(getContent(path)).digest('hex'),
    createDirectory: async path => {
      for (let parent = path; parent; parent = getParentPath(parent)) {
        directories.add(parent);
      }
    },
    listDirectory: async directory =>
      [...contents.keys()]
        .filter(path => getParentPath(path) === directory)
        .map(path => path.slice(directory.length + 1)),
    moveFile: async (from, to) => {
      setContent(to, getContent(from));
      contents.delete(from);
    },
    copyFile: async (from, to) => {
      const content = getContent(from);
      contents.delete(to);
      await writeBytes(to, content, 0);
    },
    deletePath: async root => {
      for (const paths of [contents, directories]) {
        [...paths.keys()]
          .filter(path => path === root || path.startsWith(`${root}/`))
          .forEach(path => paths.delete(path));
      }
    },
    getFreeBytes: async () => files.freeBytes,
  };
  return files;
};
