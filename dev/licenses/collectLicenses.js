import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

import nativeLibraries from './nativeLibraries.json';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
// Packages that libraries depend on only to build, test or debug.
const BUILD_TOOL_PATTERN =
  /^(@babel\/(?!runtime)|@jest\/|@types\/|@react-native\/(codegen|community-cli-plugin|gradle-plugin)|babel-|jest-|metro(?!-runtime)|(commander|hermes-compiler|patch-package|plist|react-devtools-core|tinyglobby|ws|yargs)$)/;
const LICENSE_FILE_PATTERN = /^(licen[cs]e|copying|notice)/i;

const readText = (...segments) =>
  readFileSync(path.join(PROJECT_DIRECTORY, ...segments), 'utf8');

/** Finds the lockfile key of `name` as Node resolves it from `parentKey`. */
const resolveLockKey = (lockEntries, parentKey, name) => {
  const key = path.posix.join(parentKey, 'node_modules', name);
  return lockEntries[key] || parentKey === '.'
    ? key
    : resolveLockKey(lockEntries, path.posix.dirname(parentKey), name);
};

const listShippedKeys = lockEntries => {
  const keys = new Set(['']);
  for (const key of keys) {
    Object.keys(lockEntries[key].dependencies ?? {})
      .filter(name => !BUILD_TOOL_PATTERN.test(name))
      .forEach(name => keys.add(resolveLockKey(lockEntries, key || '.', name)));
  }
  return [...keys].slice(1);
};

const describePackage = key => {
  const {name, license, licenses, author} = JSON.parse(
    readText(key, 'package.json'),
  );
  const licenseName = license ?? licenses[0].type;
  const texts = readdirSync(path.join(PROJECT_DIRECTORY, key), {
    withFileTypes: true,
  })
    .filter(entry => entry.isFile() && LICENSE_FILE_PATTERN.test(entry.name))
    .map(entry => readText(key, entry.name));
  const declaration = [name, author?.name ?? author, `License: ${licenseName}`];
  return {
    name,
    license: licenseName,
    text: (texts.length > 0 ? texts : declaration.filter(Boolean)).join('\n\n'),
  };
};

const describeNativeLibrary = ({name, license, licenseFile, url}) => ({
  name,
  license,
  text: licenseFile
    ? readText(licenseFile)
    : `${name}\n\nLicense: ${license}\n\n${url}`,
});

// License files are wrapped for terminals; a phone wraps them again.
const unwrapParagraphs = text =>
  text
    .trim()
    .split(/\s*\n\s*\n\s*/)
    .map(paragraph => paragraph.replace(/\s+/g, ' '))
    .join('\n\n');

/** Returns the shipped libraries, with each distinct license text stored once. */
export const collectLicenses = () => {
  const {packages: lockEntries} = JSON.parse(readText('package-lock.json'));
  const librariesByName = new Map(
    [
      ...listShippedKeys(lockEntries).map(describePackage),
      ...nativeLibraries.map(describeNativeLibrary),
    ].map(library => [
      library.name,
      {...library, text: unwrapParagraphs(library.text)},
    ]),
  );
  const libraries = [...librariesByName.values()].sort((first, second) =>
    first.name.localeCompare(second.name, 'en'),
  );
  const texts = [...new Set(libraries.map(({text}) => text))];
  return {
    packages: libraries.map(({name, license, text}) => ({
      name,
      license,
      textIndex: texts.indexOf(text),
    })),
    texts,
  };
};
