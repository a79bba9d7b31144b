import {
  ANDROID_MAIN_DIRECTORY,
  findCaptures,
  listProjectFiles,
  readProjectFile,
} from './projectFiles';

const MODULE_PATTERN =
  /class (\w+)\([^)]*\) :\s+EarshotModule\(reactContext, "(\w+)"\)/;
const METHOD_PATTERN =
  /@ReactMethod(\([^)]*\))?\s+fun (\w+)\(([^)]*)\)\s*([:={])/g;
const EVENT_PATTERN = /emit\w*Event\("(\w+)"/g;

const parseMethod = ([, annotationArguments, name, parameters, bodyStart]) => {
  const types = findCaptures(parameters, /:\s*([\w?]+)/g);
  return {
    name,
    parameterTypes: types.filter(type => type !== 'Promise'),
    hasPromise: types.includes('Promise'),
    isSynchronous: annotationArguments !== undefined,
    hasReturnValue: bodyStart !== '{',
  };
};

/** Returns what a Kotlin source exposes to JavaScript, or null if nothing. */
export const parseKotlinModule = source => {
  const [, className, name] = source.match(MODULE_PATTERN) ?? [];
  return name
    ? {
        name,
        className,
        methods: [...source.matchAll(METHOD_PATTERN)].map(parseMethod),
        eventNames: findCaptures(source, EVENT_PATTERN),
      }
    : null;
};

export const readKotlinModules = () =>
  listProjectFiles(ANDROID_MAIN_DIRECTORY, '.kt')
    .map(filePath => parseKotlinModule(readProjectFile(filePath)))
    .filter(Boolean);
