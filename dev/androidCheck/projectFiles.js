import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const ANDROID_MAIN_DIRECTORY = 'android/app/src/main';

export const readProjectFile = filePath =>
  readFileSync(path.join(PROJECT_DIRECTORY, filePath), 'utf8');

/** Returns the project-relative paths of the files under `directory`. */
export const listProjectFiles = (directory, extension = '') =>
  readdirSync(path.join(PROJECT_DIRECTORY, directory), {
    recursive: true,
    withFileTypes: true,
  })
    .filter(entry => entry.isFile() && entry.name.endsWith(extension))
    .map(entry =>
      path.relative(PROJECT_DIRECTORY, path.join(entry.parentPath, entry.name)),
    );

/** Returns the first capture group of each match of `pattern`. */
export const findCaptures = (text, pattern) =>
  [...text.matchAll(pattern)].map(match => match[1]);
