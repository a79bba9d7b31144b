import {readKotlinModules} from '../../../dev/androidCheck/readKotlinModules';

const isOfKotlinType = {
  Boolean: value => typeof value === 'boolean',
  Double: value => typeof value === 'number',
  Int: Number.isInteger,
  ReadableArray: Array.isArray,
  String: value => typeof value === 'string',
};

// Like React Native, this throws on a wrong argument count or type.
const createBridgeMethod =
  ({name, parameterTypes, hasPromise}, spy) =>
  (...values) => {
    const isValid =
      values.length === parameterTypes.length &&
      parameterTypes.every((type, index) =>
        isOfKotlinType[type](values[index]),
      );
    if (!isValid) {
      throw new TypeError(
        `${name} takes (${parameterTypes}), received ${JSON.stringify(values)}`,
      );
    }
    return hasPromise
      ? new Promise(resolve => resolve(spy(...values) ?? null))
      : spy(...values);
  };

/**
 * Builds each Kotlin module from its source. `modules` is what the wrappers
 * call, and `spies` has a Jest function behind each of its methods.
 */
export const createKotlinFakes = () => {
  const modules = {};
  const spies = {};
  for (const {name, methods} of readKotlinModules()) {
    modules[name] = {};
    spies[name] = {};
    for (const method of methods) {
      const spy = jest.fn();
      spies[name][method.name] = spy;
      modules[name][method.name] = createBridgeMethod(method, spy);
    }
  }
  return {modules, spies};
};
