import {execFileSync} from 'node:child_process';
import {existsSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {PROJECT_DIRECTORY, readProjectFile} from './projectFiles';

const MODULES_DIRECTORY = path.join(PROJECT_DIRECTORY, 'node_modules');
const REACT_NATIVE_CLI = path.join(MODULES_DIRECTORY, 'react-native/cli.js');
const HERMESC_PATHS_BY_PLATFORM = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const DEVELOPMENT_DIRECTORIES = ['dev', 'test'];
const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

const runProgram = (program, programArguments) =>
  execFileSync(program, programArguments, {
    cwd: PROJECT_DIRECTORY,
    encoding: 'utf8',
    maxBuffer: MAX_OUTPUT_BYTES,
    stdio: 'pipe',
  });

const runReactNative = (...cliArguments) =>
  runProgram(process.execPath, [REACT_NATIVE_CLI, ...cliArguments]);

const getBundlePath = outputDirectory =>
  path.join(outputDirectory, 'index.android.bundle');

const listNativeDependencies = () =>
  Object.keys(JSON.parse(readProjectFile('package.json')).dependencies).filter(
    name => existsSync(path.join(MODULES_DIRECTORY, name, 'android')),
  );

export const checkAutolinking = () => {
  const {project, dependencies} = JSON.parse(runReactNative('config'));
  const {packageName} = project.android;
  return [
    ...(packageName === 'app.earshot' ? [] : [`packageName=${packageName}`]),
    ...listNativeDependencies()
      .filter(name => !dependencies[name]?.platforms.android)
      .map(name => `${name} is not autolinked`),
  ];
};

export const checkCodegen = outputDirectory => {
  runReactNative(
    'codegen',
    ...['--platform', 'android'],
    ...['--outputPath', path.join(outputDirectory, 'codegen')],
  );
  return [];
};

export const checkReleaseBundle = outputDirectory => {
  const sourceMapPath = `${getBundlePath(outputDirectory)}.map`;
  runReactNative(
    'bundle',
    ...['--platform', 'android'],
    ...['--dev', 'false'],
    ...['--minify', 'false'],
    ...['--entry-file', 'index.js'],
    ...['--bundle-output', getBundlePath(outputDirectory)],
    ...['--sourcemap-output', sourceMapPath],
  );
  return JSON.parse(readFileSync(sourceMapPath, 'utf8'))
    .sources.map(source => path.relative(PROJECT_DIRECTORY, source))
    .filter(source =>
      DEVELOPMENT_DIRECTORIES.includes(source.split(path.sep)[0]),
    )
    .map(source => `The release bundle contains ${source}`);
};

export const checkHermesBytecode = outputDirectory => {
  const bundlePath = getBundlePath(outputDirectory);
  const compilerPath = path.join(
    MODULES_DIRECTORY,
    'hermes-compiler/hermesc',
    HERMESC_PATHS_BY_PLATFORM[process.platform],
  );
  runProgram(compilerPath, [
    ...['-O', '-w', '-emit-binary'],
    ...['-out', `${bundlePath}.hbc`],
    bundlePath,
  ]);
  return [];
};
