import path from 'node:path';
import {
  ANDROID_MAIN_DIRECTORY,
  findCaptures,
  listProjectFiles,
  readProjectFile,
} from './projectFiles';

const RESOURCE_DIRECTORIES = [
  `${ANDROID_MAIN_DIRECTORY}/res`,
  'src/assets/res',
];
const RESOURCE_FILE_NAME_PATTERN = /^[a-z][a-z0-9_]*\.(png|ttf|wav|xml)$/;
const RESOURCE_TYPES = 'color|drawable|font|mipmap|raw|string|style|xml';
const RESOURCE_REFERENCE_PATTERN = new RegExp(
  `(?:@|(?<!android\\.)\\bR\\.)((?:${RESOURCE_TYPES})[./]\\w+)`,
  'g',
);
// AppCompat defines the resources that React Native's text field background uses.
const LIBRARY_RESOURCE_PATTERN = /\/abc_/;

const listResourceNames = filePath => {
  const [type, qualifier] = path.basename(path.dirname(filePath)).split('-');
  if (type !== 'values') {
    return [`${type}/${path.parse(filePath).name}`];
  }
  const values = readProjectFile(filePath).matchAll(/<(\w+) name="(\w+)"/g);
  return qualifier ? [] : [...values].map(([, tag, name]) => `${tag}/${name}`);
};

const findResourceProblems = sourcePaths => {
  const resourcePaths = RESOURCE_DIRECTORIES.flatMap(directory =>
    listProjectFiles(directory),
  );
  const names = resourcePaths.flatMap(listResourceNames);
  const findMissingNames = filePath =>
    findCaptures(readProjectFile(filePath), RESOURCE_REFERENCE_PATTERN)
      .map(reference => reference.replace('.', '/'))
      .filter(name => !names.includes(name))
      .filter(name => !LIBRARY_RESOURCE_PATTERN.test(name))
      .map(name => `${filePath} refers to the missing resource ${name}`);
  return [
    ...resourcePaths
      .filter(file => !RESOURCE_FILE_NAME_PATTERN.test(path.basename(file)))
      .map(file => `${file} is not a valid resource file name`),
    ...sourcePaths.flatMap(findMissingNames),
  ];
};

const listDeclarations = source => {
  const [packageName] = findCaptures(source, /^package (\S+)/gm);
  return findCaptures(
    source,
    /^(?:abstract |const )?(?:class|object|fun|val) (?:\w+\.)?(\w+)/gm,
  ).map(name => `${packageName}.${name}`);
};

const findSymbolProblems = kotlinPaths => {
  const sources = kotlinPaths.map(readProjectFile);
  const declarations = ['app.earshot.R', ...sources.flatMap(listDeclarations)];
  const manifest = readProjectFile(
    `${ANDROID_MAIN_DIRECTORY}/AndroidManifest.xml`,
  );
  return [
    ...findCaptures(sources.join('\n'), /^import (app\.earshot\S+)/gm),
    ...findCaptures(manifest, /android:name="(\.[\w.]+)"/g).map(
      name => `app.earshot${name}`,
    ),
  ]
    .filter(name => !declarations.includes(name))
    .map(name => `No Kotlin file declares ${name}`);
};

/** Resolves the project's own Kotlin imports, manifest classes and resources. */
export const checkAndroidSources = () => {
  const kotlinPaths = listProjectFiles(ANDROID_MAIN_DIRECTORY, '.kt');
  const xmlPaths = listProjectFiles(ANDROID_MAIN_DIRECTORY, '.xml');
  return [
    ...findSymbolProblems(kotlinPaths),
    ...findResourceProblems([...kotlinPaths, ...xmlPaths]),
  ];
};
