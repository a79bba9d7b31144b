import {createHash} from 'node:crypto';
import fs from 'node:fs';
import {createNativeError} from '../../fakes/createNativeError';

const decodeBase64 = text => Buffer.from(text, 'base64');

// Several methods of the library parse their path as a URI.
const parseAsUri = path => path.replace(/^content:\/\//, '').split(/[#?]/)[0];

const requireExistence = (path, code) => {
  if (!fs.existsSync(path)) {
    throw createNativeError(code);
  }
  return path;
};

const describeFile = path => ({
  path,
  name: path.split('/').at(-1),
  size: fs.statSync(path).size,
  type: fs.statSync(path).isDirectory() ? 1 : 0,
});

const readFile = path => fs.readFileSync(requireExistence(path, 'ENOENT'));

/** The patched native module of react-native-fs, on a real directory. */
export const createFileSystemModule = rootDirectory => {
  fs.mkdirSync(`${rootDirectory}/cache`, {recursive: true});
  return {
    RNFSFileTypeRegular: 0,
    RNFSFileTypeDirectory: 1,
    RNFSDocumentDirectoryPath: `${rootDirectory}/files`,
    RNFSCachesDirectoryPath: `${rootDirectory}/cache`,
    exists: async path => fs.existsSync(path),
    getFSInfo: async () => ({freeSpace: 8e9}),
    mkdir: async path => {
      fs.mkdirSync(path, {recursive: true});
    },
    stat: async path => describeFile(requireExistence(path, 'EUNSPECIFIED')),
    readDir: async path =>
      fs
        .readdirSync(requireExistence(path, 'EUNSPECIFIED'))
        .map(name => describeFile(`${path}/${name}`)),
    unlink: async path =>
      fs.rmSync(requireExistence(path, 'EUNSPECIFIED'), {recursive: true}),
    read: async (path, length, position) =>
      readFile(parseAsUri(path)).toString(
        'base64',
        position,
        position + length,
      ),
    write: jest.fn(async (path, base64, position) => {
      const bytes = decodeBase64(base64);
      const descriptor = fs.openSync(path, fs.existsSync(path) ? 'r+' : 'w');
      fs.writeSync(descriptor, bytes, 0, bytes.length, position);
      fs.closeSync(descriptor);
    }),
    appendFile: async (path, base64) =>
      fs.appendFileSync(parseAsUri(path), decodeBase64(base64)),
    hash: async (path, algorithm) =>
      createHash(algorithm).update(readFile(path)).digest('hex'),
    moveFile: async (from, to) => fs.renameSync(from, to),
    copyFile: jest.fn(async (from, to) =>
      fs.writeFileSync(parseAsUri(to), readFile(parseAsUri(from))),
    ),
  };
};
