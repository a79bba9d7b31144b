import {parseSync, traverse} from '@babel/core';
import {
  ANDROID_MAIN_DIRECTORY,
  listProjectFiles,
  readProjectFile,
} from './projectFiles';
import {readKotlinModules} from './readKotlinModules';

const PACKAGE_PATH = `${ANDROID_MAIN_DIRECTORY}/java/app/earshot/EarshotPackage.kt`;
const MODULE_NAME_PATTERN = /^Earshot[A-Z]\w+$/;
const EVENT_NAME_PATTERN = /^Earshot[A-Z]\w+\.\w+$/;

const describeMethod = (moduleName, methodName, argumentCount) =>
  `${moduleName}.${methodName} with argumentCount=${argumentCount}`;

const describeEvent = eventName => `event ${eventName}`;

/** Returns a description of each Kotlin method and event that `source` uses. */
export const findNativeUses = source => {
  const uses = [];
  const syntaxTree = parseSync(source, {
    configFile: false,
    parserOpts: {plugins: ['jsx']},
  });
  traverse(syntaxTree, {
    CallExpression: ({node}) => {
      const {object, property} = node.callee;
      if (MODULE_NAME_PATTERN.test(object?.name)) {
        uses.push(
          describeMethod(object.name, property.name, node.arguments.length),
        );
      }
    },
    StringLiteral: ({node}) => {
      if (EVENT_NAME_PATTERN.test(node.value)) {
        uses.push(describeEvent(node.value));
      }
    },
  });
  return uses;
};

const listDefinitions = ({name, methods, eventNames}) => [
  ...methods.map(method =>
    describeMethod(name, method.name, method.parameterTypes.length),
  ),
  ...eventNames.map(eventName => describeEvent(`${name}.${eventName}`)),
];

// React Native refuses the whole module at run time for one such method.
const findReturnTypeProblems = ({name, methods}) =>
  methods
    .filter(method => method.hasReturnValue !== method.isSynchronous)
    .map(
      method =>
        `${name}.${method.name} must return a value if and only if it is synchronous`,
    );

/** Returns a message for each disagreement between wrappers and Kotlin. */
export const findContractProblems = (modules, uses) => {
  const definitions = modules.flatMap(listDefinitions);
  return [
    ...uses
      .filter(use => !definitions.includes(use))
      .map(use => `Kotlin does not define ${use}`),
    ...definitions
      .filter(definition => !uses.includes(definition))
      .map(definition => `No wrapper uses ${definition}`),
    ...modules.flatMap(findReturnTypeProblems),
  ];
};

export const checkNativeContract = () => {
  const modules = readKotlinModules();
  const uses = listProjectFiles('src/native', '.js').flatMap(filePath =>
    findNativeUses(readProjectFile(filePath)),
  );
  const packageSource = readProjectFile(PACKAGE_PATH);
  return [
    ...findContractProblems(modules, uses),
    ...modules
      .filter(
        ({name, className}) =>
          !packageSource.includes(`"${name}" to ::${className}`),
      )
      .map(({name}) => `EarshotPackage does not register ${name}`),
  ];
};
